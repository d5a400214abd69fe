import { boolean, number, object, string } from 'yup';
import { createSecureRecord } from '../utils/createSecureRecord';

export const DEFAULT_LOCK_SETTINGS = { isEnabled: false, wasOffered: false, failureCount: 0 };

const lockSettingsSchema = object({
  userId: string().required(),
  isEnabled: boolean().required(),
  wasOffered: boolean().required(),
  failureCount: number().integer().min(0).required(),
}).required();

function createLockRecord(secureStorage) {
  return createSecureRecord(secureStorage, 'lock', lockSettingsSchema);
}

export function readLockSettings(secureStorage) {
  return createLockRecord(secureStorage).read();
}

export function writeLockSettings(secureStorage, lockSettings) {
  return createLockRecord(secureStorage).write(lockSettings);
}

export function eraseLockSettings(secureStorage) {
  return createLockRecord(secureStorage).remove();
}
