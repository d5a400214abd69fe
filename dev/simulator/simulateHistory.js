import { getBucketStartMs } from '@komora/domain/history';
import {
  DAY_MS,
  getUtcOffsetMs,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  toIsoString,
} from '@komora/domain/time';

import { createBatteryState, readBattery, stepBattery } from './batteryModel.js';
import { getHouseholdLoadKW } from './householdLoad.js';

const HISTORY_DURATION_MS = 30 * DAY_MS - MINUTE_MS;
// Only the 1 h chart shows more than a few samples per five minutes.
const DETAILED_DURATION_MS = 70 * MINUTE_MS;
const DETAILED_INTERVAL_MS = 10 * SECOND_MS;
const COARSE_INTERVAL_MS = 100 * SECOND_MS;
// Each load value costs a time zone conversion, the slowest step of the simulation.
const SAMPLES_PER_LOAD_VALUE = 18;

// Outages of consecutive days, as [startHour, endHour] in local time.
const OUTAGE_ROTATION = [
  [[16, 19.5]],
  [],
  [[7, 10.5]],
  [[18, 21]],
  [],
  [
    [6, 9],
    [19, 22.5],
  ],
  [],
  [[9, 12]],
];
const CHARGE_WINDOWS = [
  [1, 5],
  [12, 15],
];

function isWithinWindows(hour, windows) {
  return windows.some(([startHour, endHour]) => hour >= startHour && hour < endHour);
}

function getWave(timeMs, periodMs) {
  return Math.sin((2 * Math.PI * timeMs) / periodMs);
}

function stepDailyRoutine(state, { localTimeMs, loadPowerKW, elapsedMs }) {
  const hour = (localTimeMs % DAY_MS) / HOUR_MS;
  const outages = OUTAGE_ROTATION[Math.floor(localTimeMs / DAY_MS) % OUTAGE_ROTATION.length];
  const weatherC = 2.5 * getWave(localTimeMs, 11 * DAY_MS);
  const surroundings = {
    gridOnline: !isWithinWindows(hour, outages),
    ambientC: 22 + weatherC + 2 * getWave(localTimeMs - 9 * HOUR_MS, DAY_MS),
  };
  const target = {
    action: isWithinWindows(hour, CHARGE_WINDOWS) ? 'charge' : 'selfConsumption',
    powerKW: 0.6 * state.maxPowerKW,
    socMin: 30,
    socMax: 90,
  };
  const dailyLoadFactor = 0.75 + 0.25 * getWave(localTimeMs, 4.3 * DAY_MS);
  return stepBattery(
    { ...state, ...surroundings },
    { target, loadPowerKW: loadPowerKW * dailyLoadFactor, elapsedMs },
  );
}

function listSampleTimesMs(endMs) {
  const timesMs = [];
  let timeMs = getBucketStartMs(endMs - HISTORY_DURATION_MS, HOUR_MS) + HOUR_MS;
  while (timeMs <= endMs) {
    timesMs.push(timeMs);
    timeMs += endMs - timeMs > DETAILED_DURATION_MS ? COARSE_INTERVAL_MS : DETAILED_INTERVAL_MS;
  }
  return timesMs;
}

/**
 * Returns 30 days of readings for a site that charges twice a day and has rotating outages. Over
 * the last `transitionMs` they converge on `finalState` (`{socPct, tempC, cellSpreadC}`), so that
 * live readings continue them without a step.
 */
export function simulateHistory({ site, endMs, finalState, transitionMs = 8 * HOUR_MS }) {
  const { capacityKWh, maxPowerKW, timezone } = site;
  const defaultState = createBatteryState();
  const loadScale = capacityKWh / defaultState.capacityKWh;
  const utcOffsetMs = getUtcOffsetMs(endMs, timezone);
  const timesMs = listSampleTimesMs(endMs);
  const loadsKW = timesMs
    .filter((_, index) => index % SAMPLES_PER_LOAD_VALUE === 0)
    .map(timeMs => loadScale * getHouseholdLoadKW(timeMs, timezone));

  let lastState = createBatteryState({
    capacityKWh,
    maxPowerKW,
    cellSpreadC: finalState.cellSpreadC,
  });
  const states = timesMs.map((timeMs, index) => {
    lastState = stepDailyRoutine(lastState, {
      localTimeMs: timeMs + utcOffsetMs,
      loadPowerKW: loadsKW[Math.floor(index / SAMPLES_PER_LOAD_VALUE)],
      elapsedMs: timeMs - (timesMs[index - 1] ?? timeMs),
    });
    return lastState;
  });

  return states.map((state, index) => {
    const weight = Math.max(0, 1 - (endMs - timesMs[index]) / transitionMs) ** 1.5;
    const socPct = state.socPct + weight * (finalState.socPct - state.socPct);
    const tempC = state.tempC + weight * (finalState.tempC - lastState.tempC);
    return { ts: toIsoString(timesMs[index]), ...readBattery({ ...state, socPct, tempC }) };
  });
}
