import { createAlarmEvent } from '../alarms/alarmEpisodes.js';
import { STATE_RESET_ALARM } from '../alarms/gatewayAlarms.js';
import { createMutex } from '../mutex.js';
import { INITIAL_STATE, RESET_STATE } from '../storage/initialState.js';
import { readStateFile } from '../storage/stateFile.js';
import { createStateStore } from '../storage/stateStore.js';
import { createSynchronizedClock } from '../synchronizedClock.js';
import { runControlCycle } from './controlCycle.js';
import { createGuardedDevice } from './guardedDevice.js';

/**
 * Loads the stored state and returns everything that controls the site. It has no timers and no
 * connection to the backend. Its operations run one at a time, in call order.
 */
export async function openSiteController(options) {
  const { driver, stateDirectory, controlEnabled, logger } = options;
  const { status, state, savedAtMs = 0 } = await readStateFile(stateDirectory);
  const initialState = { loaded: state, missing: INITIAL_STATE, corrupt: RESET_STATE }[status];
  const clock = createSynchronizedClock(options.clock, savedAtMs);
  const store = createStateStore({ initialState, stateDirectory, clock, logger });
  const device = createGuardedDevice({ driver, store, controlEnabled, clock, logger });
  const runExclusive = createMutex();

  if (status === 'corrupt') {
    logger.error({ stateDirectory }, 'Both copies of the state are corrupt; starting in Manual');
    store.addToOutbox('alarms', [createAlarmEvent(STATE_RESET_ALARM, clock.now())]);
  }
  if (!controlEnabled) {
    store.updateState({ conflict: null });
  }
  if (!controlEnabled && initialState.savedSettings) {
    logger.warn('The inverter settings were never restored; run and stop with control enabled');
  }
  // A new `stateDirectory` must be writable. With a loaded state, a forced action may still be
  // running in the device, so a full or read-only disk must not prevent the start.
  await (status === 'missing' ? store.saveState() : store.saveStateIfDue());

  /** Only the backend's time can show that a command cut short by a crash has not expired. */
  function findInterruptedCommand() {
    return clock.isSynchronized() ? store.getState().acceptedCommand : null;
  }

  async function closeController() {
    try {
      await device.releaseControl();
    } finally {
      await driver.close();
      await store.saveState();
    }
  }

  return {
    clock,
    store,
    runCycle: command =>
      runExclusive(() =>
        runControlCycle({ device, store, clock, logger }, command ?? findInterruptedCommand()),
      ),
    applyConfig: config => runExclusive(() => store.updateState({ config })),
    close: () => runExclusive(closeController),
  };
}
