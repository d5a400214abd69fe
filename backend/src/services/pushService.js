import { isPushEnabled } from '@komora/domain/preferences';
import { SECOND_MS } from '@komora/domain/time';
import * as installationRepository from '../repositories/installationRepository.js';
import { publishTopics } from '../repositories/topicRepository.js';
import { listPendingAlarms } from '../repositories/userAlarmRepository.js';
import { waitForResult } from './longPollService.js';
import { listMemberPrefs } from './preferenceService.js';
import { serializeAlarm } from './userAlarmService.js';

const BATCH_LIMIT = 200;

export function getNotificationTopic(sessionId) {
  return `notifications:${sessionId}`;
}

export function registerInstallation({ pool }, { sessionId, token }) {
  return installationRepository.upsertInstallation(pool, { sessionId, token });
}

/** Queues `alarm` for every installation whose user sees it and has its push enabled. */
export async function queueNotifications(db, alarm) {
  const members = await listMemberPrefs(db, { siteId: alarm.siteId });
  const userIds = members
    .filter(({ userId }) => !alarm.userId || alarm.userId === userId)
    .filter(({ prefs }) => isPushEnabled(prefs, alarm))
    .map(({ userId }) => userId);
  const sessionIds = await installationRepository.insertPendingNotifications(db, {
    alarmId: alarm.id,
    userIds,
  });
  await publishTopics(db, sessionIds.map(getNotificationTopic));
}

export async function waitForNotifications(context, { userId, sessionId, waitSeconds, signal }) {
  async function findResult() {
    const rows = await listPendingAlarms(context.pool, { userId, sessionId, limit: BATCH_LIMIT });
    return rows.length > 0 ? rows.map(serializeAlarm) : null;
  }

  const topic = getNotificationTopic(sessionId);
  const timeoutMs = waitSeconds * SECOND_MS;
  return (await waitForResult(context, { topic, timeoutMs, signal, findResult })) ?? [];
}

export function confirmNotifications({ pool }, { sessionId, alarmIds }) {
  return installationRepository.deletePendingNotifications(pool, { sessionId, alarmIds });
}
