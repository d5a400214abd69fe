import { INITIAL_TEMPERATURE_STATE } from '@komora/domain/temperatureMonitor';
import { INITIAL_PLAUSIBILITY_STATE } from '../alarms/plausibility.js';
import { INITIAL_GRID_STATE } from '../control/gridState.js';

/** These fields change with almost every reading, so a change does not trigger a save. */
export const INITIAL_CHECKPOINT_STATE = {
  temperature: INITIAL_TEMPERATURE_STATE,
  plausibility: INITIAL_PLAUSIBILITY_STATE,
  debouncedAlarms: [],
  readingAlarms: [],
  selection: null,
  slotRun: null,
};

export const INITIAL_STATE = {
  ...INITIAL_CHECKPOINT_STATE,
  ownerSettings: { mode: 'selfConsumption', socMin: 20, socMax: 90, manualAction: null },
  config: null,
  savedSettings: null,
  areSavedSettingsLost: false,
  conflict: null,
  acceptedCommand: null,
  lastCommandId: null,
  grid: INITIAL_GRID_STATE,
  // Also part of `temperature`, but a block on charging must be saved at once.
  temperatureConditions: [],
  openEpisodes: [],
  finishedSlotIds: [],
  outbox: { commandResults: [], alarms: [], slotResults: [] },
};

/** The owner's limits were lost with the state, and only an idle battery cannot cross them. */
export const RESET_STATE = {
  ...INITIAL_STATE,
  ownerSettings: { ...INITIAL_STATE.ownerSettings, mode: 'manual' },
  areSavedSettingsLost: true,
};
