import { canAcknowledgeAlarm, getAlarmMessage } from '@komora/domain/alarmCodes';
import { SITE_OFFLINE_AFTER_MS } from '@komora/domain/telemetry';
import { createNotFoundError, RequestError } from '../errors.js';
import * as alarmRepository from '../repositories/alarmRepository.js';
import { listSiteStatuses } from '../repositories/siteStatusRepository.js';
import * as userAlarmRepository from '../repositories/userAlarmRepository.js';

const SUMMARY_LIMIT = 100;

export function serializeAlarm({ role, ...alarm }) {
  return {
    ...alarm,
    message: getAlarmMessage(alarm.code),
    acknowledged: alarm.acknowledgedAt !== null,
    canAcknowledge: canAcknowledgeAlarm(alarm, role),
  };
}

function formatCursor({ ts, id }) {
  return `${Date.parse(ts)}_${id}`;
}

function parseCursor(cursor) {
  const [timestampMs, id] = cursor.split('_');
  return { ts: new Date(Number(timestampMs)), id };
}

export async function listAlarms({ pool }, { cursor, limit, ...filters }) {
  const rows = await userAlarmRepository.listAlarms(pool, {
    ...filters,
    before: cursor && parseCursor(cursor),
    limit: limit + 1,
  });
  return {
    items: rows.slice(0, limit).map(serializeAlarm),
    nextCursor: rows.length > limit ? formatCursor(rows[limit - 1]) : null,
  };
}

export async function getAlarm({ pool }, { userId, alarmId }) {
  const row = await userAlarmRepository.findAlarm(pool, { userId, alarmId });
  if (!row) {
    throw createNotFoundError('Alarm');
  }
  return serializeAlarm(row);
}

export async function acknowledgeAlarm(context, { userId, alarmId }) {
  const { canAcknowledge } = await getAlarm(context, { userId, alarmId });
  if (!canAcknowledge) {
    throw new RequestError(403, 'FORBIDDEN', "Role viewer cannot acknowledge a site's alarm");
  }
  const nowMs = context.clock.now();
  await alarmRepository.acknowledgeAlarm(context.pool, { alarmId, userId, nowMs });
  return getAlarm(context, { userId, alarmId });
}

export function acknowledgeAlarms({ pool, clock }, { userId, until, source }) {
  return alarmRepository.acknowledgeAlarmsUntil(pool, {
    userId,
    until,
    source,
    nowMs: clock.now(),
  });
}

function countOpenAlarmsBySite({ pool }, { userId }) {
  return userAlarmRepository.countOpenAlarms(pool, { userId, limit: SUMMARY_LIMIT });
}

export async function getAlarmSummary(context, { userId }) {
  const [siteCounts, criticalRows] = await Promise.all([
    countOpenAlarmsBySite(context, { userId }),
    userAlarmRepository.listActiveCriticalAlarms(context.pool, { userId, limit: SUMMARY_LIMIT }),
  ]);
  return {
    openAlarmCount: siteCounts.reduce((sum, site) => sum + site.openAlarmCount, 0),
    criticalAlarms: criticalRows.map(serializeAlarm),
  };
}

export async function listSiteSummaries(context, { userId }) {
  const cutoffMs = context.clock.now() - SITE_OFFLINE_AFTER_MS;
  const [statuses, siteCounts] = await Promise.all([
    listSiteStatuses(context.pool, { userId, cutoffMs }),
    countOpenAlarmsBySite(context, { userId }),
  ]);
  const countBySiteId = new Map(siteCounts.map(site => [site.siteId, site.openAlarmCount]));
  return statuses.map(status => ({
    ...status,
    openAlarmCount: countBySiteId.get(status.siteId) ?? 0,
  }));
}
