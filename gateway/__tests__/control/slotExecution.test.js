import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { INITIAL_TEMPERATURE_STATE } from '@komora/domain/temperatureMonitor';
import { updateSlotExecution } from '../../src/control/slotExecution.js';
import { selectTarget } from '../../src/control/targetSelection.js';
import {
  buildManualAction,
  buildSlot,
  buildSnapshot,
  buildWindow,
} from '../support/controlBuilders.js';

// Both last from minute 0 to minute 60 and request 2 kW.
const CHARGE_SLOT = buildSlot();
const DISCHARGE_SLOT = buildSlot({ action: 'discharge' });

/** Runs a cycle at each minute of `fieldsByMinute`; returns `[status, energyKWh, reason]` rows. */
function listResults(fieldsByMinute, slots = [CHARGE_SLOT]) {
  let execution = { slotRun: null, finishedSlotIds: [] };
  return Object.entries(fieldsByMinute).flatMap(([minute, fields]) => {
    const defaults = { mode: 'arbitrage', slots, measuredPowerKW: 2, controlFailure: null };
    const snapshot = buildSnapshot({ ...defaults, minute: Number(minute), ...fields });
    execution = updateSlotExecution(execution, {
      ...snapshot,
      selection: selectTarget(snapshot),
      temperature: INITIAL_TEMPERATURE_STATE,
    });
    return execution.results.map(({ status, energyKWh, reason }) => [status, energyKWh, reason]);
  });
}

/** Repeats each entry of `changes` every minute until the next entry, up to minute 61. */
function fillMinutes(changes) {
  const fieldsByMinute = {};
  for (let minute = 0; minute <= 61; minute += 1) {
    fieldsByMinute[minute] = changes[minute] ?? fieldsByMinute[minute - 1];
  }
  return fieldsByMinute;
}

describe('the final result of a charge slot', () => {
  const outage = { telemetry: { gridOnline: false }, measuredPowerKW: -1 };
  const manualIdle = { manualAction: buildManualAction('idle') };
  const cases = [
    ['has the measured energy', { 0: { measuredPowerKW: 1.5 } }, ['done', 1.5, null]],
    [
      'after reaching socMax',
      { 0: {}, 30: { telemetry: { socPct: 90 } } },
      ['done', 1, 'SOC_AT_MAXIMUM'],
    ],
    ['after a short outage', { 0: {}, 30: outage, 36: {} }, ['done', 1.8, null]],
    ['after a long outage', { 0: {}, 30: outage }, ['failed', 1, 'GRID_OFFLINE']],
    ['without any power flow', { 0: { measuredPowerKW: 0 } }, ['failed', 0, 'NO_ENERGY_FLOW']],
    [
      'with a frozen battery',
      { 0: { telemetry: { tempC: -3 } } },
      ['failed', null, 'TEMPERATURE_TOO_LOW'],
    ],
    [
      'without a device',
      { 0: { controlFailure: 'DEVICE_UNREACHABLE' } },
      ['failed', null, 'DEVICE_UNREACHABLE'],
    ],
    ['inside an outage', { 0: outage }, ['skipped', null, 'GRID_OFFLINE']],
    [
      'with a full battery',
      { 0: { telemetry: { socPct: 95 } } },
      ['skipped', null, 'SOC_AT_MAXIMUM'],
    ],
    ['in another mode', { 0: { mode: 'backupReserve' } }, ['skipped', null, 'MODE_NOT_ARBITRAGE']],
    ['after a manual command', { 0: {}, 15: manualIdle }, ['skipped', 0.5, 'MANUAL_OVERRIDE']],
    ['after its removal', { 0: {}, 15: { slots: [] } }, ['skipped', 0.5, 'SLOT_REMOVED']],
    [
      'after it was shortened',
      { 0: {}, 15: { slots: [{ ...CHARGE_SLOT, ...buildWindow(0, 30) }] } },
      ['done', 1, null],
    ],
  ];

  for (const [title, changes, expectedResult] of cases) {
    it(`${title}: ${expectedResult[0]}`, () => {
      assert.deepEqual(listResults(fillMinutes(changes)).at(-1), expectedResult);
    });
  }
});

describe('updateSlotExecution', () => {
  it('reports running and the final status once each', () => {
    const results = listResults(fillMinutes({ 0: {} }));
    assert.deepEqual(
      results.map(([status]) => status),
      ['running', 'done'],
    );
  });

  it('ends one slot and starts the adjacent one in the same cycle', () => {
    const slots = [CHARGE_SLOT, buildSlot({ startMinute: 60, endMinute: 120 })];
    const results = listResults(fillMinutes({ 0: {} }), slots);
    assert.deepEqual(
      results.map(([status]) => status),
      ['running', 'done', 'running'],
    );
  });

  it('skips a slot that passed while the gateway was off', () => {
    assert.deepEqual(listResults({ 90: {} }), [['skipped', null, 'GATEWAY_OFFLINE']]);
  });

  it('skips an optimiser slot that charging before an outage displaced', () => {
    const slots = [{ ...DISCHARGE_SLOT, origin: 'optimiser' }];
    const fields = { outages: { windows: [buildWindow(70, 200)] } };
    assert.deepEqual(listResults(fillMinutes({ 0: fields }), slots), [
      ['skipped', null, 'OUTAGE_RESERVE'],
    ]);
  });

  it('fails a slot that the gateway left, counting five minutes of its last reading', () => {
    const results = listResults({ 0: { measuredPowerKW: 1.2 }, 60: {} });
    assert.deepEqual(results.at(-1), ['failed', 0.1, 'GATEWAY_OFFLINE']);
  });

  // https://github.com/mkaiser/Sungrow-SHx-Inverter-Modbus-Home-Assistant/issues/630
  it('does not count solar charging as the energy of a discharge slot', () => {
    const cycles = fillMinutes({ 0: { measuredPowerKW: -1.2 }, 5: { measuredPowerKW: 3 } });
    assert.deepEqual(listResults(cycles, [DISCHARGE_SLOT]).at(-1), ['done', 0.1, null]);
  });
});
