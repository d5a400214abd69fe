import { getTemperatureExtremes } from './temperature.js';
import { MINUTE_MS, SECOND_MS } from './time.js';

const WINDOW_MS = 5 * MINUTE_MS;
const POINT_INTERVAL_MS = 15 * SECOND_MS;
const MAX_GAP_MS = MINUTE_MS;
const SENSOR_FIELDS = ['tempC', 'cellTempMinC', 'cellTempMaxC'];

export const EMPTY_RATE_WINDOW = { sensorKey: '', points: [] };

/**
 * Adds the hottest temperature of `reading` to the five-minute window. The window restarts after a
 * gap, a backward clock step or a change of the reporting sensors, which would all fake a slope.
 */
export function updateRateWindow(rateWindow, reading, nowMs) {
  const extremes = getTemperatureExtremes(reading);
  if (!extremes) {
    return rateWindow;
  }
  const sensorKey = SENSOR_FIELDS.filter(field => Number.isFinite(reading[field])).join();
  const point = { timeMs: nowMs, tempC: extremes.hottestC };
  if (sensorKey !== rateWindow.sensorKey) {
    return { sensorKey, points: [point] };
  }
  const elapsedMs = nowMs - rateWindow.points[rateWindow.points.length - 1].timeMs;
  if (elapsedMs < 0 || elapsedMs > MAX_GAP_MS) {
    return { sensorKey, points: [point] };
  }
  if (elapsedMs < POINT_INTERVAL_MS) {
    return rateWindow;
  }
  const recentPoints = rateWindow.points.filter(({ timeMs }) => nowMs - timeMs <= WINDOW_MS);
  return { sensorKey, points: [...recentPoints, point] };
}

function calculateMean(values) {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/**
 * Returns the least-squares slope of the window in °C per minute, or null until it has filled. A
 * fit is used because some sensors step in whole degrees.
 */
export function calculateRateCPerMin({ points }) {
  const spanMs = points.length > 0 ? points[points.length - 1].timeMs - points[0].timeMs : 0;
  if (spanMs <= WINDOW_MS - MAX_GAP_MS) {
    return null;
  }
  const meanTimeMs = calculateMean(points.map(point => point.timeMs));
  const offsetsMin = points.map(point => (point.timeMs - meanTimeMs) / MINUTE_MS);
  const covariance = calculateMean(points.map((point, index) => offsetsMin[index] * point.tempC));
  const variance = calculateMean(offsetsMin.map(offsetMin => offsetMin ** 2));
  return Math.round((covariance / variance) * 100) / 100;
}
