import { array, boolean, number, object, string } from 'yup';
import { fetchLoadProfile, fetchRegions, fetchSiteOutages } from '../../services/outageService';
import { createResource } from '../createResource';
import { instantSchema } from './instantSchema';

const windowSchema = object({ start: instantSchema.required(), end: instantSchema.required() });
const regionSchema = object({
  id: string().required(),
  nameUk: string().required(),
  nameEn: string().required(),
  groups: array(string().required()).required(),
  sourceConnected: boolean().required(),
});

export const regionsResource = createResource({
  name: 'regions',
  request: fetchRegions,
  schema: array(regionSchema),
});

export const siteOutagesResource = createResource({
  name: 'siteOutages',
  getKey: siteId => siteId,
  request: fetchSiteOutages,
  schema: object({
    region: regionSchema.nullable().defined(),
    fetchedAt: instantSchema.nullable(),
    emergencyUntil: instantSchema.nullable(),
    days: array(
      object({
        date: string().required(),
        status: string().oneOf(['scheduled', 'noOutages', 'unpublished', 'emergency']).required(),
      }),
    ).required(),
    windows: array(
      windowSchema.shape({ kind: string().oneOf(['planned', 'possible']).required() }),
    ).required(),
    markedWindows: array(windowSchema).required(),
  }),
});

export const loadProfileResource = createResource({
  name: 'loadProfile',
  getKey: siteId => siteId,
  request: fetchLoadProfile,
  schema: object({ loadProfileKW: array(number().required()).length(24).nullable() }),
});

/** The ids of reminders handed to the system, which tell a delivered reminder from a new one. */
export const submittedReminderIdsResource = createResource({
  name: 'submittedReminderIds',
  schema: array(string().required()),
});
