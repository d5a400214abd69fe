import { DEFAULT_TEMPERATURE_THRESHOLDS } from '@komora/domain/temperature';
import {
  getRangePosition,
  getTemperatureExtent,
  layOutZones,
  listTemperatureTicks,
} from '../../src/utils/temperatureScale';

const thresholds = DEFAULT_TEMPERATURE_THRESHOLDS.lfp;

describe('getRangePosition', () => {
  const zones = layOutZones(thresholds);

  it('places a threshold on the boundary of its zone', () => {
    const warmZone = zones.find(zone => zone.status === 'warm');
    expect(getRangePosition(zones, 40)).toBeCloseTo(warmZone.start);
  });

  it.each([
    [-35, 0],
    [90, 1],
  ])('keeps %s °C on the bar', (tempC, expectedPosition) => {
    expect(getRangePosition(zones, tempC)).toBe(expectedPosition);
  });
});

describe('getTemperatureExtent', () => {
  it('includes the next zone of a warm battery', () => {
    expect(getTemperatureExtent({ min: 20, max: 42 }, thresholds)).toEqual({ min: 18, max: 49 });
  });

  it('leaves out a zone that is far from an ordinary day', () => {
    expect(getTemperatureExtent({ min: 18, max: 29 }, thresholds).min).toBeGreaterThan(10);
  });

  it('gives a constant temperature a span without any zone', () => {
    expect(getTemperatureExtent({ min: 25, max: 25 }, thresholds)).toEqual({ min: 21, max: 29 });
  });

  it('shows the operating range when the period has no reading', () => {
    expect(getTemperatureExtent(null, thresholds)).toEqual({ min: -2, max: 47 });
  });
});

describe('listTemperatureTicks', () => {
  it('prefers a threshold to a round value beside it', () => {
    const customThresholds = { ...thresholds, highWarning: { trigger: 38, clear: 35 } };
    expect(listTemperatureTicks({ min: 18, max: 49 }, customThresholds)).toEqual([38, 45, 20, 30]);
  });
});
