import { getNewSlotValues, toSlot } from '../../src/utils/slotForm';
import { buildSite, START_TIME_MS } from '../support/builders';

const context = { date: '2027-01-12', site: buildSite(), slots: [], nowMs: START_TIME_MS };

function buildPeriod(startHour, endHour) {
  return { startMinute: startHour * 60, endMinute: endHour * 60 };
}

describe('toSlot', () => {
  it('ends on the next day when the end precedes the start', () => {
    expect(toSlot({ period: buildPeriod(23, 1) }, context)).toMatchObject({
      start: '2027-01-12T21:00:00.000Z',
      end: '2027-01-12T23:00:00.000Z',
    });
  });

  it('follows the wall clock across the spring DST change', () => {
    expect(toSlot({ period: buildPeriod(2, 5) }, { ...context, date: '2027-03-28' })).toMatchObject(
      {
        start: '2027-03-28T00:00:00.000Z',
        end: '2027-03-28T02:00:00.000Z',
      },
    );
  });
});

describe('getNewSlotValues', () => {
  it('starts at the next full hour', () => {
    expect(getNewSlotValues(context).period).toEqual(buildPeriod(14, 16));
  });

  it('starts after a user slot that is in the way', () => {
    const slot = { ...toSlot({ period: buildPeriod(15, 17) }, context), id: 'slot-1' };
    const slots = [{ ...slot, origin: 'user', status: 'planned' }];
    expect(getNewSlotValues({ ...context, slots }).period).toEqual(buildPeriod(17, 19));
  });
});
