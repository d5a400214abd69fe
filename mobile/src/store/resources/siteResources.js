import { array, boolean, number, object, string } from 'yup';
import { fetchSites, fetchSiteSummaries, fetchTelemetry } from '../../services/siteService';
import { createResource } from '../createResource';
import { instantSchema } from './instantSchema';

const reading = number().nullable();

export const sitesResource = createResource({
  name: 'sites',
  request: fetchSites,
  schema: array(
    object({
      id: string().required(),
      name: string().required(),
      role: string().required(),
      capacityKWh: number().positive().required(),
      maxPowerKW: number().positive().required(),
      timezone: string().required(),
      temperatureThresholds: object().required(),
    }),
  ),
});

export const selectedSiteIdResource = createResource({ name: 'selectedSiteId', schema: string() });

export const siteSummariesResource = createResource({
  name: 'siteSummaries',
  request: fetchSiteSummaries,
  schema: array(object({ siteId: string().required(), socPct: reading })),
});

export const telemetryResource = createResource({
  name: 'telemetry',
  getKey: siteId => siteId,
  request: fetchTelemetry,
  schema: object({
    ts: instantSchema.nullable().defined(),
    online: boolean().required(),
    socPct: reading,
    voltageV: reading,
    currentA: reading,
    tempC: reading,
    powerKW: reading,
    gridChangedAt: instantSchema.nullable(),
    runningAction: object({
      type: string().required(),
      endsAt: instantSchema.nullable(),
    }).nullable(),
  }),
});
