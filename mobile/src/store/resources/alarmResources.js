import { array, boolean, number, object, string } from 'yup';
import { fetchAlarm, fetchAlarmPage, fetchAlarmSummary } from '../../services/alarmService';
import { fetchPrefs } from '../../services/preferenceService';
import { createResource } from '../createResource';
import { instantSchema } from './instantSchema';

const alarmSchema = object({
  id: string().required(),
  siteId: string().required(),
  siteName: string().required(),
  siteTimezone: string().required(),
  source: string().required(),
  code: string().required(),
  severity: string().oneOf(['info', 'warning', 'critical']).required(),
  params: object().required(),
  ts: instantSchema.required(),
  clearedAt: instantSchema.nullable(),
  acknowledgedAt: instantSchema.nullable(),
});

/** The newest page of one source, or of all sources for `undefined`. */
export const alarmPageResource = createResource({
  name: 'alarmPage',
  getKey: source => source ?? 'all',
  request: (api, source) => fetchAlarmPage(api, { source }),
  schema: object({ items: array(alarmSchema).required(), nextCursor: string().nullable() }),
});

export const alarmResource = createResource({
  name: 'alarm',
  getKey: alarmId => alarmId,
  request: fetchAlarm,
  schema: alarmSchema,
});

export const alarmSummaryResource = createResource({
  name: 'alarmSummary',
  request: fetchAlarmSummary,
  schema: object({
    openAlarmCount: number().required(),
    criticalAlarms: array(alarmSchema).required(),
  }),
});

export const prefsResource = createResource({
  name: 'prefs',
  request: fetchPrefs,
  schema: object({
    outage: boolean().required(),
    alarms: boolean().required(),
    schedule: boolean().required(),
    lowSoc: boolean().required(),
    lowSocThreshold: number().required(),
    outageLeadMin: number().required(),
    mutedSiteIds: array(string()).required(),
  }),
});
