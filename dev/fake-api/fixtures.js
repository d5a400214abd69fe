import { COMMAND_TIMEOUT_MS } from '@komora/domain/commands';
import { DEFAULT_TEMPERATURE_THRESHOLDS } from '@komora/domain/temperature';
import { DAY_MS, HOUR_MS, KYIV_TIME_ZONE, SECOND_MS, toIsoString } from '@komora/domain/time';

import { TEST_LOGINS } from '../testLogins.js';

const ID_PREFIXES = { user: 1, site: 2, command: 3, alarm: 4 };

/** Returns the same UUID on every run, so a signed-in app and its cache survive a reset. */
export function buildFixtureId(kind, index) {
  return `0000000${ID_PREFIXES[kind]}-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

export const USER_IDS = Object.fromEntries(
  Object.keys(TEST_LOGINS).map((key, index) => [key, buildFixtureId('user', index)]),
);

export const HOME_SITE_ID = buildFixtureId('site', 0);

function buildUsers(nowMs) {
  return Object.entries(TEST_LOGINS).map(([key, testLogin]) => ({
    id: USER_IDS[key],
    ...testLogin,
    createdAt: toIsoString(nowMs - 90 * DAY_MS),
    deletionScheduledFor: null,
  }));
}

/** Appends a site and its battery to `state`. Every site has the operator as a member. */
export function addSite(state, { site, battery, members = [], nowMs }) {
  const id = buildFixtureId('site', state.sites.length);
  state.sites.push({
    id,
    capacityKWh: 10,
    maxPowerKW: 5,
    timezone: KYIV_TIME_ZONE,
    regionId: null,
    outageGroup: null,
    chargeBeforeOutages: true,
    priceZone: 'dayAhead',
    autoAcceptPlan: false,
    exportAllowed: false,
    gridImportLimitKW: null,
    chemistry: 'lfp',
    temperatureThresholds: DEFAULT_TEMPERATURE_THRESHOLDS.lfp,
    ...site,
    members: [...members, { userId: USER_IDS.operator, role: 'operator' }],
  });
  state.batteries[id] = {
    updatedAtMs: nowMs,
    online: true,
    socPct: 72,
    tempC: 27.4,
    mode: 'selfConsumption',
    socMin: 20,
    socMax: 90,
    cutoffSocPct: 10,
    loadPowerKW: 0.65,
    gridOnline: true,
    gridChangedAt: toIsoString(nowMs - 16 * HOUR_MS),
    controlState: 'enabled',
    runningAction: null,
    telemetryOverrides: {},
    ...battery,
  };
}

function buildCommandHistory(nowMs) {
  const owner = { id: USER_IDS.owner, name: TEST_LOGINS.owner.name };
  const operator = { id: USER_IDS.operator, name: TEST_LOGINS.operator.name };
  const rejection = { status: 'rejected', reason: 'SOC_AT_MINIMUM', reasonParams: { socMin: 20 } };
  return [
    { ageHours: 50, type: 'setLimits', socMin: 20, socMax: 90, createdBy: owner },
    { ageHours: 19.3, type: 'setMode', mode: 'arbitrage', createdBy: operator },
    {
      ageHours: 4.3,
      type: 'discharge',
      powerKW: 2,
      durationMin: 60,
      createdBy: owner,
      ...rejection,
    },
    { ageHours: 4.15, type: 'charge', powerKW: 3, durationMin: 30, createdBy: owner },
  ].map(({ ageHours, ...fields }, index) => {
    const createdAtMs = nowMs - Math.round(ageHours * HOUR_MS);
    return buildCommand(
      {
        id: buildFixtureId('command', index),
        siteId: HOME_SITE_ID,
        status: 'confirmed',
        resolvedAt: toIsoString(createdAtMs + SECOND_MS),
        ...fields,
      },
      createdAtMs,
    );
  });
}

export function buildCommand(fields, createdAtMs) {
  return {
    powerKW: null,
    durationMin: null,
    mode: null,
    socMin: null,
    socMax: null,
    status: 'pending',
    reason: null,
    reasonParams: null,
    createdAt: toIsoString(createdAtMs),
    expiresAt: toIsoString(createdAtMs + COMMAND_TIMEOUT_MS),
    resolvedAt: null,
    confirmedLate: false,
    ...fields,
  };
}

/** Returns the users, sites, batteries and commands that every feature builds on. */
export function buildCoreState(nowMs) {
  const state = {
    users: buildUsers(nowMs),
    sites: [],
    batteries: {},
    commands: buildCommandHistory(nowMs),
    commandOutcome: 'confirmed',
    commandReplyDelayMs: 0,
    isControlForbidden: false,
  };
  const hourStartMs = Math.floor(nowMs / HOUR_MS) * HOUR_MS;
  addSite(state, {
    nowMs,
    site: { name: 'Home', regionId: 'kyiv', outageGroup: '3.1' },
    members: [
      { userId: USER_IDS.owner, role: 'owner' },
      { userId: USER_IDS.viewer, role: 'viewer' },
    ],
    battery: {
      mode: 'arbitrage',
      runningAction: {
        type: 'charge',
        origin: 'userSlot',
        powerKW: 3,
        startedAt: toIsoString(hourStartMs - HOUR_MS),
        endsAt: toIsoString(hourStartMs + HOUR_MS),
        priorMode: null,
        suspendedReason: null,
      },
    },
  });
  addSite(state, {
    nowMs,
    site: {
      name: 'Bakery',
      capacityKWh: 30,
      maxPowerKW: 12,
      regionId: 'kharkiv',
      outageGroup: '2.2',
      priceZone: 'twoZone',
    },
    battery: { mode: 'backupReserve', socPct: 90, loadPowerKW: 4.2, tempC: 24.1 },
  });
  addSite(state, {
    nowMs,
    site: { name: 'Dental clinic', capacityKWh: 15, maxPowerKW: 8, priceZone: 'fixed' },
    battery: { socPct: 46, loadPowerKW: 1.8, tempC: 22.6 },
  });
  return state;
}
