import { DEFAULT_TEMPERATURE_THRESHOLDS } from '@komora/domain/temperature';

// 13:20 in Kyiv.
export const START_TIME_MS = Date.parse('2027-01-12T11:20:00Z');
export const USER_ID = 'user-1';
export const SITE_ID = 'site-1';

export function buildSite(overrides) {
  return {
    id: SITE_ID,
    name: 'Home',
    role: 'owner',
    capacityKWh: 10,
    maxPowerKW: 5,
    timezone: 'Europe/Kyiv',
    regionId: null,
    outageGroup: null,
    chargeBeforeOutages: false,
    priceZone: 'dayAhead',
    autoAcceptPlan: false,
    exportAllowed: false,
    gridImportLimitKW: null,
    chemistry: 'lfp',
    temperatureThresholds: DEFAULT_TEMPERATURE_THRESHOLDS.lfp,
    ...overrides,
  };
}

export function buildTelemetry(overrides) {
  return {
    siteId: SITE_ID,
    ts: new Date().toISOString(),
    online: true,
    socPct: 50,
    voltageV: 53.4,
    currentA: 0,
    tempC: 27.4,
    powerKW: 0,
    mode: 'arbitrage',
    socMin: 20,
    socMax: 90,
    gridOnline: true,
    gridChangedAt: null,
    loadPowerKW: 0.6,
    cutoffSocPct: 10,
    sohPct: 98,
    cellTempMinC: null,
    cellTempMaxC: null,
    inverterTempC: 36,
    chargeLimitKW: 5,
    dischargeLimitKW: 5,
    controlState: 'enabled',
    temperatureConditions: [],
    runningAction: null,
    ...overrides,
  };
}
