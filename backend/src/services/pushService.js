import { isPushEnabled } from '@komora/domain/preferences';
import { SECOND_MS } from '@komora/domain/time';
import * as installationRepository from '../repositories/installationRepository.js';
import { publishTopics } from '../repositories/topicRepository.js';
import { listPendingAlarms } from '../repositories/userAlarmRepository.js';
import { waitForResult } from './longPollService.js';
import { getMemberPrefsBySite } from './preferenceService.js';
import { serializeAlarm } from './userAlarmService.js';

const BATCH_LIMIT = 200;

export function getNotificationTopic(sessionId) {
  return `notifications:${sessionId}`;
}

export function registerInstallation({ pool }, { sessionId, token }) {
  return installationRepository.upsertInstallation(pool, { sessionId, token });
}

/** Queues each of `alarms` for every installation whose user sees it and has its push enabled. */
export async function queueNotifications(db, alarms) {
  const siteIds = alarms.map(alarm => alarm.siteId);
  const membersBySiteId = await getMemberPrefsBySite(db, { siteIds });
  const recipients = alarms.flatMap(alarm =>
    membersBySiteId
      .get(alarm.siteId)
      .filter(({ userId }) => !alarm.userId || alarm.userId === userId)
      .filter(({ prefs }) => isPushEnabled(prefs, alarm))
      .map(({ userId }) => ({ alarmId: alarm.id, userId })),
  );
  const sessionIds = await installationRepository.insertPendingNotifications(db, recipients);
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
