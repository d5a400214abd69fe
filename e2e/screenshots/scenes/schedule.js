import { TEST_LOGINS } from '@komora/dev/testLogins.js';

const PRICE_REFRESH_INTERVAL_MS = 10 * 60_000;

async function openSchedule(app, ...scenarios) {
  for (const scenario of scenarios) {
    await app.runScenario(...[scenario].flat());
  }
  await app.openTab('schedule');
  await app.waitForText(app.t('schedule.automationPlan'));
  if (scenarios.length > 0) {
    await app.advanceClock(PRICE_REFRESH_INTERVAL_MS);
  }
}

async function openTomorrow(app, ...scenarios) {
  await openSchedule(app, ...scenarios);
  await app.getByRole('radio', app.t('common.tomorrow')).click();
}

async function openPlan(app, ...scenarios) {
  await openSchedule(app, ...scenarios);
  await app.pressButton(app.t('schedule.plan.title'));
}

async function pickStartHour(app, hour) {
  await app.pressButton(app.t('schedule.addSlot'));
  await app.pressButton(app.t('common.timeRange.startMinute'));
  await app.getByRole('radio', hour, { exact: true }).click();
}

function getHomeSite({ fakeApi: { state } }) {
  const [site] = state.sites;
  return { site, battery: state.batteries[site.id] };
}

export default [
  { name: 'Schedule & prices', arrange: app => openSchedule(app) },
  {
    name: 'Slot sheet with an overlap',
    async arrange(app) {
      await openTomorrow(app);
      await pickStartHour(app, '03');
      await app.pressButton(app.t('common.timeRange.startMinute'));
    },
  },
  { name: 'Suggested plan', arrange: app => openPlan(app) },
  {
    name: 'Slot detail',
    async arrange(app) {
      await openSchedule(app);
      await app.pressButton('20:00–22:00');
    },
  },
  {
    name: 'Failed slot',
    async arrange(app) {
      await openSchedule(app, 'slots-failed');
      await app.pressButton('02:00–04:00');
    },
  },
  {
    name: 'Slot that leaves an outage uncovered',
    async arrange(app) {
      Object.assign(getHomeSite(app).site, { exportAllowed: true, chargeBeforeOutages: false });
      await app.restartApp();
      await openSchedule(app);
      await app.pressButton(app.t('schedule.addSlot'));
      await app.getByRole('radio', app.t('common.actions.discharge')).click();
      await app.setSlider(app.t('control.manual.power'), { value: 4, min: 0.1, max: 5 });
    },
  },
  {
    name: 'Prices unpublished, no slots',
    arrange: app => openTomorrow(app, 'prices-unpublished', 'slots-empty'),
  },
  {
    name: 'Electricity tariff',
    async arrange(app) {
      await openSchedule(app);
      await app.pressButton(app.t('schedule.tariff.title'));
    },
  },
  {
    name: 'Three-zone tariff, not in Arbitrage',
    async arrange(app) {
      const { site, battery } = getHomeSite(app);
      site.priceZone = 'threeZone';
      battery.mode = 'selfConsumption';
      await app.restartApp();
      await openTomorrow(app);
    },
  },
  {
    name: 'Schedule, phone offline',
    async arrange(app) {
      await openSchedule(app);
      await app.setAirplaneMode(true);
    },
  },
  {
    name: 'Schedule, loading',
    options: { login: null },
    async arrange(app) {
      await app.page.route('**/slots', () => {});
      await app.signIn(TEST_LOGINS.owner);
      await app.openTab('schedule');
    },
  },
  {
    name: 'Plan with a reserve shortfall',
    async arrange(app) {
      getHomeSite(app).site.gridImportLimitKW = 1;
      await openPlan(app, ['set-soc', { socPct: 22 }]);
    },
  },
  { name: 'Plan unavailable', arrange: app => openPlan(app, 'site-offline') },
  {
    name: 'Schedule, viewer',
    options: { login: TEST_LOGINS.viewer },
    arrange: app => openTomorrow(app),
  },
];
