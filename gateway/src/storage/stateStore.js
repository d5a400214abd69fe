import { isDeepStrictEqual } from 'node:util';
import { MINUTE_MS } from '@komora/domain/time';
import { INITIAL_CHECKPOINT_STATE } from './initialState.js';
import { writeStateFile } from './stateFile.js';

const CHECKPOINT_INTERVAL_MS = MINUTE_MS;
const MAX_OUTBOX_LENGTH = 1000;

/** Holds the gateway's state in memory and on disk. Saves must not overlap. */
export function createStateStore({ initialState, stateDirectory, clock, logger }) {
  let state = initialState;
  let saveDueAtMs = -Infinity;
  const unsavedOutboxItems = new Set();

  function updateState(changes) {
    const hasDurableChange = Object.entries(changes).some(
      ([field, value]) =>
        !(field in INITIAL_CHECKPOINT_STATE) && !isDeepStrictEqual(state[field], value),
    );
    if (hasDurableChange) {
      saveDueAtMs = -Infinity;
    }
    state = { ...state, ...changes };
  }

  async function saveState() {
    saveDueAtMs = clock.monotonicNow() + CHECKPOINT_INTERVAL_MS;
    await writeStateFile(stateDirectory, { state, savedAtMs: clock.now() });
  }

  /** Applies `changes` only if they reach the disk; rejects otherwise. */
  async function commitState(changes) {
    await writeStateFile(stateDirectory, {
      state: { ...state, ...changes },
      savedAtMs: clock.now(),
    });
    state = { ...state, ...changes };
  }

  /** Logs a disk error instead of rejecting, because protection and uploads must continue. */
  async function saveStateIfDue() {
    if (clock.monotonicNow() >= saveDueAtMs) {
      await saveState().catch(error => logger.error({ err: error }, 'Could not save the state'));
    }
    unsavedOutboxItems.clear();
  }

  function replaceQueue(queueName, items) {
    updateState({ outbox: { ...state.outbox, [queueName]: items } });
  }

  function addToOutbox(queueName, items) {
    items.forEach(item => unsavedOutboxItems.add(item));
    replaceQueue(queueName, [...state.outbox[queueName], ...items].slice(-MAX_OUTBOX_LENGTH));
  }

  /** Omits items awaiting a save, so the backend learns nothing that a crash could undo. */
  function listOutbox(queueName) {
    return state.outbox[queueName].filter(item => !unsavedOutboxItems.has(item));
  }

  function removeFromOutbox(queueName, items) {
    replaceQueue(
      queueName,
      state.outbox[queueName].filter(item => !items.includes(item)),
    );
  }

  return {
    getState: () => state,
    updateState,
    commitState,
    saveState,
    saveStateIfDue,
    addToOutbox,
    listOutbox,
    removeFromOutbox,
  };
}
