export function createFakeClock(startTime = '2026-01-15T10:00:00Z') {
  let nowMs = Date.parse(startTime);
  return {
    now: () => nowMs,
    advance(durationMs) {
      nowMs += durationMs;
    },
    setTime(time) {
      nowMs = new Date(time).getTime();
    },
  };
}
