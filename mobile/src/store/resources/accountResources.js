import { array, boolean, object, string } from 'yup';
import { fetchAccount, fetchDevices, fetchMembers } from '../../services/accountService';
import { createResource } from '../createResource';
import { instantSchema } from './instantSchema';

export const accountResource = createResource({
  name: 'account',
  request: fetchAccount,
  schema: object({ email: string().required(), deletionScheduledFor: instantSchema.nullable() }),
});

export const devicesResource = createResource({
  name: 'devices',
  request: fetchDevices,
  schema: array(
    object({
      id: string().required(),
      deviceName: string().nullable(),
      createdAt: instantSchema.required(),
      lastUsedAt: instantSchema.required(),
      current: boolean().required(),
    }),
  ),
});

export const membersResource = createResource({
  name: 'members',
  getKey: siteId => siteId,
  request: fetchMembers,
  schema: array(
    object({
      userId: string().required(),
      name: string().required(),
      email: string().required(),
      role: string().oneOf(['owner', 'operator', 'viewer']).required(),
    }),
  ),
});
