import { KYIV_TIME_ZONE, MINUTE_MS, SECOND_MS, toWallClock } from '@komora/domain/time';

const LOAD_BY_HOUR_KW = [
  0.35, 0.3, 0.3, 0.3, 0.3, 0.35, 0.6, 1.1, 1.0, 0.7, 0.6, 0.6, 0.7, 0.7, 0.6, 0.6, 0.7, 1.0, 1.4,
  1.6, 1.5, 1.2, 0.8, 0.5,
];

// Appliances switching on and off. Sine waves keep every run reproducible.
const FLUCTUATIONS = [
  { periodMs: 47 * SECOND_MS, amplitude: 0.06 },
  { periodMs: 37 * MINUTE_MS, amplitude: 0.12 },
];

/** Returns the load of a household that uses about 18 kWh a day, at `instantMs`. */
export function getHouseholdLoadKW(instantMs, timezone = KYIV_TIME_ZONE) {
  const factor = FLUCTUATIONS.reduce(
    (sum, { periodMs, amplitude }) =>
      sum + amplitude * Math.sin((2 * Math.PI * instantMs) / periodMs),
    1,
  );
  return LOAD_BY_HOUR_KW[toWallClock(instantMs, timezone).hour()] * factor;
}
