import { MINUTE_MS } from '@komora/domain/time';

const STARTUP_TOLERANCE_MS = MINUTE_MS;

/**
 * Returns a clock that advances with `clock.monotonicNow()` and is corrected only by the backend,
 * so a step of the system clock moves no deadline. `lastKnownTimeMs` is the time at which the
 * previous process last saved its state.
 */
export function createSynchronizedClock(clock, lastKnownTimeMs) {
  let offsetMs = Math.max(clock.now(), lastKnownTimeMs) - clock.monotonicNow();
  // A board without a real-time clock boots in the past.
  const isStartTimePlausible = clock.now() >= lastKnownTimeMs - STARTUP_TOLERANCE_MS;
  let isSynchronized = false;

  function getTimeMs() {
    return Math.round(clock.monotonicNow() + offsetMs);
  }

  /**
   * The backend stamped `serverTimeMs` at some point of the round trip, so the true time lies
   * between it and `roundTripMs` later. A reply delayed in transit cannot set the clock back.
   */
  function synchronizeTime({ serverTimeMs, roundTripMs }) {
    const timeMs = getTimeMs();
    const correctedTimeMs = Math.min(Math.max(timeMs, serverTimeMs), serverTimeMs + roundTripMs);
    offsetMs += correctedTimeMs - timeMs;
    isSynchronized = true;
  }

  return {
    now: getTimeMs,
    monotonicNow: () => clock.monotonicNow(),
    isSynchronized: () => isSynchronized,
    isReliable: () => isSynchronized || isStartTimePlausible,
    synchronizeTime,
  };
}
