import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { DEFAULT_TEMPERATURE_THRESHOLDS } from '../src/temperature.js';
import { calculateTemperatureTrend } from '../src/temperatureTrend.js';
import { MINUTE_MS } from '../src/time.js';

function calculateTrend({ earlierC, earlierTs = '2027-01-12T10:00:00Z', ...reading }) {
  return calculateTemperatureTrend(
    [{ ts: earlierTs, tempC: earlierC }],
    { ts: '2027-01-12T11:00:00Z', ...reading },
    DEFAULT_TEMPERATURE_THRESHOLDS.lfp,
  );
}

describe('calculateTemperatureTrend', () => {
  it('reports a small change as steady', () => {
    assert.equal(calculateTrend({ earlierC: 25, tempC: 25.4 }).direction, 'steady');
  });

  it('forecasts the high limit from the hottest cell', () => {
    const { forecast } = calculateTrend({ earlierC: 37, tempC: 41, cellTempMaxC: 43 });
    assert.deepEqual(forecast, { limitC: 45, remainingMs: 30 * MINUTE_MS });
  });

  const casesWithoutForecast = {
    'more than three hours ahead': { earlierC: 25, tempC: 28 },
    'from one step of a whole-degree sensor': { earlierC: 43, tempC: 44 },
    'of a limit that is already passed': { earlierC: 1, tempC: -2 },
  };
  for (const [description, readings] of Object.entries(casesWithoutForecast)) {
    it(`makes no forecast ${description}`, () => {
      assert.equal(calculateTrend(readings).forecast, null);
    });
  }

  it('returns null without a point from an hour earlier', () => {
    const earlierTs = '2027-01-12T10:30:00Z';
    assert.equal(calculateTrend({ earlierC: 25, earlierTs, tempC: 30 }), null);
  });

  it('returns null without a current reading', () => {
    assert.equal(calculateTrend({ earlierC: 25, tempC: null }), null);
  });
});
