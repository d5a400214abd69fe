import {
  calculateLoadProfileKW,
  getBucketStartMs,
  getHistoryPeriod,
  listRecentDates,
  LOAD_PROFILE_PERIOD_MS,
} from '@komora/domain/history';
import { HOUR_MS, SECOND_MS, toInstantMs, toIsoString } from '@komora/domain/time';
import * as rollupRepository from '../repositories/rollupRepository.js';
import {
  FIVE_MINUTE_ROLLUP_TABLE,
  HOURLY_ROLLUP_TABLE,
  SAMPLE_TABLE,
} from '../repositories/telemetryTables.js';
import { getSite } from './siteService.js';

/**
 * Returns the bucket boundary from which a query reads samples instead of the rollups of `table`,
 * so that its result does not wait for the rollup job.
 */
async function findSamplesFromMs({ pool, clock }, { siteId, table, startMs }) {
  const nowMs = clock.now();
  const pendingFromMs = (await rollupRepository.findPendingFromMs(pool, { siteId })) ?? nowMs;
  const retainedFromMs = nowMs - SAMPLE_TABLE.retentionMs;
  const boundaryMs = getBucketStartMs(Math.max(pendingFromMs, retainedFromMs), table.bucketMs);
  return Math.max(startMs, boundaryMs);
}

async function listPoints(context, { siteId, startMs, bucketMs }) {
  const table = bucketMs < HOUR_MS ? FIVE_MINUTE_ROLLUP_TABLE : HOURLY_ROLLUP_TABLE;
  const query = { siteId, table, startMs, bucketMs };
  const isFinerThanRollups = bucketMs < table.bucketMs;
  const samplesFromMs = isFinerThanRollups ? startMs : await findSamplesFromMs(context, query);
  return rollupRepository.listHistoryPoints(context.pool, { ...query, samplesFromMs });
}

export async function getHistory(context, { siteId, range }) {
  const { startMs, endMs, bucketMs } = getHistoryPeriod(range, context.clock.now());
  return {
    range,
    start: toIsoString(startMs),
    end: toIsoString(endMs),
    bucketSeconds: bucketMs / SECOND_MS,
    points: await listPoints(context, { siteId, startMs, bucketMs }),
  };
}

/** Lists the totals of the last `dayCount` days in the site's time zone, oldest first. */
export async function listDailyEnergy(context, { siteId, dayCount }) {
  const { timezone } = await getSite(context, { siteId });
  const dates = listRecentDates(dayCount, context.clock.now(), timezone);
  const dayStartsMs = dates.map(date => toInstantMs(date, 0, timezone));
  const samplesFromMs = await findSamplesFromMs(context, {
    siteId,
    table: HOURLY_ROLLUP_TABLE,
    startMs: dayStartsMs[0],
  });
  return rollupRepository.listDailyTotals(context.pool, {
    siteId,
    dates,
    dayStartsMs,
    samplesFromMs,
  });
}

/** Returns the mean load in kW for each local hour, or null with too little data. */
export async function getLoadProfile(context, { siteId }) {
  const { timezone } = await getSite(context, { siteId });
  const startMs = getBucketStartMs(context.clock.now() - LOAD_PROFILE_PERIOD_MS, HOUR_MS);
  const query = { siteId, table: HOURLY_ROLLUP_TABLE, startMs };
  const samplesFromMs = await findSamplesFromMs(context, query);
  const loads = await rollupRepository.listHourlyLoads(context.pool, { ...query, samplesFromMs });
  return calculateLoadProfileKW(loads, timezone);
}
