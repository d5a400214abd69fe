import { buildFixtureId } from '@komora/dev/fake-api/fixtures.js';
import { openNotification, waitForPushRegistration } from '../../support/notificationTray.js';
import {
  chainSteps,
  enableAirplaneMode,
  failRequests,
  openSettings,
  openTab,
  OPERATOR_OPTIONS,
  pressButton,
  runScenario,
  stallRequests,
  VIEWER_OPTIONS,
  waitForText,
} from '../sceneSteps.js';

const raiseCriticalAlarm = chainSteps(
  waitForPushRegistration,
  runScenario('bms-alarm'),
  waitForText('alarmCodes.BMS_OVER_TEMPERATURE.title'),
);
const openAlerts = chainSteps(
  openTab('alerts'),
  waitForText('alarmCodes.BMS_CELL_IMBALANCE.title'),
);
const openNotificationSettings = chainSteps(openSettings, waitForText('alerts.channels.schedule'));

async function openCriticalDetail(app) {
  await raiseCriticalAlarm(app);
  await openNotification(app, /./);
  await app.waitForText('BMS_OVER_TEMPERATURE');
}

export default [
  { name: 'Alerts', arrange: chainSteps(raiseCriticalAlarm, openAlerts) },
  { name: 'Alert detail', arrange: openCriticalDetail },
  {
    name: 'No alerts, notifications denied',
    options: { phoneSettings: { notificationPermission: 'denied' } },
    prepare: runScenario('no-alarms'),
    arrange: openTab('alerts'),
  },
  { name: 'Notification settings', options: OPERATOR_OPTIONS, arrange: openNotificationSettings },
  {
    name: 'Dashboard with a critical alarm',
    prepare: runScenario('overheating'),
    arrange: raiseCriticalAlarm,
  },
  {
    name: 'Several sites, permission not asked',
    options: { ...OPERATOR_OPTIONS, phoneSettings: { notificationPermission: 'undetermined' } },
    arrange: chainSteps(
      openAlerts,
      runScenario('slot-skipped-alarm'),
      runScenario('grid-outage', { siteId: buildFixtureId('site', 1) }),
      runScenario('pcs-alarm', { siteId: buildFixtureId('site', 2) }),
      waitForText('alarmCodes.PCS_FAN_FAULT.title'),
    ),
  },
  {
    name: 'Acknowledged alert',
    arrange: chainSteps(
      openAlerts,
      pressButton('alarmCodes.BMS_CELL_IMBALANCE.title'),
      pressButton('alerts.detail.acknowledge'),
      waitForText('alerts.acknowledged'),
    ),
  },
  {
    name: 'Acknowledging all',
    arrange: chainSteps(openAlerts, pressButton('alerts.acknowledgeAll.action')),
  },
  {
    name: 'Alerts by site',
    options: OPERATOR_OPTIONS,
    arrange: chainSteps(openSettings, pressButton('alerts.settings.sites'), app =>
      app.getByRole('switch', 'Bakery').click(),
    ),
  },
  {
    name: 'Setting not saved',
    arrange: chainSteps(
      openNotificationSettings,
      runScenario('prefs-refused'),
      app => app.getByRole('switch', app.t('alerts.channels.schedule')).click(),
      waitForText('alerts.settings.saveFailed'),
    ),
  },
  { name: 'Alerts, phone offline', arrange: chainSteps(openAlerts, enableAirplaneMode) },
  { name: 'Alerts, loading', prepare: stallRequests('**/api/alarms'), arrange: openTab('alerts') },
  { name: 'Alerts, failed', prepare: failRequests('**/api/alarms'), arrange: openTab('alerts') },
  { name: 'Alert detail, viewer', options: VIEWER_OPTIONS, arrange: openCriticalDetail },
  {
    name: 'Notification settings, phone offline',
    arrange: chainSteps(openNotificationSettings, enableAirplaneMode),
  },
];
