import { MINUTE_MS } from '@komora/domain/time';
import {
  listOutagePeriods,
  mergePoints,
  parseHistory,
  SOC_FIELDS,
  summarizeSeries,
  TEMPERATURE_FIELDS,
} from '../../src/utils/historySeries';
import { buildHistory } from '../support/historyBuilders';

const NO_TEMPERATURE = { tempC: null, tempMinC: null, tempMaxC: null };

function buildHourlyHistory(buckets) {
  return parseHistory(buildHistory('7d', buckets));
}

describe('summarizeSeries', () => {
  it('ignores buckets without a reading', () => {
    const { points } = buildHourlyHistory([{}, NO_TEMPERATURE]);
    expect(summarizeSeries(points, TEMPERATURE_FIELDS)).toMatchObject({
      min: 24,
      mean: 25,
      max: 26,
    });
  });

  it('returns null without any reading', () => {
    const { points } = buildHourlyHistory([NO_TEMPERATURE]);
    expect(summarizeSeries(points, TEMPERATURE_FIELDS)).toBeNull();
  });
});

describe('mergePoints', () => {
  it('keeps the extremes of each group', () => {
    const { points } = buildHourlyHistory([{ socMinPct: 12 }, {}, {}, { socMaxPct: 97 }]);
    expect(mergePoints(points, SOC_FIELDS, 2)).toMatchObject([
      { socMinPct: 12, socMaxPct: 51 },
      { socMinPct: 49, socMaxPct: 97 },
    ]);
  });
});

describe('listOutagePeriods', () => {
  function listPeriodsInMinutes(outageMinutesByHour) {
    const history = buildHourlyHistory(
      outageMinutesByHour.map(minutes =>
        minutes === null ? null : { outageSeconds: minutes * 60 },
      ),
    );
    return listOutagePeriods(history).map(({ startMs, endMs }) =>
      [startMs, endMs].map(timeMs => (timeMs - history.startMs) / MINUTE_MS),
    );
  }

  it('joins the partial first and last buckets of an outage to its full ones', () => {
    expect(listPeriodsInMinutes([20, 60, 30])).toEqual([[40, 150]]);
  });

  it('separates outages with grid between them', () => {
    expect(listPeriodsInMinutes([60, 0, 60])).toHaveLength(2);
  });

  it('does not extend an outage across a gap', () => {
    expect(listPeriodsInMinutes([60, null, 60])).toHaveLength(2);
  });
});
