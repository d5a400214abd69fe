import { storeGatewayAlarms } from '../services/alarmService.js';
import * as preferenceService from '../services/preferenceService.js';
import * as pushService from '../services/pushService.js';
import * as userAlarmService from '../services/userAlarmService.js';
import { createDisconnectSignal } from '../utils/disconnectSignal.js';

export async function listAlarms({ context, auth, query }, res) {
  res.json(await userAlarmService.listAlarms(context, { ...query, userId: auth.userId }));
}

export async function getAlarm({ context, auth, params }, res) {
  res.json(await userAlarmService.getAlarm(context, { ...params, userId: auth.userId }));
}

export async function acknowledgeAlarm({ context, auth, params }, res) {
  res.json(await userAlarmService.acknowledgeAlarm(context, { ...params, userId: auth.userId }));
}

export async function acknowledgeAlarms({ context, auth, body }, res) {
  await userAlarmService.acknowledgeAlarms(context, { ...body, userId: auth.userId });
  res.status(204).end();
}

export async function getAlarmSummary({ context, auth }, res) {
  res.json(await userAlarmService.getAlarmSummary(context, { userId: auth.userId }));
}

export async function listSiteSummaries({ context, auth }, res) {
  res.json(await userAlarmService.listSiteSummaries(context, { userId: auth.userId }));
}

export async function getPrefs({ context, auth }, res) {
  res.json(await preferenceService.getPrefs(context, { userId: auth.userId }));
}

export async function updatePrefs({ context, auth, body }, res) {
  res.json(await preferenceService.updatePrefs(context, { userId: auth.userId, changes: body }));
}

export async function registerInstallation({ context, auth, body }, res) {
  await pushService.registerInstallation(context, { ...body, sessionId: auth.sessionId });
  res.status(204).end();
}

export async function listNotifications({ context, auth, query }, res) {
  const alarms = await pushService.waitForNotifications(context, {
    userId: auth.userId,
    sessionId: auth.sessionId,
    waitSeconds: query.waitSeconds,
    signal: createDisconnectSignal(res),
  });
  res.json(alarms);
}

export async function confirmNotifications({ context, auth, body }, res) {
  await pushService.confirmNotifications(context, { ...body, sessionId: auth.sessionId });
  res.status(204).end();
}

export async function uploadAlarms({ context, auth, body }, res) {
  await storeGatewayAlarms(context, { siteId: auth.siteId, alarms: body.alarms });
  res.status(204).end();
}
