import { listTemperatureZones } from '@komora/domain/temperature';
import { createLinearScale, listRoundTicks, widenExtent } from './chartScale';
import { clampValue } from './numbers';

const OPEN_ZONE_SPAN_C = 10;
// Keeps the labels of a narrow zone apart, and a wide zone from crowding out the others.
const ZONE_WEIGHT_RANGE = { min: 9, max: 26 };
const CHART_PADDING_C = 2;
const MIN_CHART_SPAN_C = 8;
const MAX_TICK_INTERVAL_COUNT = 5;
const MIN_TICK_DISTANCE_SHARE = 0.09;

function listZoneBoundariesC(thresholds) {
  return listTemperatureZones(thresholds)
    .slice(1)
    .map(zone => zone.minC);
}

/** Returns the zones with finite bounds and their `start` and `end` on the range bar, 0 to 1. */
export function layOutZones(thresholds) {
  let totalWeight = 0;
  return listTemperatureZones(thresholds)
    .map(zone => {
      const minC = Number.isFinite(zone.minC) ? zone.minC : zone.maxC - OPEN_ZONE_SPAN_C;
      const maxC = Number.isFinite(zone.maxC) ? zone.maxC : zone.minC + OPEN_ZONE_SPAN_C;
      const start = totalWeight;
      totalWeight += clampValue(maxC - minC, ZONE_WEIGHT_RANGE.min, ZONE_WEIGHT_RANGE.max);
      return { status: zone.status, minC, maxC, start, end: totalWeight };
    })
    .map(zone => ({ ...zone, start: zone.start / totalWeight, end: zone.end / totalWeight }));
}

/** Returns the position of `tempC` on the range bar, 0 to 1. */
export function getRangePosition(zones, tempC) {
  const zone = zones.find(candidate => tempC <= candidate.maxC) ?? zones[zones.length - 1];
  return clampValue(createLinearScale({ min: zone.minC, max: zone.maxC }, zone)(tempC), 0, 1);
}

/** Returns the chart's extent: the data, and the next zone if the data could soon reach it. */
export function getTemperatureExtent(summary, thresholds) {
  const boundariesC = listZoneBoundariesC(thresholds);
  const { min, max } = summary ?? { min: boundariesC[0], max: Math.max(...boundariesC) };
  const getDistanceC = boundaryC => Math.max(min - boundaryC, boundaryC - max);
  const reachC = Math.max(MIN_CHART_SPAN_C / 2, (max - min) / 2);
  const crossedBoundaryC = boundariesC.find(boundaryC => getDistanceC(boundaryC) <= 0);
  // Data that has left the normal zone is heading for the next boundary on the same side.
  const originC = crossedBoundaryC ?? (min + max) / 2;
  const [nextBoundaryC = min] = boundariesC
    .filter(boundaryC => boundaryC !== crossedBoundaryC && getDistanceC(boundaryC) <= reachC)
    .sort((first, second) => Math.abs(first - originC) - Math.abs(second - originC));
  const extent = {
    min: Math.min(min, nextBoundaryC - CHART_PADDING_C) - CHART_PADDING_C,
    max: Math.max(max, nextBoundaryC + CHART_PADDING_C) + CHART_PADDING_C,
  };
  return widenExtent(extent, MIN_CHART_SPAN_C);
}

/** Lists the zone boundaries within `extent`, and the round values whose labels fit between. */
export function listTemperatureTicks(extent, thresholds) {
  const minDistanceC = MIN_TICK_DISTANCE_SHARE * (extent.max - extent.min);
  const candidatesC = [
    ...listZoneBoundariesC(thresholds).filter(tempC => tempC > extent.min && tempC < extent.max),
    ...listRoundTicks(extent, MAX_TICK_INTERVAL_COUNT),
  ];
  const ticksC = [];
  for (const candidateC of candidatesC) {
    if (ticksC.every(tickC => Math.abs(tickC - candidateC) >= minDistanceC)) {
      ticksC.push(candidateC);
    }
  }
  return ticksC;
}
