import { ACTIONS } from '@komora/domain/commands';
import { createWriteError } from './DeviceError.js';

export function hasPower(action) {
  return action === 'charge' || action === 'discharge';
}

function isValidSoc(socPct) {
  return socPct > 0 && socPct <= 100;
}

export function assertValidTarget(target) {
  const { action, powerKW, socMin, socMax, reserve } = target;
  const isValid =
    (ACTIONS.includes(action) || action === 'selfConsumption') &&
    (!hasPower(action) || powerKW > 0) &&
    [socMin, socMax].every(isValidSoc) &&
    (!reserve || (action === 'idle' && isValidSoc(reserve.socPct) && reserve.powerKW > 0));
  if (!isValid) {
    throw createWriteError(`target is invalid: ${JSON.stringify(target)}`);
  }
}
