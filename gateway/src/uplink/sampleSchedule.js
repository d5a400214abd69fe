import { isDeepStrictEqual } from 'node:util';
import { getPowerDirection } from '@komora/domain/telemetry';

/**
 * Returns `isSampleDue(sample, state)`, which is true once per `uploadIntervalMs`, and at once
 * after a command, an alarm, a grid change or a change of the running action.
 */
export function createSampleSchedule({ clock, uploadIntervalMs }) {
  let lastTriggers = null;

  return function isSampleDue(sample, state) {
    const triggers = {
      intervalIndex: Math.floor(clock.monotonicNow() / uploadIntervalMs),
      lastCommandId: state.lastCommandId,
      openEpisodes: state.openEpisodes,
      gridOnline: sample.gridOnline,
      controlState: sample.controlState,
      runningAction: sample.runningAction,
      // The owner who has just sent a command waits to see the battery follow it.
      manualDirection:
        sample.runningAction?.origin === 'manual' && getPowerDirection(sample.powerKW),
    };
    const isDue = !isDeepStrictEqual(triggers, lastTriggers);
    lastTriggers = triggers;
    return isDue;
  };
}
