import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { createBatteryState, stepBattery } from '@komora/dev/simulator/batteryModel.js';
import { listOutageReserves } from '@komora/domain/outageReserve';
import { QUARTER_HOUR_MS, validateSlot } from '@komora/domain/slots';
import { getChargeDeratingFactor } from '@komora/domain/temperature';
import { HOUR_MS, MINUTE_MS } from '@komora/domain/time';
import fc from 'fast-check';

import {
  DAY_RANGE,
  buildPrices,
  buildScenario,
  buildSlot,
  buildWindow,
} from '../../../domain/__tests__/support/scheduleFixtures.js';
import { optimisePlan } from '../../src/optimiser/optimisePlan.js';

const TOLERANCE = 1e-6;

// A shortfall that rounds to one point is not reported, and an earlier outage can cost one more.
const RESERVE_TOLERANCE_PCT = 2.5;

const buildDecimals = (min, max) =>
  fc.integer({ min: min * 100, max: max * 100 }).map(value => value / 100);
const buildHourlyValues = arbitrary => fc.array(arbitrary, { minLength: 24, maxLength: 24 });

/** Generates up to two `[startHour, endHour]` on quarter hours, one in each half of the day. */
const hourRanges = fc
  .array(fc.tuple(fc.integer({ min: 1, max: 31 }), fc.integer({ min: 1, max: 16 })), {
    maxLength: 2,
  })
  .map(ranges =>
    ranges.map(([start, length], half) => [start, start + length].map(q => half * 12 + q / 4)),
  );

const scenarios = fc
  .record({
    prices: buildHourlyValues(buildDecimals(0, 15)).map(buildPrices),
    wearCostUahPerKWh: buildDecimals(0, 2),
    nowMs: fc.constant(DAY_RANGE.startMs - 5 * MINUTE_MS),
    site: fc.record({
      capacityKWh: fc.integer({ min: 5, max: 60 }),
      // Not below the highest load, which would overload the inverter in an outage.
      maxPowerKW: fc.integer({ min: 3, max: 20 }),
      exportAllowed: fc.boolean(),
      gridImportLimitKW: fc.option(fc.integer({ min: 4, max: 20 }), { freq: 2 }),
    }),
    telemetry: fc.record({
      socPct: fc.integer({ min: 5, max: 100 }),
      socMin: fc.integer({ min: 5, max: 45 }),
      socMax: fc.integer({ min: 55, max: 100 }),
      cutoffSocPct: fc.constant(0),
      tempC: fc.constantFrom(22, 22, 22, 43, 47),
    }),
    outages: fc.record({
      windows: hourRanges.map(ranges => ranges.map(range => buildWindow(...range))),
      loadProfileKW: buildHourlyValues(buildDecimals(0, 3)),
    }),
    slots: fc
      .tuple(hourRanges, fc.constantFrom('charge', 'discharge', 'idle'))
      .map(([ranges, action]) => ranges.map(range => buildSlot(action, ...range))),
  })
  .map(buildScenario);

function findCovering(items, instantMs) {
  return items.find(
    ({ start, end }) => Date.parse(start) <= instantMs && instantMs < Date.parse(end),
  );
}

/**
 * Replays the day on the simulator. Optimiser slots run with no SOC limit, so nothing but the plan
 * itself keeps them inside it.
 */
function replayPlan(plan, { site, telemetry, outages, slots }) {
  const { socMin, socMax } = telemetry;
  let battery = createBatteryState({ ...site, socPct: telemetry.socPct, cutoffSocPct: 0 });
  let rechargeSocPct = 0;
  const steps = [];
  for (let startMs = DAY_RANGE.startMs; startMs < DAY_RANGE.endMs; startMs += QUARTER_HOUR_MS) {
    const startSocPct = battery.socPct;
    const gridOnline = !findCovering(outages.windows, startMs);
    if (!gridOnline) {
      rechargeSocPct = Math.min(socMax, Math.max(socMin, Math.round(startSocPct), rechargeSocPct));
    } else if (Math.round(startSocPct) >= rechargeSocPct) {
      rechargeSocPct = 0;
    }
    const userSlot = findCovering(slots, startMs);
    const slot = findCovering(plan.slots, startMs);
    const loadPowerKW = outages.loadProfileKW[Math.floor((startMs - DAY_RANGE.startMs) / HOUR_MS)];
    const chargeLimitKW = Math.min(
      site.maxPowerKW * getChargeDeratingFactor(telemetry, site.temperatureThresholds),
      (site.gridImportLimitKW ?? Infinity) - loadPowerKW,
    );
    const target = [
      userSlot && { ...userSlot, socMin, socMax },
      rechargeSocPct > 0 && { action: 'charge', powerKW: chargeLimitKW, socMax: rechargeSocPct },
      slot && { ...slot, socMin: 0, socMax: 100 },
      { action: 'idle' },
    ].find(Boolean);
    battery = stepBattery(
      { ...battery, gridOnline },
      { target: { ...site, ...target }, loadPowerKW, elapsedMs: QUARTER_HOUR_MS },
    );
    steps.push({ ...battery, startMs, startSocPct, slot, chargeLimitKW });
  }
  return steps;
}

function checkPlans(assertPlan, arbitrary = scenarios) {
  const property = fc.asyncProperty(arbitrary, async scenario => {
    const plan = await optimisePlan(scenario);
    assertPlan({ ...scenario, plan, steps: replayPlan(plan, scenario) });
  });
  return fc.assert(property, { seed: 7, numRuns: 50 });
}

describe('generated plans replayed on the simulator', () => {
  it('stay inside the SOC limits', () =>
    checkPlans(({ steps, outages, telemetry: { socMin, socMax } }) => {
      for (const { slot, socPct } of steps.filter(step => step.slot)) {
        const marginPct = slot.action === 'charge' ? socMax - socPct : socPct - socMin;
        // The gateway recharges to a whole SOC point, so each outage can shift the SOC by one.
        const outageCount = outages.windows.filter(({ start }) => start < slot.start).length;
        assert.ok(
          marginPct > -outageCount - TOLERANCE,
          `${slot.action} at ${slot.start} reached ${socPct} %`,
        );
      }
    }));

  it('stay inside the charge, import and export limits', () =>
    checkPlans(({ steps, site }) => {
      for (const { slot, loadPowerKW, chargeLimitKW } of steps.filter(step => step.slot)) {
        const dischargeLimitKW = site.exportAllowed ? site.maxPowerKW : loadPowerKW;
        const limitKW = slot.action === 'charge' ? chargeLimitKW : dischargeLimitKW;
        assert.ok(slot.powerKW <= limitKW + TOLERANCE, `${slot.powerKW} kW exceeds ${limitKW} kW`);
      }
    }));

  it('have no slot during an outage', () =>
    checkPlans(({ steps }) => {
      assert.ok(steps.every(step => step.gridOnline || !step.slot));
    }));

  it('obey the rules for user slots and overlap nothing', () =>
    checkPlans(({ plan, site, slots: userSlots, nowMs }) => {
      const slots = plan.slots.map((slot, id) => ({
        ...slot,
        id,
        origin: 'user',
        status: 'planned',
      }));
      for (const slot of slots) {
        assert.equal(validateSlot(slot, { site, slots: [...slots, ...userSlots], nowMs }), null);
      }
    }));

  it('hold each outage reserve or report its shortfall', () =>
    checkPlans(({ plan, steps, outages, site, telemetry, nowMs }) => {
      const reserves = listOutageReserves(outages, { site, telemetry, nowMs });
      for (const { startMs, targetSocPct } of reserves) {
        const { startSocPct } = steps.find(step => step.startMs === startMs);
        const isReported = Boolean(findCovering(plan.reserveShortfalls, startMs));
        assert.ok(isReported || startSocPct >= targetSocPct - RESERVE_TOLERANCE_PCT);
      }
    }));

  it('lose no money when no reserve or user slot requires energy', () =>
    checkPlans(
      ({ plan }) => assert.ok(plan.savingUah >= 0, `savingUah is ${plan.savingUah}`),
      scenarios
        .filter(({ telemetry }) => telemetry.socPct >= telemetry.socMin)
        .map(scenario => ({
          ...scenario,
          slots: [],
          outages: { ...scenario.outages, windows: [] },
        })),
    ));
});
