import { buildBandPath, buildLinePath, splitAtGaps } from '../../src/utils/chartPath';
import { parseHistory } from '../../src/utils/historySeries';
import { buildHistory } from '../support/historyBuilders';

const accessors = {
  getX: ([x]) => x,
  getY: ([, y]) => y,
  getUpperY: ([, y]) => y - 1,
  getLowerY: ([, y]) => y + 1,
};

describe('splitAtGaps', () => {
  it.each([
    ['a missing bucket', null],
    ['a bucket without a reading', { tempC: null }],
  ])('starts a new run after %s', (_cause, gapBucket) => {
    const history = parseHistory(buildHistory('24h', [{}, { tempC: 0 }, gapBucket, {}]));
    expect(splitAtGaps(history, 'tempC').map(run => run.length)).toEqual([2, 1]);
  });
});

describe('buildLinePath', () => {
  it('gives each isolated point a subpath with a length', () => {
    expect(buildLinePath([[[0, 5]], [[9, 6]]], accessors)).toBe('M0.0 5.0h0.1M9.0 6.0h0.1');
  });
});

describe('buildBandPath', () => {
  it('follows the upper edge and returns along the lower one', () => {
    const run = [0, 1].map(x => [x, 5]);
    expect(buildBandPath([run], accessors)).toBe('M0.0 4.0L1.0 4.0L1.0 6.0L0.0 6.0Z');
  });
});
