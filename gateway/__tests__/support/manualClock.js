/** Returns a clock that moves only when told to. `stepWallClock` leaves monotonic time alone. */
export function createManualClock(startMs) {
  let wallMs = startMs;
  let monotonicMs = 0;
  return {
    now: () => wallMs,
    monotonicNow: () => monotonicMs,
    advanceTime(durationMs) {
      wallMs += durationMs;
      monotonicMs += durationMs;
    },
    stepWallClock(offsetMs) {
      wallMs += offsetMs;
    },
  };
}
