import { array, boolean, object, string } from 'yup';
import { fetchAccount, fetchDevices, fetchMembers } from '../../services/accountService';
import { createResource } from '../createResource';

const instant = string().datetime({ allowOffset: true });

export const accountResource = createResource({
  name: 'account',
  request: fetchAccount,
  schema: object({ email: string().required(), deletionScheduledFor: instant.nullable() }),
});

export const devicesResource = createResource({
  name: 'devices',
  request: fetchDevices,
  schema: array(
    object({
      id: string().required(),
      deviceName: string().nullable(),
      createdAt: instant.required(),
      lastUsedAt: instant.required(),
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
