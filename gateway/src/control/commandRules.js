import { ACTIONS, validateCommand } from '@komora/domain/commands';
import { MINUTE_MS } from '@komora/domain/time';
import { selectTarget } from './targetSelection.js';

/**
 * Returns the owner's `{mode, socMin, socMax, manualAction}` after `command`. A manual action
 * leaves `mode` untouched, so the prior mode returns however many commands follow each other.
 */
export function applyCommand(ownerSettings, command, nowMs) {
  switch (command.type) {
    case 'setMode':
      return { ...ownerSettings, mode: command.mode, manualAction: null };
    case 'setLimits':
      return { ...ownerSettings, socMin: command.socMin, socMax: command.socMax };
    default: {
      const manualAction = {
        id: command.id,
        action: command.type,
        powerKW: command.powerKW ?? null,
        endsAtMs: nowMs + command.durationMin * MINUTE_MS,
      };
      return { ...ownerSettings, manualAction };
    }
  }
}

/** Returns why `command` must not start, as `{code, params}`, or null. */
export function findCommandViolation(command, snapshot) {
  const { site, telemetry, nowMs } = snapshot;
  if (nowMs >= Date.parse(command.expiresAt)) {
    return { code: 'COMMAND_EXPIRED', params: {} };
  }
  const violation = validateCommand(command, {
    site,
    telemetry: { ...telemetry, online: true },
    nowMs,
  });
  if (violation || !ACTIONS.includes(command.type)) {
    return violation;
  }
  const { manualAction } = applyCommand({}, command, nowMs);
  return selectTarget({ ...snapshot, manualAction }).violation;
}
