import { isDeepStrictEqual } from 'node:util';
import { MINUTE_MS, SECOND_MS } from '@komora/domain/time';
import { isModbusException } from '../drivers/DeviceError.js';
import { hasPower } from '../drivers/target.js';
import { ensureSavedSettings, restoreDeviceSettings } from './savedSettings.js';
import { createConflict, isConflictActive } from './settingsConflict.js';

const CONFLICT_DRIFT_COUNT = 3;
const CONFLICT_WINDOW_MS = 30 * MINUTE_MS;
const UNREACHABLE_ALARM_DELAY_MS = MINUTE_MS;
const WRITE_FAILURE_ALARM_COUNT = 3;
// A device that refuses a value may still store each attempt in its EEPROM.
const MAX_WRITE_RETRY_DELAY_MS = 5 * MINUTE_MS;

/** Wraps `driver` in the write guards. Every write to the inverter starts here. */
export function createGuardedDevice({ driver, store, controlEnabled, clock, logger }) {
  let identity = null;
  let unreachableSinceMs = null;
  let writeFailure = null;
  let driftTimesMs = [];

  function hasConflict() {
    return isConflictActive(store.getState().conflict, clock.now());
  }

  async function verifyIdentity() {
    if (controlEnabled && !identity?.matchesFamily) {
      identity = await driver.identifyDevice().catch(error => {
        // A device without the identity registers can still be monitored.
        if (isModbusException(error)) {
          return { matchesFamily: false };
        }
        throw error;
      });
    }
  }

  /** Resolves to null while the device does not answer. */
  async function readTelemetry() {
    try {
      const reading = await driver.readTelemetry();
      await verifyIdentity();
      if (unreachableSinceMs !== null) {
        logger.info('Inverter connection recovered');
        unreachableSinceMs = null;
        writeFailure = null;
      }
      return reading;
    } catch (error) {
      if (unreachableSinceMs === null) {
        logger.warn({ err: error }, 'Inverter does not answer');
        unreachableSinceMs = clock.monotonicNow();
      }
      // Another device may answer at this address after a reconnection.
      identity = null;
      return null;
    }
  }

  function getControlState() {
    if (hasConflict()) {
      return 'conflict';
    }
    return identity?.matchesFamily && store.getState().config ? 'enabled' : 'monitoringOnly';
  }

  async function releaseControl() {
    if (store.getState().savedSettings) {
      await verifyIdentity();
    }
    if (identity?.matchesFamily) {
      await restoreDeviceSettings({ driver, store, logger }, identity);
    }
  }

  async function recordDrift() {
    const nowMs = clock.monotonicNow();
    driftTimesMs = [...driftTimesMs.filter(timeMs => nowMs - timeMs < CONFLICT_WINDOW_MS), nowMs];
    logger.warn({ driftCount: driftTimesMs.length }, 'Inverter settings were changed externally');
    if (driftTimesMs.length >= CONFLICT_DRIFT_COUNT) {
      // A forced action must not stay in a device that the gateway no longer supervises.
      await releaseControl();
      store.updateState({ conflict: createConflict(store.getState().conflict, clock.now()) });
    }
  }

  function recordWriteFailure(target, error) {
    const count = (writeFailure?.count ?? 0) + 1;
    const delayMs = Math.min(MAX_WRITE_RETRY_DELAY_MS, (2 ** (count - 1) - 1) * SECOND_MS);
    writeFailure = { target, count, retryAtMs: clock.monotonicNow() + delayMs };
    logger.error({ err: error, target, delayMs }, 'Could not apply the target');
  }

  async function writeTarget(target, context) {
    const savedSettings = await ensureSavedSettings({ driver, store, logger }, identity, context);
    const outcome = await driver.applyTarget(target, { ...context, savedSettings });
    if (outcome.writeCount > 0) {
      logger.info({ target, writeCount: outcome.writeCount }, 'Applied the target');
    }
    if (outcome.driftDetected) {
      await recordDrift();
    }
  }

  /** Resolves to true once the device has been read back holding `target`. */
  async function applyTarget(target, context) {
    const isRetryDelayed =
      isDeepStrictEqual(writeFailure?.target, target) &&
      clock.monotonicNow() < writeFailure.retryAtMs;
    if (getControlState() !== 'enabled' || isRetryDelayed) {
      return false;
    }
    try {
      await writeTarget(target, context);
      writeFailure = null;
      return !hasConflict();
    } catch (error) {
      recordWriteFailure(target, error);
    }
    // A flow whose power can no longer be set might exceed a limit, so it is stopped.
    if (hasPower(target.action) && writeFailure.count > 1) {
      const idleTarget = { ...target, action: 'idle', powerKW: null, endsAtMs: null };
      await writeTarget(idleTarget, context).catch(error =>
        logger.error({ err: error }, 'Could not stop the battery'),
      );
    }
    return false;
  }

  function getFaults() {
    return {
      hasConflict: hasConflict(),
      isWrongFamily: identity?.matchesFamily === false,
      isRefusingWrites: (writeFailure?.count ?? 0) >= WRITE_FAILURE_ALARM_COUNT,
      isUnreachable:
        unreachableSinceMs !== null &&
        clock.monotonicNow() - unreachableSinceMs >= UNREACHABLE_ALARM_DELAY_MS,
    };
  }

  return { readTelemetry, getControlState, getFaults, applyTarget, releaseControl };
}
