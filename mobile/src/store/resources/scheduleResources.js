import { ACTIONS } from '@komora/domain/commands';
import { array, boolean, number, object, string } from 'yup';
import { fetchPrices, fetchSlots, fetchSuggestion } from '../../services/scheduleService';
import { createResource } from '../createResource';
import { instantSchema } from './instantSchema';

const periodSchema = object({ start: instantSchema.required(), end: instantSchema.required() });
const plannedSlotSchema = periodSchema.shape({
  action: string().oneOf(ACTIONS).required(),
  powerKW: number().required(),
});

export const pricesResource = createResource({
  name: 'prices',
  getKey: zone => zone,
  request: (api, zone) => fetchPrices(api, { zone }),
  schema: array(object({ start: instantSchema.required(), priceUahPerMWh: number().required() })),
});

export const slotsResource = createResource({
  name: 'slots',
  getKey: siteId => siteId,
  request: (api, siteId) => fetchSlots(api, { siteId }),
  schema: array(
    plannedSlotSchema.shape({
      id: string().required(),
      origin: string().oneOf(['user', 'optimiser']).required(),
      status: string().oneOf(['planned', 'running', 'done', 'failed', 'skipped']).required(),
      energyKWh: number().nullable(),
    }),
  ),
});

export const suggestionResource = createResource({
  name: 'suggestion',
  getKey: siteId => siteId,
  request: (api, siteId) => fetchSuggestion(api, { siteId }),
  schema: object({
    status: string().oneOf(['ready', 'pending', 'unavailable']).required(),
    plan: object({
      id: string().required(),
      isAccepted: boolean().required(),
      savingUah: number().required(),
      slots: array(plannedSlotSchema).required(),
      socCurve: array(object({ ts: instantSchema.required(), socPct: number().required() }))
        .min(2)
        .required(),
      reserveShortfalls: array(periodSchema).required(),
    }).nullable(),
  }),
});
