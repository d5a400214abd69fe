import { canCrossLowSocLevel, getLowSocTransition } from '@komora/domain/lowSoc';
import { SITE_OFFLINE_AFTER_MS } from '@komora/domain/telemetry';
import { MINUTE_MS } from '@komora/domain/time';
import { withTransaction } from '../db/transaction.js';
import { clearAlarmByCode, listActiveAlarmUserIds } from '../repositories/alarmRepository.js';
import * as siteStatusRepository from '../repositories/siteStatusRepository.js';
import { raiseAlarm, raiseAlarms } from './alarmService.js';
import { getMemberPrefsBySite } from './preferenceService.js';

async function updateLowSocAlarms(db, { siteId, nowMs }) {
  const { sample, evaluatedSocPct: previousSocPct } = await siteStatusRepository.lockLatestSample(
    db,
    { siteId },
  );
  const { socPct, gridOnline } = sample;
  await siteStatusRepository.updateEvaluatedSoc(db, { siteId, socPct });

  const code = 'LOW_SOC';
  const alarmedUserIds = await listActiveAlarmUserIds(db, { siteId, code });
  const membersBySiteId = await getMemberPrefsBySite(db, { siteIds: [siteId] });
  for (const { userId, prefs } of membersBySiteId.get(siteId)) {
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
 * Raises and clears the alarms that follow from `sample`, the newest of an upload. It is compared
 * with the stored `alarmState`, not with the sample before it, so the next upload repeats an
 * evaluation that failed. An ordinary sample costs no query, and a backlog raises nothing.
 */
export async function evaluateTelemetryAlarms({ pool, clock }, { siteId, sample, alarmState }) {
  const nowMs = clock.now();
  if (nowMs - Date.parse(sample.ts) > SITE_OFFLINE_AFTER_MS) {
    return;
  }
  if (alarmState.hasOfflineAlarm) {
    await withTransaction(pool, db => reportSystemOnline(db, { siteId, nowMs }));
  }
  if (canCrossLowSocLevel(alarmState.evaluatedSocPct, sample.socPct)) {
    await withTransaction(pool, db => updateLowSocAlarms(db, { siteId, nowMs }));
  }
}

/** Raises SYSTEM_OFFLINE for the sites that have stopped reporting. */
export async function detectOfflineSites({ pool, clock }) {
  const nowMs = clock.now();
  const cutoffMs = nowMs - SITE_OFFLINE_AFTER_MS;
  const sites = await siteStatusRepository.listNewlyOfflineSites(pool, { cutoffMs });
  const alarms = sites.map(({ siteId, lastSeenAt }) => ({
    siteId,
    code: 'SYSTEM_OFFLINE',
    severity: 'warning',
    params: { lastSeenAt },
    nowMs,
  }));
  await withTransaction(pool, db => raiseAlarms(db, alarms));
}
