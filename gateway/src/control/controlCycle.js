import { findTerminationReason } from '@komora/domain/temperatureMonitor';
import { createAlarmEvent, updateAlarmEpisodes } from '../alarms/alarmEpisodes.js';
import { listDeviceFaultAlarms, listGridEvents } from '../alarms/gatewayAlarms.js';
import { executeCommand } from './commandExecution.js';
import { buildSnapshot, observeReading } from './observation.js';
import { buildSample } from './sample.js';
import { updateSlotExecution } from './slotExecution.js';
import { selectTarget } from './targetSelection.js';

const UNAVAILABLE_REASON_BY_CONTROL_STATE = {
  enabled: null,
  monitoringOnly: 'MONITORING_ONLY',
  conflict: 'SETTINGS_CONFLICT',
};

async function readInputs({ device, clock }) {
  const reading = await device.readTelemetry();
  const controlState = device.getControlState();
  return {
    reading,
    nowMs: clock.now(),
    isClockReliable: clock.isReliable(),
    controlState,
    unavailableReason: reading
      ? UNAVAILABLE_REASON_BY_CONTROL_STATE[controlState]
      : 'DEVICE_UNREACHABLE',
  };
}

function recordReading({ reading, nowMs }, { store }) {
  const previousGrid = store.getState().grid;
  store.updateState(observeReading(store.getState(), reading, nowMs));
  const events = listGridEvents(previousGrid, store.getState().grid);
  store.addToOutbox(
    'alarms',
    events.map(event => createAlarmEvent(event, nowMs)),
  );
}

function shouldEndManualAction({ action, endsAtMs }, temperature, cycle) {
  const { reading, nowMs, isClockReliable, controlState } = cycle;
  const hasLostControl = reading !== null && controlState !== 'enabled';
  return (
    nowMs >= endsAtMs ||
    !isClockReliable ||
    hasLostControl ||
    findTerminationReason(temperature, action) !== null
  );
}

function endManualActionIfDue(cycle, { store }) {
  const { ownerSettings, temperature } = store.getState();
  const { manualAction } = ownerSettings;
  if (manualAction && shouldEndManualAction(manualAction, temperature, cycle)) {
    store.updateState({ ownerSettings: { ...ownerSettings, manualAction: null } });
  }
}

/** Resolves to the code of what keeps the device from holding the target, or null. */
async function enforceTarget(cycle, { device, store }) {
  const { reading, nowMs, unavailableReason } = cycle;
  if (unavailableReason) {
    // An unreachable device still runs its last target.
    if (reading) {
      store.updateState({ selection: null });
    }
    return unavailableReason;
  }
  const snapshot = buildSnapshot(store.getState(), cycle);
  const selection = selectTarget(snapshot, store.getState().selection);
  store.updateState({ selection });
  const isApplied = await device.applyTarget(selection.target, {
    reading,
    site: snapshot.site,
    nowMs,
  });
  return isApplied ? null : 'DEVICE_WRITE_FAILED';
}

function recordSlotProgress({ reading, nowMs, isClockReliable }, controlFailure, { store }) {
  const state = store.getState();
  if (!state.config || !isClockReliable) {
    return;
  }
  const { results, ...execution } = updateSlotExecution(state, {
    nowMs,
    slots: state.config.slots,
    mode: state.ownerSettings.mode,
    selection: state.selection,
    temperature: state.temperature,
    controlFailure,
    measuredPowerKW: reading?.powerKW,
  });
  store.updateState(execution);
  store.addToOutbox('slotResults', results);
}

function recordAlarms({ nowMs }, { device, store }) {
  const state = store.getState();
  const activeAlarms = [...state.readingAlarms, ...listDeviceFaultAlarms(device.getFaults())];
  const { openEpisodes, changes } = updateAlarmEpisodes(state.openEpisodes, activeAlarms, nowMs);
  store.updateState({ openEpisodes });
  store.addToOutbox('alarms', changes);
}

/**
 * Reads the device, executes `command` if there is one, applies the selected target and saves the
 * state. Resolves to the sample, or to null if the device did not answer. Cycles must not overlap.
 */
export async function runControlCycle(dependencies, command = null) {
  const { store } = dependencies;
  const cycle = await readInputs(dependencies);
  if (cycle.reading) {
    recordReading(cycle, dependencies);
  }
  endManualActionIfDue(cycle, dependencies);

  const isCommandApplied = command !== null && (await executeCommand(command, cycle, dependencies));
  const controlFailure = isCommandApplied ? null : await enforceTarget(cycle, dependencies);

  recordSlotProgress(cycle, controlFailure, dependencies);
  recordAlarms(cycle, dependencies);
  await store.saveStateIfDue();
  return cycle.reading && buildSample(store.getState(), cycle);
}
