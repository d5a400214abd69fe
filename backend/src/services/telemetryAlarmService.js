import { canCrossLowSocLevel, getLowSocTransition } from '@komora/domain/lowSoc';
import { SITE_OFFLINE_AFTER_MS } from '@komora/domain/telemetry';
import { MINUTE_MS } from '@komora/domain/time';
import { withTransaction } from '../db/transaction.js';
import { clearAlarmByCode, listActiveAlarmUserIds } from '../repositories/alarmRepository.js';
import { listOnlineStatusChanges } from '../repositories/siteStatusRepository.js';
import { raiseAlarm } from './alarmService.js';
import { listMemberPrefs } from './preferenceService.js';

function isSampleRecent(sample, nowMs) {
  return nowMs - Date.parse(sample?.ts) <= SITE_OFFLINE_AFTER_MS;
}

async function updateLowSocAlarms(db, { siteId, previousSocPct, latest, nowMs }) {
  const { socPct, gridOnline } = latest;
  const code = 'LOW_SOC';
  const alarmedUserIds = await listActiveAlarmUserIds(db, { siteId, code });
  for (const { userId, prefs } of await listMemberPrefs(db, { siteId })) {
    const thresholdPct = prefs.lowSocThreshold;
    const isActive = alarmedUserIds.includes(userId);
    const transition = getLowSocTransition({ previousSocPct, socPct, thresholdPct, isActive });
    if (transition === 'raise') {
      const params = { socPct, thresholdPct, gridOnline };
      await raiseAlarm(db, { siteId, userId, code, severity: 'warning', params, nowMs });
    } else if (transition === 'clear') {
      await clearAlarmByCode(db, { siteId, userId, code, nowMs });
    }
  }
}

async function reportSystemOnline(db, { siteId, nowMs }) {
  const offlineAlarm = await clearAlarmByCode(db, { siteId, code: 'SYSTEM_OFFLINE', nowMs });
  if (offlineAlarm) {
    const offlineMs = nowMs - Date.parse(offlineAlarm.params.lastSeenAt);
    const params = { durationMin: Math.round(offlineMs / MINUTE_MS) };
    await raiseAlarm(db, { siteId, code: 'SYSTEM_ONLINE', severity: 'info', params, nowMs });
  }
}

/**
 * Raises and clears the alarms that follow from the site's newest sample changing from `previous`
 * (null at first) to `latest`. An ordinary sample costs no query, and a backlog raises nothing
 * until it reaches the present.
 */
export async function evaluateTelemetryAlarms({ pool, clock }, { siteId, previous, latest }) {
  const nowMs = clock.now();
  if (!isSampleRecent(latest, nowMs)) {
    return;
  }
  const wasOnline = isSampleRecent(previous, nowMs);
  if (!wasOnline) {
    await withTransaction(pool, db => reportSystemOnline(db, { siteId, nowMs }));
  }
  const previousSocPct = wasOnline ? previous.socPct : null;
  if (canCrossLowSocLevel(previousSocPct, latest.socPct)) {
    await withTransaction(pool, db =>
      updateLowSocAlarms(db, { siteId, previousSocPct, latest, nowMs }),
    );
  }
}

/**
 * Raises SYSTEM_OFFLINE for sites that have stopped reporting. It also ends the episode of a site
 * whose upload coincided with the previous run and so found nothing to clear.
 */
export async function detectOfflineSites({ pool, clock }) {
  const nowMs = clock.now();
  const changes = await listOnlineStatusChanges(pool, { cutoffMs: nowMs - SITE_OFFLINE_AFTER_MS });
  for (const { siteId, lastSeenAt, online } of changes) {
    const alarm = { siteId, code: 'SYSTEM_OFFLINE', severity: 'warning', params: { lastSeenAt } };
    await withTransaction(pool, db =>
      online ? reportSystemOnline(db, { siteId, nowMs }) : raiseAlarm(db, { ...alarm, nowMs }),
    );
  }
}
