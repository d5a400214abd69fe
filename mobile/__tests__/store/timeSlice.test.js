import { getServerNowMs } from '../../src/store/slices/timeSlice';

const STATE = { time: { sync: { serverTimeMs: 1_000_000, wallMs: 500_000, monotonicMs: 100 } } };

describe('getServerNowMs', () => {
  it.each([
    ['both clocks advance', { wallMs: 505_000, monotonicMs: 5100 }],
    ['the wall clock was set back', { wallMs: 100_000, monotonicMs: 5100 }],
    ['the wall clock was set forward', { wallMs: 900_000, monotonicMs: 5100 }],
  ])('counts 5 s elapsed when %s', (_title, { wallMs, monotonicMs }) => {
    expect(getServerNowMs(STATE, { now: () => wallMs, monotonicNow: () => monotonicMs })).toBe(
      1_005_000,
    );
  });
});
