import { SECOND_MS, toRange } from '@komora/domain/time';

export const TEMPERATURE_FIELDS = { min: 'tempMinC', mean: 'tempC', max: 'tempMaxC' };
export const SOC_FIELDS = { min: 'socMinPct', mean: 'socPct', max: 'socMaxPct' };
export const POWER_FIELDS = { min: 'powerMinKW', mean: 'powerKW', max: 'powerMaxKW' };

/** The last bucket ends with the period. A bucket's values are drawn at `middleMs`. */
export function getBucketTimes(startMs, period) {
  const endMs = Math.min(startMs + period.bucketMs, period.endMs);
  return { startMs, endMs, middleMs: (startMs + endMs) / 2 };
}

/** Converts the instants of the API's History to epoch milliseconds. */
export function parseHistory({ range, start, end, bucketSeconds, points }) {
  const period = { ...toRange({ start, end }), bucketMs: bucketSeconds * SECOND_MS };
  return {
    ...period,
    range,
    points: points.map(point => ({ ...point, ...getBucketTimes(Date.parse(point.ts), period) })),
  };
}

export function sumField(items, field) {
  return items.reduce((sum, item) => sum + item[field], 0);
}

/** Returns the extremes of a series, their points and its mean; null without any reading. */
export function summarizeSeries(points, fields) {
  const validPoints = points.filter(point => point[fields.mean] !== null);
  if (validPoints.length === 0) {
    return null;
  }
  const min = Math.min(...validPoints.map(point => point[fields.min]));
  const max = Math.max(...validPoints.map(point => point[fields.max]));
  return {
    min,
    max,
    mean: sumField(validPoints, fields.mean) / validPoints.length,
    minPoint: validPoints.find(point => point[fields.min] === min),
    maxPoint: validPoints.find(point => point[fields.max] === max),
  };
}

/** Merges a run of consecutive points into equal groups of at most `maxGroupSize` points. */
export function mergePoints(run, fields, maxGroupSize) {
  const groupCount = Math.ceil(run.length / maxGroupSize);
  const getOffset = groupIndex => Math.round((groupIndex * run.length) / groupCount);
  return Array.from({ length: groupCount }, (_, groupIndex) => {
    const group = run.slice(getOffset(groupIndex), getOffset(groupIndex + 1));
    const { min, mean, max } = summarizeSeries(group, fields);
    const middleMs = sumField(group, 'middleMs') / group.length;
    return { middleMs, [fields.min]: min, [fields.mean]: mean, [fields.max]: max };
  });
}

/**
 * Lists the `{startMs, endMs}` periods without grid. A bucket records only how long the grid was
 * off, so that time is placed next to the neighbouring bucket in which the outage continues.
 */
export function listOutagePeriods({ points }) {
  const periods = [];
  for (const point of points.filter(candidate => candidate.outageSeconds > 0)) {
    const lengthMs = point.endMs - point.startMs;
    const durationMs = Math.min(point.outageSeconds * SECOND_MS, lengthMs);
    const previous = periods[periods.length - 1];
    // Sample intervals straddle bucket boundaries, so a full bucket can fall slightly short.
    if (previous && point.startMs - previous.endMs <= lengthMs / 4) {
      previous.endMs = point.startMs + durationMs;
    } else {
      periods.push({ startMs: point.endMs - durationMs, endMs: point.endMs });
    }
  }
  return periods;
}
