import { MINUTE_MS, toIsoString } from '@komora/domain/time';

import { TEST_LOGINS } from '../testLogins.js';
import { buildAlarm } from './fakeAlarms.js';
import { buildFixtureId, HOME_SITE_ID, USER_IDS } from './fixtures.js';

/** Returns five past alarms of the owner's site, oldest first. The last two are unacknowledged. */
export function buildAlarmHistory(nowMs) {
  const getPastInstant = ageMin => toIsoString(nowMs - ageMin * MINUTE_MS);
  const acknowledgement = {
    acknowledged: true,
    acknowledgedAt: getPastInstant(320),
    acknowledgedBy: { id: USER_IDS.owner, name: TEST_LOGINS.owner.name },
  };
  const slot = { action: 'charge', start: getPastInstant(680), end: getPastInstant(560) };
  return [
    {
      ageMin: 1162,
      code: 'PCS_GRID_UNDER_VOLTAGE',
      severity: 'warning',
      params: { deviceCode: 'F42' },
      clearedAt: getPastInstant(1158),
      ...acknowledgement,
    },
    {
      ageMin: 954,
      code: 'GRID_RESTORED',
      severity: 'info',
      params: { durationMin: 204 },
      ...acknowledgement,
    },
    {
      ageMin: 560,
      code: 'SLOT_DONE',
      severity: 'info',
      params: { ...slot, powerKW: 2, energyKWh: 4, reason: null },
      ...acknowledgement,
    },
    {
      ageMin: 258,
      code: 'LOW_SOC',
      severity: 'warning',
      userId: USER_IDS.owner,
      params: { socPct: 19, thresholdPct: 20, gridOnline: true },
      clearedAt: getPastInstant(236),
    },
    {
      ageMin: 68,
      code: 'BMS_CELL_IMBALANCE',
      severity: 'warning',
      params: { deviceCode: '0x0040' },
      clearedAt: getPastInstant(41),
    },
  ].map(({ ageMin, ...fields }, index) =>
    buildAlarm(
      { ...fields, id: buildFixtureId('alarm', index), siteId: HOME_SITE_ID },
      nowMs - ageMin * MINUTE_MS,
    ),
  );
}
