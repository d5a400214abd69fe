import { MINUTE_MS, toIsoString } from '@komora/domain/time';
import { v4 as generateUuid } from 'uuid';
import { createFormat } from '../../src/utils/createFormat';
import { SITE_ID, START_TIME_MS } from './builders';

/** An active critical alarm from 13:12 in Kyiv, eight minutes before the tests' start time. */
export function buildAlarm(overrides) {
  return {
    id: generateUuid(),
    siteId: SITE_ID,
    siteName: 'Home',
    siteTimezone: 'Europe/Kyiv',
    source: 'bms',
    code: 'BMS_FAULT',
    severity: 'critical',
    params: {},
    ts: toIsoString(START_TIME_MS - 8 * MINUTE_MS),
    clearedAt: null,
    acknowledged: false,
    acknowledgedAt: null,
    acknowledgedBy: null,
    canAcknowledge: true,
    ...overrides,
  };
}

export function buildFanWarning(overrides) {
  return buildAlarm({ source: 'pcs', code: 'PCS_FAN_FAULT', severity: 'warning', ...overrides });
}

export function buildAlarmFormat({ language = 'en', timezone = 'Europe/Kyiv' } = {}) {
  return createFormat({ language, timezone, todayDate: '2027-01-12' });
}
