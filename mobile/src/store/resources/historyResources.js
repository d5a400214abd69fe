import { HISTORY_RANGES } from '@komora/domain/history';
import { array, number, object, string } from 'yup';
import { fetchDailyEnergy, fetchHistory } from '../../services/historyService';
import { POWER_FIELDS, SOC_FIELDS, TEMPERATURE_FIELDS } from '../../utils/historySeries';
import { createResource } from '../createResource';
import { instantSchema } from './instantSchema';

const READING_FIELDS = [TEMPERATURE_FIELDS, SOC_FIELDS, POWER_FIELDS].flatMap(Object.values);

// A yup schema per point would run thousands of validations for each cached range at launch.
function isValidPoint(point) {
  return (
    !Number.isNaN(Date.parse(point?.ts)) &&
    Number.isFinite(point.outageSeconds) &&
    READING_FIELDS.every(field => point[field] === null || Number.isFinite(point[field]))
  );
}

export const historyResource = createResource({
  name: 'history',
  getKey: ({ siteId, range }) => `${siteId}/${range}`,
  request: fetchHistory,
  schema: object({
    range: string().oneOf(Object.keys(HISTORY_RANGES)).required(),
    start: instantSchema.required(),
    end: instantSchema.required(),
    bucketSeconds: number().positive().required(),
    points: array().test(points => Array.isArray(points) && points.every(isValidPoint)),
  }),
});

export const dailyEnergyResource = createResource({
  name: 'dailyEnergy',
  getKey: ({ siteId, dayCount }) => `${siteId}/${dayCount}`,
  request: fetchDailyEnergy,
  schema: array(
    object({
      date: string().required(),
      chargedKWh: number().required(),
      dischargedKWh: number().required(),
      outageSeconds: number().required(),
      sohPct: number().nullable().defined(),
    }),
  ),
});
