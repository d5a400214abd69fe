import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { createBatteryState, stepBattery } from '@komora/dev/simulator/batteryModel.js';
import { getImportHeadroomKW } from '@komora/domain/batteryEstimates';
import { ONE_WAY_EFFICIENCY } from '@komora/domain/energy';
import { getRechargeTargetPct, listOutageReserves } from '@komora/domain/outageReserve';
import { findPriceAt, toUahPerKWh } from '@komora/domain/prices';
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

// The gateway recharges to a whole SOC point, so a shortfall within one point is not reported.
const RESERVE_TOLERANCE_PCT = 1.001;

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
      maxPowerKW: fc.integer({ min: 1, max: 20 }),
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
    const readingPct = startSocPct + TOLERANCE;
    if (!gridOnline) {
      rechargeSocPct = getRechargeTargetPct(Math.max(readingPct, rechargeSocPct), telemetry);
    } else if (readingPct >= rechargeSocPct) {
      rechargeSocPct = 0;
    }
    const userSlot = findCovering(slots, startMs);
    const slot = findCovering(plan.slots, startMs);
    const loadPowerKW = outages.loadProfileKW[Math.floor((startMs - DAY_RANGE.startMs) / HOUR_MS)];
    const chargeLimitKW = Math.min(
      site.maxPowerKW * getChargeDeratingFactor(telemetry, site.temperatureThresholds),
      getImportHeadroomKW(site, loadPowerKW),
    );
    const userLimitKW = userSlot?.action === 'charge' ? chargeLimitKW : site.maxPowerKW;
    const target = [
      userSlot && { ...userSlot, powerKW: Math.min(userSlot.powerKW, userLimitKW), socMin, socMax },
      rechargeSocPct > 0 && { action: 'charge', powerKW: chargeLimitKW, socMax: rechargeSocPct },
      slot && { ...slot, socMin: 0, socMax: 100 },
      { action: 'idle' },
    ].find(Boolean);
    // In an outage the simulator would shed a load above its rating; the forecast counts all of it.
    const maxPowerKW = Math.max(site.maxPowerKW, gridOnline ? 0 : loadPowerKW);
    battery = stepBattery(
      { ...battery, gridOnline, maxPowerKW },
      { target: { ...site, ...target }, loadPowerKW, elapsedMs: QUARTER_HOUR_MS },
    );
    steps.push({ ...battery, startMs, startSocPct, slot, chargeLimitKW });
  }
  return steps;
}

function calculateStepCostUah({ startMs, startSocPct, socPct }, { site, prices }) {
  const storedKWh = ((socPct - startSocPct) / 100) * site.capacityKWh;
  const gridKWh = storedKWh > 0 ? storedKWh / ONE_WAY_EFFICIENCY : storedKWh * ONE_WAY_EFFICIENCY;
  return gridKWh * toUahPerKWh(findPriceAt(prices, startMs));
}

function replayScenarios(arbitrary, numRuns) {
  return Promise.all(
    fc.sample(arbitrary, { seed: 7, numRuns }).map(async scenario => {
      const plan = await optimisePlan(scenario);
      return { scenario, plan, steps: replayPlan(plan, scenario) };
    }),
  );
}

// Solving dominates the run time, so the properties share one sample.
const sharedReplays = await replayScenarios(scenarios, 150);

function checkPlans(assertPlan, replays = sharedReplays) {
  for (const { scenario, plan, steps } of replays) {
    try {
      assertPlan({ ...scenario, plan, steps });
    } catch (cause) {
      throw new Error(`Property failed for ${JSON.stringify(scenario)}`, { cause });
    }
  }
}

describe('generated plans replayed on the simulator', () => {
  it('stay inside the SOC limits', () =>
    checkPlans(({ steps, telemetry: { socMin, socMax } }) => {
      for (const { slot, socPct } of steps.filter(step => step.slot)) {
        const marginPct = slot.action === 'charge' ? socMax - socPct : socPct - socMin;
        assert.ok(marginPct > -TOLERANCE, `${slot.action} at ${slot.start} reached ${socPct} %`);
      }
    }));

  it('stay inside the power and import limits', () =>
    checkPlans(({ steps, site }) => {
      for (const { slot, chargeLimitKW } of steps.filter(step => step.slot)) {
        const limitKW = slot.action === 'charge' ? chargeLimitKW : site.maxPowerKW;
        assert.ok(slot.powerKW <= limitKW + TOLERANCE, `${slot.powerKW} kW exceeds ${limitKW} kW`);
      }
    }));

  it('request no more than the peak load of a discharge without export permission', () =>
    checkPlans(
      ({ plan, steps }) => {
        for (const slot of plan.slots.filter(({ action }) => action === 'discharge')) {
          const loadsKW = steps.filter(step => step.slot === slot).map(step => step.loadPowerKW);
          assert.ok(slot.powerKW <= Math.max(...loadsKW), `${slot.powerKW} kW exceeds ${loadsKW}`);
        }
      },
      sharedReplays.filter(({ scenario }) => !scenario.site.exportAllowed),
    ));

  it('earn the saving that they state', () =>
    checkPlans(({ plan, steps, site, prices }) => {
      const savingUah = steps
        .filter(step => step.slot)
        .reduce((totalUah, step) => totalUah - calculateStepCostUah(step, { site, prices }), 0);
      assert.ok(
        Math.abs(savingUah - plan.savingUah) < 0.1,
        `${savingUah} of ${plan.savingUah} UAH`,
      );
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

  it('lose no money when no reserve or user slot requires energy', async () => {
    const tradingScenarios = scenarios
      .filter(({ telemetry }) => telemetry.socPct >= telemetry.socMin)
      .map(scenario => ({ ...scenario, slots: [], outages: { ...scenario.outages, windows: [] } }));
    checkPlans(
      ({ plan }) => assert.ok(plan.savingUah >= 0, `savingUah is ${plan.savingUah}`),
      await replayScenarios(tradingScenarios, 50),
    );
  });
});
