import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { buildTariffPrices } from '@komora/domain/tariffs';
import {
  KYIV_TIME_ZONE,
  MINUTE_MS,
  getDayRange,
  toIsoString,
  toWallClock,
} from '@komora/domain/time';

import {
  DAY_RANGE,
  buildFlatProfile,
  buildPrices,
  buildScenario,
  buildSlot,
  buildWindow,
  getHourMs,
} from '../../../domain/__tests__/support/scheduleFixtures.js';
import { optimisePlan } from '../../src/optimiser/optimisePlan.js';

// A load of 0.95 kW takes 10 SOC points an hour from the 10 kWh battery.
const loadProfileKW = buildFlatProfile(0.95);

/** Plans the hours of `pricesUahPerKWh` from five minutes before midnight. */
function planHours(pricesUahPerKWh, overrides = {}) {
  const defaults = { wearCostUahPerKWh: 0, nowMs: DAY_RANGE.startMs - 5 * MINUTE_MS };
  return optimisePlan(
    buildScenario({ ...defaults, prices: buildPrices(pricesUahPerKWh), ...overrides }),
  );
}

function describeSlots({ slots }) {
  const formatTime = instant => toWallClock(Date.parse(instant), KYIV_TIME_ZONE).format('HH:mm');
  return slots.map(({ action, start, end }) => `${action} ${formatTime(start)}-${formatTime(end)}`);
}

function listReasonCodes({ slots }) {
  return slots.map(slot => slot.planReason.code);
}

describe('optimisePlan: prices', () => {
  it('charges in the cheap hours and discharges in the expensive ones', async () => {
    const plan = await planHours([5, 1, 1, 5, 9, 9, 5]);
    assert.deepEqual(describeSlots(plan), ['charge 01:00-03:00', 'discharge 04:00-06:00']);
  });

  it('reports the saving of its slots', async () => {
    const { savingUah } = await planHours([1, 9]);
    assert.equal(savingUah.toFixed(2), (4.51 * 9 - 5 * 1).toFixed(2));
  });

  it('plans nothing when conversion losses exceed the price difference', async () => {
    assert.deepEqual((await planHours([4, 4.4])).slots, []);
  });

  it('plans nothing when wear exceeds the margin', async () => {
    assert.deepEqual((await planHours([4, 5], { wearCostUahPerKWh: 1 })).slots, []);
  });

  it('does not treat unpublished hours as free', async () => {
    const plan = await planHours([null, null, 3, 9]);
    assert.deepEqual(describeSlots(plan), ['charge 02:00-03:00', 'discharge 03:00-04:00']);
  });

  it('charges in an hour priced at exactly 0', async () => {
    assert.equal(describeSlots(await planHours([0, 9]))[0], 'charge 00:00-01:00');
  });

  for (const [date, hourCount] of [
    ['2026-03-29', 23],
    ['2026-10-25', 25],
  ]) {
    it(`discharges at the 16:00 peak of the ${hourCount}-hour day`, async () => {
      const { startMs } = getDayRange(date, KYIV_TIME_ZONE);
      const prices = buildPrices(Array(hourCount).fill(4).with(-8, 12), startMs);
      const plan = await planHours([], { prices, nowMs: startMs });
      assert.equal(describeSlots(plan).at(-1), 'discharge 16:00-17:00');
    });
  }

  it('keeps the charge that it began with when the last hours are the most expensive', async () => {
    assert.deepEqual((await planHours([4, 9, 12], { telemetry: { socPct: 90 } })).slots, []);
  });

  it('starts no slot in the next three minutes', async () => {
    const plan = await planHours([1, 9], { nowMs: getHourMs(14 / 60) });
    assert.equal(describeSlots(plan)[0], 'charge 00:30-01:00');
  });
});

describe('optimisePlan: limits', () => {
  it('halves the charge power at 5 °C', async () => {
    const { slots } = await planHours([1, 9], { telemetry: { tempC: 5 } });
    assert.equal(slots[0].powerKW, 2.5);
  });

  it('plans no charge below freezing', async () => {
    assert.deepEqual((await planHours([1, 9], { telemetry: { tempC: -2 } })).slots, []);
  });

  it("leaves room for the load and the gateway's margin under gridImportLimitKW", async () => {
    const overrides = { site: { gridImportLimitKW: 4 }, outages: { loadProfileKW } };
    assert.equal((await planHours([1, 9], overrides)).slots[0].powerKW, 2.59);
  });

  it('caps discharge by the expected load without export permission', async () => {
    const overrides = { site: { exportAllowed: false }, outages: { loadProfileKW } };
    assert.equal(
      (await planHours([1, 9], { ...overrides, telemetry: { socPct: 50 } })).slots[1].powerKW,
      0.95,
    );
  });

  it('caps discharge by the limit of the BMS', async () => {
    const { slots } = await planHours([1, 9], { telemetry: { socPct: 50, dischargeLimitKW: 2 } });
    assert.equal(slots[1].powerKW, 2);
  });

  describe('with a load that changes through the price peak and no export permission', () => {
    const planPeak = () =>
      planHours([1, 9, 10, 12], {
        site: { exportAllowed: false },
        outages: { loadProfileKW: [0, 0.9, 0.6, 0.3, ...Array(20).fill(0)] },
      });

    it('follows the load in one slot', async () => {
      assert.deepEqual(describeSlots(await planPeak()), [
        'charge 00:00-01:00',
        'discharge 01:00-04:00',
      ]);
    });

    it("counts each hour's load, not the slot's power, as saved", async () => {
      const expectedUah = 0.9 * 9 + 0.6 * 10 + 0.3 * 12 - 2 * 1;
      assert.equal((await planPeak()).savingUah.toFixed(2), expectedUah.toFixed(2));
    });
  });

  it('needs few slots for a load that differs in every hour', async () => {
    const { slots } = await planHours([], {
      prices: buildTariffPrices('twoZone', { night: 2.16, day: 4.32 }, DAY_RANGE),
      site: { exportAllowed: false },
      outages: { loadProfileKW: Array.from({ length: 24 }, (_, hour) => 0.3 + hour * 0.02) },
    });
    assert.ok(slots.length >= 2 && slots.length <= 5, `slot count is ${slots.length}`);
  });

  it('restores socMin at once when the battery is below it', async () => {
    const plan = await planHours([4, 4], { telemetry: { socPct: 12 } });
    assert.deepEqual(listReasonCodes(plan), ['BELOW_MINIMUM']);
  });
});

describe('optimisePlan: user slots', () => {
  it('plans around an idle slot', async () => {
    const plan = await planHours([2, 1, 9], { slots: [buildSlot('idle', 1, 2)] });
    assert.deepEqual(describeSlots(plan), ['charge 00:00-01:00', 'discharge 02:00-03:00']);
  });

  it('sells only what a user slot charges before it stops at socMax', async () => {
    const userSlot = buildSlot('charge', 0, 3, { powerKW: 5 });
    const { slots } = await planHours([1, 1, 1, 9, 9], { slots: [userSlot] });
    assert.deepEqual(
      slots.map(({ action, powerKW }) => [action, powerKW]),
      [['discharge', 3.32]],
    );
  });
});

describe('optimisePlan: outages', () => {
  const outages = { windows: [buildWindow(4, 6)], loadProfileKW };

  it('buys the reserve in the cheapest hour before the outage, not during it', async () => {
    const plan = await planHours([4.2, 4, 4.2, 4.2, 1, 1], { outages });
    assert.deepEqual(describeSlots(plan), ['charge 01:00-02:00']);
  });

  it('has the reserve ready before the gateway would charge for it', async () => {
    const plan = await planHours([4.2, 4.1, 4.2, 4, 4, 4], {
      outages,
      site: { chargeBeforeOutages: true },
    });
    assert.deepEqual(describeSlots(plan), ['charge 01:00-02:00']);
  });

  it('names the outage as the reason for that charge', async () => {
    const { slots } = await planHours([4, 4, 4, 4, 4, 4], { outages });
    assert.deepEqual(slots[0].planReason, {
      code: 'OUTAGE_RESERVE',
      params: { outageStart: outages.windows[0].start, priceUahPerKWh: 4 },
    });
  });

  it('keeps the reserve through a price peak before the outage', async () => {
    const { socCurve } = await planHours([1, 1, 15, 15, 4, 4], { outages });
    const { socPct } = socCurve.find(({ ts }) => ts === outages.windows[0].start);
    assert.equal(Math.round(socPct), 45);
  });

  it('ends a discharge above the SOC at which the gateway holds the reserve', async () => {
    const site = { chargeBeforeOutages: true };
    const { socCurve } = await planHours([1, 1, 15, 15, 4, 4], { outages, site });
    const { socPct } = socCurve.find(({ ts }) => ts === outages.windows[0].start);
    assert.equal(Math.round(socPct), 48);
  });

  it('waits for the recharge that a user discharge after the outage prolongs', async () => {
    const { slots } = await planHours([4, 4, 4, 4, 4, 4, 4, 15, 15, 1], {
      outages,
      telemetry: { socPct: 90 },
      slots: [buildSlot('discharge', 6, 7, { powerKW: 3.5 })],
    });
    assert.equal(slots[0].start, toIsoString(getHourMs(8.25)));
  });

  it('waits for the recharge that the gateway reports as due', async () => {
    const telemetry = { socPct: 45, rechargeSocPct: 90 };
    const { slots } = await planHours([15, 15, 15, 1], { telemetry });
    assert.equal(slots[0].start, toIsoString(getHourMs(1)));
  });

  it('does not sell the reserve afterwards at the price that it cost', async () => {
    const plan = await planHours(Array(12).fill(4.32), { outages });
    assert.deepEqual(listReasonCodes(plan), ['OUTAGE_RESERVE']);
  });

  it('gets as close as possible to an unreachable reserve and reports it', async () => {
    const plan = await planHours(Array(6).fill(4), { outages, site: { maxPowerKW: 0.25 } });
    assert.deepEqual(plan.reserveShortfalls, [
      { ...outages.windows[0], targetSocPct: 45, socPct: 30 },
    ]);
  });

  it('fills the battery and sells nothing during emergency outages', async () => {
    const emergencyUntil = toIsoString(DAY_RANGE.endMs);
    const plan = await planHours([9, 9, 1, 15], { outages: { emergencyUntil } });
    assert.deepEqual([...new Set(listReasonCodes(plan))], ['EMERGENCY_RESERVE']);
  });

  it('suspends trading when the grid is off outside the schedule', async () => {
    assert.deepEqual((await planHours([1, 1, 9], { telemetry: { gridOnline: false } })).slots, []);
  });
});
