/** Follows the (possibly mocked) system clocks, with adjustable offsets. */
export function createFakeClock() {
  let wallOffsetMs = 0;
  let monotonicOffsetMs = 0;
  return {
    now: () => Date.now() + wallOffsetMs,
    monotonicNow: () => performance.now() + monotonicOffsetMs,
    advance(durationMs) {
      wallOffsetMs += durationMs;
      monotonicOffsetMs += durationMs;
    },
    /** Moves the wall clock alone, as a user does in the system settings. */
    shiftWallClock(offsetMs) {
      wallOffsetMs += offsetMs;
    },
  };
}
