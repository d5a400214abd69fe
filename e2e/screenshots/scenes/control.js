import { TEST_LOGINS } from '@komora/dev/testLogins.js';

const POLL_INTERVAL_MS = 10_000;

async function openControl(app) {
  await app.openTab('control');
  await app.waitForText(app.t('control.history.title'));
}

async function openConfirmation(app, type) {
  await openControl(app);
  await app.getByRole('radio', app.t(`common.actions.${type}`), { exact: true }).click();
  await app.pressButton(app.t(`control.manual.submit.${type}`, { duration: '30' }));
}

async function sendCharge(app, scenarioId) {
  await app.runScenario(scenarioId);
  await openConfirmation(app, 'charge');
  await app.pressButton(app.t('control.confirm.submit.charge'));
}

function showScenario(scenarioId) {
  return async app => {
    await openControl(app);
    await app.runScenario(scenarioId);
    await app.advanceClock(POLL_INTERVAL_MS);
  };
}

export default [
  { name: 'Control', arrange: openControl },
  { name: 'Confirming a charge', arrange: app => openConfirmation(app, 'charge') },
  { name: 'Command pending', arrange: app => sendCharge(app, 'command-unconfirmed') },
  {
    name: 'Command running',
    async arrange(app) {
      await sendCharge(app, 'command-confirmed');
      await app.waitForText(app.t('control.running.stop'));
      await app.advanceClock(6 * 60_000);
    },
  },
  {
    name: 'Command timed out',
    async arrange(app) {
      await sendCharge(app, 'command-unconfirmed');
      await app.waitForText(app.t('control.outcome.pending'));
      await app.advanceClock(21_000);
    },
  },
  {
    name: 'Command rejected',
    async arrange(app) {
      await sendCharge(app, 'command-rejected');
      await app.waitForText(app.t('control.outcome.rejected'));
    },
  },
  {
    name: 'Invalid limits',
    async arrange(app) {
      await openControl(app);
      await app.setSlider(app.t('control.limits.socMin'), { value: 85, min: 5, max: 100 });
      await app
        .getByText(app.t('control.limits.title'))
        .evaluate(title => title.parentElement.parentElement.scrollIntoView());
    },
  },
  {
    name: 'Control, phone offline',
    async arrange(app) {
      await openControl(app);
      await app.setAirplaneMode(true);
    },
  },
  { name: 'Control, viewer', options: { login: TEST_LOGINS.viewer }, arrange: openControl },
  { name: 'Control, monitoring only', arrange: showScenario('monitoring-only') },
  { name: 'Control, outage', arrange: showScenario('grid-outage') },
  { name: 'Control, system offline', arrange: showScenario('site-offline') },
  { name: 'Confirming a discharge', arrange: app => openConfirmation(app, 'discharge') },
  {
    name: 'Command history',
    async arrange(app) {
      await sendCharge(app, 'command-confirmed');
      await app.pressButton(app.t('control.history.seeAll'));
    },
  },
];
