import { MINUTE_MS } from '@komora/domain/time';
import { createFormat } from '../../src/utils/createFormat';

describe('createFormat', () => {
  it.each([
    ['en', 'formatNumber', [-1.55, 2], '−1.55'],
    ['en', 'formatSignedNumber', [-0.04, 1], '0.0'],
    ['en', 'formatPower', [null], '—'],
    ['uk', 'formatPower', [3], '3,0 кВт'],
    ['uk', 'formatEnergy', [6.44], '6,4 кВт·год'],
    ['uk', 'formatMoney', [6.3], '6,30 грн'],
    ['en', 'formatTime', ['2027-01-12T22:05:00Z'], '00:05'],
    [
      'en',
      'formatTimeRange',
      ['2027-01-12T20:30:00Z', '2027-01-12T22:00:00Z'],
      '22:30–\u206024:00',
    ],
    ['en', 'formatDay', ['2027-01-12T22:05:00Z'], 'tomorrow'],
    ['uk', 'formatDateTime', ['2027-01-08T10:47:00Z'], '8 січ, 12:47'],
    ['en', 'formatDate', ['2026-12-30'], '30 Dec 2026'],
    ['en', 'formatDuration', [59.7 * MINUTE_MS], '1 h'],
    ['uk', 'formatDuration', [640 * MINUTE_MS], '10 год 40 хв'],
  ])('in %s, %s(%j) returns "%s"', (language, functionName, values, expectedText) => {
    const format = createFormat({ language, timezone: 'Europe/Kyiv', todayDate: '2027-01-12' });
    expect(format[functionName](...values).replace(/\s/g, ' ')).toBe(expectedText);
  });
});
