const TICK_STEP_FACTORS = [1, 2, 5, 10];

/** Returns a linear function that maps `min` to `start` and `max` to `end`. */
export function createLinearScale({ min, max }, { start, end }) {
  return value => start + ((value - min) / (max - min)) * (end - start);
}

/** Lists the round values within `[min, max]`, at most `maxIntervalCount` steps apart in total. */
export function listRoundTicks({ min, max }, maxIntervalCount) {
  const smallestStep = (max - min) / maxIntervalCount;
  const magnitude = 10 ** Math.floor(Math.log10(smallestStep));
  const step = magnitude * TICK_STEP_FACTORS.find(factor => factor * magnitude >= smallestStep);
  const firstMultiple = Math.ceil(min / step);
  const tickCount = Math.floor(max / step) - firstMultiple + 1;
  return Array.from({ length: tickCount }, (_, index) => (firstMultiple + index) * step);
}

/** Widens `[min, max]` around its centre to at least `minSpan`, so that noise looks flat. */
export function widenExtent({ min, max }, minSpan) {
  const padding = Math.max(0, minSpan - (max - min)) / 2;
  return { min: min - padding, max: max + padding };
}
