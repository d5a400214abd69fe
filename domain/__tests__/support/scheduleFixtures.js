import { DEFAULT_TEMPERATURE_THRESHOLDS } from '../../src/temperature.js';
import { HOUR_MS, KYIV_TIME_ZONE, getDayRange, toIsoString } from '../../src/time.js';

export const DAY_RANGE = getDayRange('2027-01-12', KYIV_TIME_ZONE);

/** Returns the instant `hour` elapsed hours into the fixture day. */
export function getHourMs(hour) {
  return DAY_RANGE.startMs + Math.round(hour * HOUR_MS);
}

export function buildWindow(startHour, endHour) {
  return { start: toIsoString(getHourMs(startHour)), end: toIsoString(getHourMs(endHour)) };
}

export function buildSlot(action, startHour, endHour, overrides = {}) {
  return {
    id: `${action}-${startHour}`,
    ...buildWindow(startHour, endHour),
    action,
    powerKW: action === 'idle' ? 0 : 2,
    origin: 'user',
    status: 'planned',
    ...overrides,
  };
}

/** Builds consecutive hourly prices from `startMs`; a null entry is an unpublished hour. */
export function buildPrices(pricesUahPerKWh, startMs = DAY_RANGE.startMs) {
  return pricesUahPerKWh.flatMap((price, index) =>
    price === null
      ? []
      : { start: toIsoString(startMs + index * HOUR_MS), priceUahPerMWh: price * 1000 },
  );
}

/** Builds a 10 kWh, 5 kW site at 20 % with limits 20/90, no load, slots or outages. */
export function buildScenario({ site, telemetry, outages, ...overrides } = {}) {
  return {
    site: {
      capacityKWh: 10,
      maxPowerKW: 5,
      timezone: KYIV_TIME_ZONE,
      exportAllowed: true,
      chargeBeforeOutages: false,
      gridImportLimitKW: null,
      temperatureThresholds: DEFAULT_TEMPERATURE_THRESHOLDS.lfp,
      ...site,
    },
    telemetry: {
      socPct: 20,
      socMin: 20,
      socMax: 90,
      cutoffSocPct: 10,
      tempC: 22,
      gridOnline: true,
      loadPowerKW: 0,
      ...telemetry,
    },
    outages: {
      emergencyUntil: null,
      windows: [],
      loadProfileKW: null,
      ...outages,
    },
    slots: [],
    ...overrides,
  };
}

export function buildFlatProfile(loadKW) {
  return Array(24).fill(loadKW);
}
