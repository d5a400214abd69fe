import { TEST_LOGINS } from '@komora/dev/testLogins.js';

// A step is a function of the app driver. Most functions here return one.

const POLL_INTERVAL_MS = 10_000;

export const OPERATOR_OPTIONS = { login: TEST_LOGINS.operator };
export const VIEWER_OPTIONS = { login: TEST_LOGINS.viewer };
// 17:05 in Kyiv, inside the fixtures' planned outage.
export const DURING_OUTAGE_OPTIONS = { startTime: '2027-01-12T15:05:00Z' };

export function chainSteps(...steps) {
  return async app => {
    for (const runStep of steps) {
      await runStep(app);
    }
  };
}

export function openTab(tabName) {
  return app => app.openTab(tabName);
}

export function pressButton(labelKey, values) {
  return app => app.pressButton(app.t(labelKey, values));
}

export function selectOption(labelKey) {
  return app => app.getByRole('radio', app.t(labelKey), { exact: true }).click();
}

export function waitForText(textKey) {
  return app => app.waitForText(app.t(textKey));
}

export function runScenario(scenarioId, body) {
  return app => app.runScenario(scenarioId, body);
}

/** Overrides fields of the fake API's first site and of its battery. */
export function changeHomeSite({ site, battery }) {
  return ({ fakeApi: { state } }) => {
    Object.assign(state.sites[0], site);
    Object.assign(state.batteries[state.sites[0].id], battery);
  };
}

export function stallRequests(urlPattern) {
  return app => app.page.route(urlPattern, () => {});
}

export function failRequests(urlPattern, response = { status: 500 }) {
  return app => app.page.route(urlPattern, route => route.fulfill(response));
}

export function openSettings(app) {
  return app.openSettings();
}

export function enableAirplaneMode(app) {
  return app.setAirplaneMode(true);
}

export function advanceToNextPoll(app) {
  return app.advanceClock(POLL_INTERVAL_MS);
}
