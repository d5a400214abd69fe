import { randomUUID } from 'node:crypto';
import { ALARM_CODES } from '@komora/domain/alarmCodes';
import { DAY_MS, toIsoString } from '@komora/domain/time';
import { withTransaction } from '../db/transaction.js';
import { createValidationError } from '../errors.js';
import * as alarmRepository from '../repositories/alarmRepository.js';
import { deletePendingNotificationsBefore } from '../repositories/installationRepository.js';
import { queueNotifications } from './pushService.js';

const ALARM_RETENTION_MS = 400 * DAY_MS;
const NOTIFICATION_RETENTION_MS = 7 * DAY_MS;
// Phones download the params of up to 200 alarms at once.
const MAX_PARAMS_BYTES = 2048;
const BACKEND_EPISODE_CODES = ['LOW_SOC', 'SYSTEM_OFFLINE'];

/** Returns whether any of `alarms` was new. */
async function storeAlarms(db, alarms) {
  const newAlarms = await alarmRepository.insertAlarms(db, alarms);
  if (newAlarms.length === 0) {
    return false;
  }
  await queueNotifications(db, newAlarms);
  return true;
}

function buildAlarm({ siteId, userId, code, severity, params = {}, nowMs }) {
  const { source, isEvent } = ALARM_CODES[code];
  const ts = toIsoString(nowMs);
  const clearedAt = isEvent ? ts : null;
  return { id: randomUUID(), siteId, userId, source, code, severity, params, ts, clearedAt };
}

/**
 * Stores alarms `{siteId, userId?, code, severity, params?, nowMs}` and queues their notifications,
 * in four statements for any number of them. `db` must be a transaction's client, so that both
 * commit together. `code` is from the domain's catalogue; `userId` makes an alarm private.
 */
export async function raiseAlarms(db, alarms) {
  await storeAlarms(db, alarms.map(buildAlarm));
}

export function raiseAlarm(db, alarm) {
  return raiseAlarms(db, [alarm]);
}

/** A gateway without a real-time clock can be years off, which would misplace its alarm. */
function clampInstant(instant, nowMs) {
  const instantMs = Date.parse(instant);
  const isPlausible = instantMs > nowMs - ALARM_RETENTION_MS && instantMs <= nowMs;
  return toIsoString(isPlausible ? instantMs : nowMs);
}

async function storeGatewayEpisode(db, { siteId, episode, nowMs }) {
  const ts = clampInstant(episode.ts, nowMs);
  const clearedAt = episode.clearedAt && clampInstant(episode.clearedAt, nowMs);
  const isNew = await storeAlarms(db, [{ ...episode, siteId, userId: null, ts, clearedAt }]);
  if (!isNew && clearedAt) {
    await alarmRepository.clearAlarmById(db, { id: episode.id, siteId, clearedAt });
  }
  if (isNew && episode.code === 'GATEWAY_STATE_RESET') {
    // The gateway has lost the ids of its earlier episodes and will never report their end.
    await alarmRepository.clearAlarmsBefore(db, { siteId, ts, keptCodes: BACKEND_EPISODE_CODES });
  }
}

function assertParamsSize({ params }, index) {
  if (Buffer.byteLength(JSON.stringify(params)) > MAX_PARAMS_BYTES) {
    throw createValidationError(
      `alarms.${index}.params`,
      `must be at most ${MAX_PARAMS_BYTES} bytes`,
    );
  }
}

export function storeGatewayAlarms({ pool, clock, queueAlarmUpload }, { siteId, alarms }) {
  alarms.forEach(assertParamsSize);
  return queueAlarmUpload(() =>
    withTransaction(pool, async db => {
      for (const episode of alarms) {
        await storeGatewayEpisode(db, { siteId, episode, nowMs: clock.now() });
      }
    }),
  );
}

export async function pruneAlarms({ pool, clock }) {
  const nowMs = clock.now();
  await deletePendingNotificationsBefore(pool, { beforeMs: nowMs - NOTIFICATION_RETENTION_MS });
  await alarmRepository.deleteAlarmsClearedBefore(pool, { beforeMs: nowMs - ALARM_RETENTION_MS });
}
