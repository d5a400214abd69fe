import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import { ACTIONS, MODES } from '@komora/domain/commands';
import fc from 'fast-check';
import { selectTarget } from '../../src/control/targetSelection.js';
import {
  buildManualAction,
  buildSlot,
  buildSnapshot,
  buildWindow,
} from '../support/controlBuilders.js';

const SEED = 20260115;

const createDecimalArbitrary = (min, max) =>
  fc.integer({ min: min * 10, max: max * 10 }).map(tenths => tenths / 10);
const createNullableArbitrary = arbitrary => fc.option(arbitrary, { freq: 12 });

const telemetryArbitrary = fc.record({
  socPct: createNullableArbitrary(fc.integer({ min: 0, max: 100 })),
  socMin: fc.integer({ min: 5, max: 40 }),
  socMax: fc.integer({ min: 50, max: 100 }),
  tempC: createNullableArbitrary(createDecimalArbitrary(-25, 60)),
  gridOnline: fc.constantFrom(true, true, true, true, true, false, null),
  generatorActive: fc.nat(15).map(value => value === 15),
  loadPowerKW: createNullableArbitrary(createDecimalArbitrary(0, 8)),
  chargeLimitKW: createNullableArbitrary(createDecimalArbitrary(0, 8)),
  dischargeLimitKW: createNullableArbitrary(createDecimalArbitrary(0, 8)),
});

const requestFields = {
  action: fc.constantFrom(...ACTIONS),
  powerKW: createDecimalArbitrary(0.1, 8),
};

const siteArbitrary = fc.record({
  mode: fc.constantFrom(...MODES),
  site: fc.record({ gridImportLimitKW: fc.option(createDecimalArbitrary(2, 10)) }),
  manualAction: fc.option(
    fc.record(requestFields).map(fields => buildManualAction(fields.action, fields)),
    { freq: 2 },
  ),
  slots: fc.array(
    fc.record({ ...requestFields, origin: fc.constantFrom('user', 'optimiser') }).map(buildSlot),
    { maxLength: 2 },
  ),
  outages: fc.record({ windows: fc.subarray([buildWindow(60, 180), buildWindow(300, 500)]) }),
  grid: fc.record({ socBeforeOutagePct: fc.option(fc.integer({ min: 0, max: 100 }), { freq: 2 }) }),
});

/** Selects a target for each reading in turn, so that hysteresis carries over. */
function listCycles(fields, readings, intervalMin) {
  let selection = null;
  return readings.map((telemetry, index) => {
    const snapshot = buildSnapshot({ ...fields, telemetry, minute: index * intervalMin });
    selection = selectTarget(snapshot, selection);
    return { ...snapshot, target: selection.target };
  });
}

/** Asserts `isSafe` for each generated cycle that `isRelevant` accepts, and that some were. */
function assertInvariant(isRelevant, isSafe) {
  let relevantCount = 0;
  const readingsArbitrary = fc.array(telemetryArbitrary, { minLength: 1, maxLength: 8 });
  fc.assert(
    fc.property(siteArbitrary, readingsArbitrary, (fields, readings) => {
      const cycles = listCycles(fields, readings, 3).filter(isRelevant);
      relevantCount += cycles.length;
      return cycles.every(isSafe);
    }),
    { seed: SEED, numRuns: 1000 },
  );
  assert.ok(relevantCount > 50, `Only ${relevantCount} relevant cycles were generated`);
}

const isCharging = ({ target }) => target.action === 'charge';
const isDischarging = ({ target }) => target.action === 'discharge';

describe('for any request and sequence of readings, selectTarget', () => {
  it('leaves the inverter to itself without grid supply', () => {
    assertInvariant(
      ({ telemetry }) => telemetry.gridOnline !== true || telemetry.generatorActive,
      ({ target }) => target.action === 'selfConsumption',
    );
  });

  it('charges only from a known SOC up to at most socMax', () => {
    assertInvariant(
      isCharging,
      ({ target, telemetry: { socPct, socMax } }) =>
        socPct !== null && socPct < target.socMax && target.socMax <= socMax,
    );
  });

  it('discharges only above socMin', () => {
    assertInvariant(
      isDischarging,
      ({ target, telemetry: { socPct, socMin } }) => socPct > socMin && target.socMin === socMin,
    );
  });

  it('charges only between 0 and 45 °C', () => {
    assertInvariant(isCharging, ({ telemetry }) => telemetry.tempC > 0 && telemetry.tempC < 45);
  });

  it('discharges only between -20 and 55 °C', () => {
    assertInvariant(
      isDischarging,
      ({ telemetry }) => telemetry.tempC > -20 && telemetry.tempC < 55,
    );
  });

  it('keeps charge power plus load within gridImportLimitKW', () => {
    assertInvariant(
      cycle => isCharging(cycle) && cycle.site.gridImportLimitKW !== null,
      ({ target, site, telemetry: { loadPowerKW } }) =>
        loadPowerKW !== null && target.powerKW + loadPowerKW <= site.gridImportLimitKW,
    );
  });

  it('keeps power above 0 and within maxPowerKW and the BMS limit', () => {
    assertInvariant(
      cycle => isCharging(cycle) || isDischarging(cycle),
      ({ target: { action, powerKW }, site, telemetry }) =>
        powerKW > 0 &&
        powerKW <= Math.min(site.maxPowerKW, telemetry[`${action}LimitKW`] ?? Infinity),
    );
  });

  it('gives each charge and discharge an end in the future', () => {
    assertInvariant(
      cycle => isCharging(cycle) || isDischarging(cycle),
      ({ target, nowMs }) => target.endsAtMs > nowMs,
    );
  });
});

describe('an hour of noise changes the target at most once', () => {
  const charge = { manualAction: buildManualAction('charge') };
  const emergency = { emergencyUntil: buildWindow(0, 600).end };
  const cases = [
    ['socMax', { mode: 'backupReserve' }, { socPct: [89, 90, 91] }],
    ['socMax in an emergency', { mode: 'backupReserve', outages: emergency }, { socPct: [89, 90] }],
    ['socMin', { manualAction: buildManualAction('discharge') }, { socPct: [19, 20, 21] }],
    [
      'a power step of the import limit',
      { ...charge, site: { gridImportLimitKW: 5 } },
      { loadPowerKW: [2.5, 2.6, 2.7, 2.8] },
    ],
    ['the BMS limit', charge, { chargeLimitKW: [1.96, 2, 2.04] }],
    ['a power step of cold derating', charge, { tempC: [3.9, 4, 4.1] }],
  ];
  for (const [boundaryName, fields, noise] of cases) {
    it(`around ${boundaryName}`, () => {
      const [[field, values]] = Object.entries(noise);
      const readingArbitrary = fc.record({ [field]: fc.constantFrom(...values) });
      fc.assert(
        fc.property(fc.array(readingArbitrary, { minLength: 120, maxLength: 120 }), readings => {
          const targets = listCycles(fields, readings, 0.5).map(cycle => cycle.target);
          const changes = targets
            .slice(1)
            .filter((target, index) => !isDeepStrictEqual(target, targets[index]));
          return changes.length <= 1;
        }),
        { seed: SEED, numRuns: 30 },
      );
    });
  }
});
