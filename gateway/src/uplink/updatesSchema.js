import { ACTIONS } from '@komora/domain/commands';
import { DEFAULT_TEMPERATURE_THRESHOLDS } from '@komora/domain/temperature';
import { array, boolean, number, object, string } from 'yup';

const instantSchema = string().datetime().required();

const thresholdsSchema = object(
  Object.fromEntries(
    Object.keys(DEFAULT_TEMPERATURE_THRESHOLDS.lfp).map(condition => [
      condition,
      object({ trigger: number().required(), clear: number().required() }).required(),
    ]),
  ),
);

const siteSchema = object({
  capacityKWh: number().positive().required(),
  maxPowerKW: number().positive().required(),
  timezone: string().required(),
  exportAllowed: boolean().required(),
  gridImportLimitKW: number().positive().nullable().defined(),
  temperatureThresholds: thresholdsSchema.required(),
});

const slotSchema = object({
  id: string().required(),
  start: instantSchema,
  end: instantSchema,
  action: string().oneOf(ACTIONS).required(),
  powerKW: number().min(0).nullable(),
  origin: string().oneOf(['user', 'optimiser']).required(),
});

const outagesSchema = object({
  chargeBeforeOutages: boolean().required(),
  emergencyUntil: instantSchema.nullable(),
  windows: array(object({ start: instantSchema, end: instantSchema })).required(),
  loadProfileKW: array(number().required()).length(24).nullable(),
});

/** A reply of the backend. A malformed config must not replace the one that control runs on. */
export const updatesSchema = object({
  serverTime: instantSchema,
  command: object({ id: string().uuid().required(), expiresAt: instantSchema }).nullable(),
  config: object({
    version: number().integer().required(),
    site: siteSchema.required(),
    slots: array(slotSchema).required(),
    outages: outagesSchema.required(),
  }).nullable(),
}).required();
