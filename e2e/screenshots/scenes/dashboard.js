import { TEST_LOGINS } from '@komora/dev/testLogins.js';

const POLL_INTERVAL_MS = 10_000;

function waitForLiveData(app) {
  return app.waitForText(app.t('common.status.live'));
}

function showScenario(scenarioId) {
  return async app => {
    await waitForLiveData(app);
    await app.runScenario(scenarioId);
    await app.advanceClock(POLL_INTERVAL_MS);
  };
}

function signInWithRoute(urlPattern, handleRoute) {
  return async app => {
    await app.page.route(urlPattern, handleRoute);
    await app.signIn(TEST_LOGINS.owner);
  };
}

export default [
  { name: 'Dashboard, live', options: { login: TEST_LOGINS.operator }, arrange: waitForLiveData },
  { name: 'Dashboard, outage', arrange: showScenario('grid-outage') },
  {
    name: 'Dashboard, phone offline',
    async arrange(app) {
      await waitForLiveData(app);
      await app.setAirplaneMode(true);
      await app.advanceClock(33 * 60_000);
    },
  },
  { name: 'Dashboard, system offline', arrange: showScenario('site-offline') },
  { name: 'Dashboard, stale', arrange: showScenario('stale-telemetry') },
  {
    name: 'Dashboard, server unreachable',
    async arrange(app) {
      await waitForLiveData(app);
      await app.page.route('**/api/**', route => route.abort());
      await app.restartApp();
    },
  },
  {
    name: 'Dashboard, loading',
    options: { login: null },
    arrange: signInWithRoute('**/telemetry', () => {}),
  },
  {
    name: 'Dashboard, failed',
    options: { login: null },
    arrange: signInWithRoute('**/api/sites/*/**', route => route.fulfill({ status: 500 })),
  },
  { name: 'No sites', options: { login: TEST_LOGINS.noSites } },
  {
    name: 'Site switcher, 50 sites',
    options: { login: null },
    async arrange(app) {
      await app.runScenario('fifty-sites');
      await app.signIn(TEST_LOGINS.operator);
      await app.pressButton(app.t('common.status.live'));
    },
  },
];
