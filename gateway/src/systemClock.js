export const systemClock = {
  now: () => Date.now(),
  monotonicNow: () => performance.now(),
};
