import { SECOND_MS, toIsoString } from '@komora/domain/time';

/** Builds the Sample of an idle, controllable site at `timeMs`, with `overrides` applied. */
export function buildSample(timeMs, overrides) {
  return {
    ts: toIsoString(timeMs),
    socPct: 50,
    voltageV: 52.4,
    currentA: 0,
    tempC: 25,
    powerKW: 0,
    mode: 'selfConsumption',
    socMin: 10,
    socMax: 90,
    rechargeSocPct: null,
    gridOnline: true,
    gridChangedAt: null,
    loadPowerKW: 0.6,
    cutoffSocPct: 10,
    sohPct: 98,
    cellTempMinC: null,
    cellTempMaxC: null,
    inverterTempC: 35,
    chargeLimitKW: 5,
    dischargeLimitKW: 5,
    controlState: 'enabled',
    temperatureConditions: [],
    runningAction: null,
    ...overrides,
  };
}

/** Builds samples from `startMs` up to, but not including, `startMs + durationMs`. */
export function buildSampleSeries({ startMs, durationMs, intervalMs = 30 * SECOND_MS }, overrides) {
  return Array.from({ length: durationMs / intervalMs }, (_, index) =>
    buildSample(startMs + index * intervalMs, overrides),
  );
}
