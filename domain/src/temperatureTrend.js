import { getBatteryTemperatureC, getTemperatureExtremes } from './temperature.js';
import { HOUR_MS, MINUTE_MS } from './time.js';

const REFERENCE_TOLERANCE_MS = 5 * MINUTE_MS;
const STEADY_CHANGE_C = 0.5;
// One step of a whole-degree sensor is not a rate.
const MIN_FORECAST_CHANGE_C = 1.5;
const FORECAST_HORIZON_MS = 3 * HOUR_MS;
const FORECAST_STEP_MS = 10 * MINUTE_MS;

/** Extrapolates the hourly change to the level at which forced charging stops. */
function forecastChargeBlock(changeC, telemetry, thresholds) {
  if (Math.abs(changeC) < MIN_FORECAST_CHANGE_C) {
    return null;
  }
  const { coldestC, hottestC } = getTemperatureExtremes(telemetry);
  const isRising = changeC > 0;
  const limitC = (isRising ? thresholds.chargeBlockedHigh : thresholds.chargeBlockedLow).trigger;
  const remainingMs = ((limitC - (isRising ? hottestC : coldestC)) / changeC) * HOUR_MS;
  return remainingMs > 0 && remainingMs <= FORECAST_HORIZON_MS
    ? { limitC, remainingMs: Math.ceil(remainingMs / FORECAST_STEP_MS) * FORECAST_STEP_MS }
    : null;
}

/**
 * Compares `telemetry` with the `{ts, tempC}` point of an hour earlier. Returns `{changeC,
 * direction, forecast}`, or null if either reading is missing.
 */
export function calculateTemperatureTrend(points, telemetry, thresholds) {
  const hourAgoMs = Date.parse(telemetry.ts) - HOUR_MS;
  const reference = points.find(
    ({ ts, tempC }) =>
      tempC !== null && Math.abs(Date.parse(ts) - hourAgoMs) <= REFERENCE_TOLERANCE_MS,
  );
  const currentC = getBatteryTemperatureC(telemetry);
  if (!reference || currentC === null) {
    return null;
  }
  const changeC = currentC - reference.tempC;
  const movingDirection = changeC > 0 ? 'rising' : 'falling';
  return {
    changeC,
    direction: Math.abs(changeC) < STEADY_CHANGE_C ? 'steady' : movingDirection,
    forecast: forecastChargeBlock(changeC, telemetry, thresholds),
  };
}
