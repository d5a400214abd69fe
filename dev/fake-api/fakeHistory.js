import { getBucketStartMs } from '@komora/domain/history';
import { getLocalDate, HOUR_MS, SECOND_MS, toIsoString } from '@komora/domain/time';

import { simulateHistory } from '../simulator/simulateHistory.js';
import { getTelemetry } from './fakeBattery.js';

const LIVE_SAMPLE_INTERVAL_MS = 30 * SECOND_MS;
const CELL_SPREAD_C = 3;

/** Replaces the site's samples with a simulated month that ends at the battery's present state. */
export function resetSamples(state, site, { transitionMs } = {}) {
  const battery = state.batteries[site.id];
  const endMs = battery.updatedAtMs;
  const finalState = { ...battery, cellSpreadC: CELL_SPREAD_C };
  const readings = simulateHistory({ site, endMs, finalState, transitionMs });
  const timesMs = readings.map(reading => Date.parse(reading.ts));
  state.samplesBySite[site.id] = readings.map((reading, index) => ({
    reading,
    timeMs: timesMs[index],
    durationMs: timesMs[index] - (timesMs[index - 1] ?? timesMs[index]),
  }));
  return state.samplesBySite[site.id];
}

/** Returns the site's samples, extended to the present with the current reading. */
function getSamples(state, site) {
  const samples = state.samplesBySite[site.id] ?? resetSamples(state, site);
  const reading = getTelemetry(state, site);
  const durationMs = LIVE_SAMPLE_INTERVAL_MS;
  while (reading.ts && samples.at(-1).timeMs + durationMs <= Date.parse(reading.ts)) {
    samples.push({ reading, timeMs: samples.at(-1).timeMs + durationMs, durationMs });
  }
  return samples;
}

function groupItems(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    groups.set(key, groups.get(key) ?? []);
    groups.get(key).push(item);
  }
  return [...groups];
}

function listBuckets(state, site, { startMs, bucketMs }) {
  const samples = getSamples(state, site).filter(sample => sample.timeMs >= startMs);
  return groupItems(samples, sample => getBucketStartMs(sample.timeMs, bucketMs));
}

function calculateMean(...values) {
  return values.reduce((sum, value) => sum + value) / values.length;
}

function aggregateField(samples, field, aggregate) {
  const values = samples.map(sample => sample.reading[field]).filter(Number.isFinite);
  return values.length > 0 ? Number(aggregate(...values).toFixed(2)) : null;
}

/** Sums `getValue(reading)` over time, in units of value × hours. */
function integrateSamples(samples, getValue) {
  return samples.reduce(
    (sum, { reading, durationMs }) => sum + (getValue(reading) * durationMs) / HOUR_MS,
    0,
  );
}

function sumOutageSeconds(samples) {
  return Math.round(3600 * integrateSamples(samples, reading => (reading.gridOnline ? 0 : 1)));
}

function sumEnergyKWh(samples, sign) {
  const energyKWh = integrateSamples(samples, reading => Math.max(0, sign * reading.powerKW));
  return Number(energyKWh.toFixed(2));
}

export function listHistoryPoints(state, site, period) {
  return listBuckets(state, site, period).map(([bucketStartMs, samples]) => ({
    ts: toIsoString(bucketStartMs),
    tempC: aggregateField(samples, 'tempC', calculateMean),
    tempMinC: aggregateField(samples, 'cellTempMinC', Math.min),
    tempMaxC: aggregateField(samples, 'cellTempMaxC', Math.max),
    socPct: aggregateField(samples, 'socPct', calculateMean),
    socMinPct: aggregateField(samples, 'socPct', Math.min),
    socMaxPct: aggregateField(samples, 'socPct', Math.max),
    powerKW: aggregateField(samples, 'powerKW', calculateMean),
    powerMinKW: aggregateField(samples, 'powerKW', Math.min),
    powerMaxKW: aggregateField(samples, 'powerKW', Math.max),
    loadPowerKW: aggregateField(samples, 'loadPowerKW', calculateMean),
    outageSeconds: sumOutageSeconds(samples),
  }));
}

export function listDailyTotals(state, site, dates) {
  const hourlyBuckets = listBuckets(state, site, { startMs: 0, bucketMs: HOUR_MS });
  return groupItems(hourlyBuckets, ([bucketStartMs]) => getLocalDate(bucketStartMs, site.timezone))
    .filter(([date]) => dates.includes(date))
    .map(([date, buckets]) => {
      const samples = buckets.flatMap(([, bucketSamples]) => bucketSamples);
      return {
        date,
        chargedKWh: sumEnergyKWh(samples, 1),
        dischargedKWh: sumEnergyKWh(samples, -1),
        outageSeconds: sumOutageSeconds(samples),
        sohPct: aggregateField(samples, 'sohPct', Math.min),
      };
    });
}
