import { TEST_LOGINS } from '@komora/dev/testLogins.js';

const DURING_OUTAGE = '2027-01-12T15:05:00Z';

/** Builds a scene whose `scenarios` (`[id, body]`) run before sign-in. */
function buildScene(name, { scenarios = [], tab = 'outages', login, options, arrange } = {}) {
  return {
    name,
    options: { ...options, login: null },
    async arrange(app) {
      for (const scenario of scenarios) {
        await app.runScenario(...scenario);
      }
      await app.signIn(login ?? TEST_LOGINS.owner);
      await app.waitForText(app.t('common.status.live'));
      await app.openTab(tab);
      await arrange?.(app);
    },
  };
}

function openRegionList(app) {
  return app.pressButton(app.t('outages.changeGroup'));
}

async function openGroupList(app) {
  await openRegionList(app);
  await app.pressButton(app.t('outages.picker.groupCount', { count: 60 }));
  await app.waitForText(app.t('outages.picker.hint'));
}

async function openUnconnectedRegion(app) {
  await openRegionList(app);
  await app.pressButton(app.t('outages.picker.manual'));
}

async function openMarkingSheet(app) {
  await openUnconnectedRegion(app);
  await app.pressButton(app.t('outages.picker.save'));
  await app.pressButton(app.t('outages.marking.title'));
}

async function markOutage(app) {
  await openMarkingSheet(app);
  await app.pressButton(app.t('outages.marking.save'));
  await app.getByRole('radiogroup', app.t('outages.marking.day')).waitFor({ state: 'detached' });
}

async function showReminderSettings(app) {
  await app.callFake('localNotifications', 'setExactAlarms', false);
  await app.openTab('outages');
  await app.getByText(app.t('outages.footnote.estimate')).scrollIntoViewIfNeeded();
}

function openWithRoute(handleRoute) {
  return async app => {
    await app.page.route('**/api/sites/*/outages', handleRoute);
    await app.signIn(TEST_LOGINS.owner);
    await app.openTab('outages');
  };
}

async function confirmDischarge(app) {
  await app.getByRole('radio', app.t('common.actions.discharge'), { exact: true }).click();
  await app.pressButton(app.t('control.manual.submit.discharge', { duration: '30' }));
}

export default [
  buildScene('Outages, schedule'),
  buildScene('Outages, underway with low charge', {
    options: { startTime: DURING_OUTAGE },
    scenarios: [['grid-outage'], ['set-soc', { socPct: 21 }]],
  }),
  buildScene('Outages, emergency', { scenarios: [['outage-emergency']] }),
  buildScene('Outages, none and unpublished, viewer', {
    scenarios: [['outage-none']],
    login: TEST_LOGINS.viewer,
  }),
  buildScene('Outages, stale and renumbered', {
    scenarios: [['outage-sources-blocked'], ['outage-renumbering']],
  }),
  buildScene('Outages, reminder settings', { tab: 'dashboard', arrange: showReminderSettings }),
  buildScene('Outages, offline', { arrange: app => app.setAirplaneMode(true) }),
  buildScene('Outages, no region', { scenarios: [['outage-no-region']] }),
  { name: 'Outages, loading', options: { login: null }, arrange: openWithRoute(() => {}) },
  {
    name: 'Outages, failed',
    options: { login: null },
    arrange: openWithRoute(route => route.fulfill({ status: 500 })),
  },
  buildScene('Picker, regions', { arrange: openRegionList }),
  buildScene('Picker, groups', { arrange: openGroupList }),
  buildScene('Picker, no source', { arrange: openUnconnectedRegion }),
  buildScene('Marking, sheet', { arrange: openMarkingSheet }),
  buildScene('Marking, saved', { arrange: markOutage }),
  buildScene('Coverage, covered', { tab: 'dashboard' }),
  buildScene('Coverage, short during an outage', {
    tab: 'dashboard',
    options: { startTime: DURING_OUTAGE },
    scenarios: [['grid-outage'], ['set-soc', { socPct: 21 }]],
  }),
  buildScene('Coverage, discharge warning', {
    tab: 'control',
    scenarios: [
      ['outage-soon', { startsInMin: 40 }],
      ['set-soc', { socPct: 22 }],
    ],
    arrange: confirmDischarge,
  }),
];
