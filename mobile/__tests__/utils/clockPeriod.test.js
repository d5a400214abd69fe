import { movePeriod, toInstants } from '../../src/utils/clockPeriod';

describe('movePeriod', () => {
  it('moves the end with the start, also past midnight', () => {
    expect(movePeriod({ startMinute: 120, endMinute: 240 }, 1380)).toEqual({
      startMinute: 1380,
      endMinute: 60,
    });
  });
});

describe('toInstants', () => {
  it('gives equal times no duration', () => {
    const { start, end } = toInstants(
      { startMinute: 600, endMinute: 600 },
      '2027-01-12',
      'Europe/Kyiv',
    );
    expect(end).toBe(start);
  });
});
