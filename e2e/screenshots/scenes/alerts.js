import { buildFixtureId } from '@komora/dev/fake-api/fixtures.js';
import { TEST_LOGINS } from '@komora/dev/testLogins.js';
import { openNotification, waitForPushRegistration } from '../../support/notificationTray.js';

const OPERATOR = { login: TEST_LOGINS.operator };

async function raiseCriticalAlarm(app) {
  await waitForPushRegistration(app);
  await app.runScenario('bms-alarm');
  await app.waitForText(app.t('alarmCodes.BMS_OVER_TEMPERATURE.title'));
}

async function openAlerts(app) {
  await app.openTab('alerts');
  await app.waitForText(app.t('alarmCodes.BMS_CELL_IMBALANCE.title'));
}

async function openCriticalDetail(app) {
  await raiseCriticalAlarm(app);
  await openNotification(app, /./);
  await app.waitForText('BMS_OVER_TEMPERATURE');
}

async function openNotificationSettings(app) {
  await app.openSettings();
  await app.getByRole('slider', app.t('alerts.settings.threshold')).waitFor();
  await app.getByText(app.t('alerts.settings.deliveryNote')).scrollIntoViewIfNeeded();
}

/** Opens the tab without a cache, while `handleRequest` intercepts the list's request. */
function buildUncachedScene(name, handleRequest) {
  return {
    name,
    options: { login: null },
    async arrange(app) {
      await app.page.route('**/api/alarms', handleRequest);
      await app.signIn(TEST_LOGINS.owner);
      await app.openTab('alerts');
    },
  };
}

export default [
  {
    name: 'Alerts',
    async arrange(app) {
      await raiseCriticalAlarm(app);
      await openAlerts(app);
    },
  },
  { name: 'Alert detail', arrange: openCriticalDetail },
  {
    name: 'No alerts, notifications denied',
    options: { phoneSettings: { notificationPermission: 'denied' } },
    async arrange(app) {
      await app.runScenario('no-alarms');
      await app.restartApp();
      await app.openTab('alerts');
      await app.waitForText(app.t('alerts.empty.title'));
    },
  },
  { name: 'Notification settings', options: OPERATOR, arrange: openNotificationSettings },
  { name: 'Dashboard with a critical alarm', arrange: raiseCriticalAlarm },
  {
    name: 'Alerts of several sites, permission not asked',
    options: { ...OPERATOR, phoneSettings: { notificationPermission: 'undetermined' } },
    async arrange(app) {
      await openAlerts(app);
      await app.runScenario('slot-skipped-alarm');
      await app.runScenario('grid-outage', { siteId: buildFixtureId('site', 1) });
      await app.runScenario('pcs-alarm', { siteId: buildFixtureId('site', 2) });
      await app.waitForText(app.t('alarmCodes.PCS_FAN_FAULT.title'));
    },
  },
  {
    name: 'Acknowledged alert',
    async arrange(app) {
      await openAlerts(app);
      await app.pressButton(app.t('alarmCodes.BMS_CELL_IMBALANCE.title'));
      await app.pressButton(app.t('alerts.detail.acknowledge'));
      await app.waitForText(app.t('alerts.acknowledged'));
    },
  },
  {
    name: 'Acknowledging all',
    async arrange(app) {
      await openAlerts(app);
      await app.pressButton(app.t('alerts.acknowledgeAll.action'));
    },
  },
  {
    name: 'Alerts by site',
    options: OPERATOR,
    async arrange(app) {
      await app.openSettings();
      await app.pressButton(app.t('alerts.settings.sites'));
      await app.getByRole('switch', 'Bakery').click();
    },
  },
  {
    name: 'Setting not saved',
    async arrange(app) {
      await openNotificationSettings(app);
      await app.runScenario('prefs-refused');
      await app.getByRole('switch', app.t('alerts.channels.schedule')).click();
      await app.waitForText(app.t('alerts.settings.saveFailed'));
    },
  },
  {
    name: 'Alerts, phone offline',
    async arrange(app) {
      await openAlerts(app);
      await app.setAirplaneMode(true);
    },
  },
  buildUncachedScene('Alerts loading', () => {}),
  buildUncachedScene('Alerts failed', route => route.fulfill({ status: 500 })),
  {
    name: 'Alert detail, viewer',
    options: { login: TEST_LOGINS.viewer },
    arrange: openCriticalDetail,
  },
  {
    name: 'Notification settings, phone offline',
    async arrange(app) {
      await openNotificationSettings(app);
      await app.setAirplaneMode(true);
    },
  },
];
