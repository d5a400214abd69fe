import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { SECOND_MS } from '@komora/domain/time';
import { assertFields } from '../../support/assertFields.js';
import { buildDriverTarget, LOAD_KW, startSimulatedDevice } from '../../support/simulatedDevice.js';

function startVictron(testContext, options) {
  return startSimulatedDevice(testContext, { driver: 'victron-gx', ...options });
}

/** Returns what the driver reports for `field` as the simulator goes through `values`. */
async function readSequence(testContext, field, values) {
  const { driver, simulator } = await startVictron(testContext);
  const readings = [];
  for (const value of values) {
    simulator.setState({ [field]: value });
    readings.push((await driver.readTelemetry())[field]);
  }
  return readings;
}

describe('Victron telemetry', () => {
  it('accepts 0 °C after a gradual approach', async t => {
    assert.deepEqual(await readSequence(t, 'tempC', [0.4, 0, 0, -0.3]), [0.4, 0, 0, -0.3]);
  });

  it('treats a jump to exactly 0 °C as a missing reading', async t => {
    assert.deepEqual(await readSequence(t, 'tempC', [21, 0, 0, 21]), [21, null, null, 21]);
  });

  it('treats a jump to exactly 0 % as a missing reading', async t => {
    assert.deepEqual(await readSequence(t, 'socPct', [60, 0]), [60, null]);
  });

  it('reports no limits for a battery monitor without a BMS', async t => {
    const { driver, overrideRegisters } = await startVictron(t);
    overrideRegisters({ 305: 0, 307: 0, 308: 0 });
    assertFields(await driver.readTelemetry(), { chargeLimitKW: null, dischargeLimitKW: null });
  });

  it('reports an unknown grid state while the AC input type is not configured', async t => {
    const { driver, overrideRegisters } = await startVictron(t);
    overrideRegisters({ 826: 0 });
    assertFields(await driver.readTelemetry(), { gridOnline: null });
  });

  it('keeps the system readings when batteryUnitId is wrong', async t => {
    const { driver } = await startVictron(t, { driverOptions: { batteryUnitId: 1 } });
    assertFields(await driver.readTelemetry(), { socPct: 50, tempC: null });
  });

  for (const [level, severity] of [
    [1, 'warning'],
    [2, 'critical'],
  ]) {
    it(`reports alarm level ${level} as ${severity}`, async t => {
      const { driver, overrideRegisters } = await startVictron(t);
      overrideRegisters({ 325: level });
      const { alarms } = await driver.readTelemetry();
      assertFields(alarms[0], { code: 'BMS_UNDER_TEMPERATURE', severity });
    });
  }
});

describe('Victron control', () => {
  it('stops 60 s after the last setpoint', async t => {
    const device = await startVictron(t);
    await device.applyTarget(buildDriverTarget('charge', { endsAtMs: null }));
    device.clock.advance(60 * SECOND_MS);
    assert.equal(device.getPowerKW(), 0);
  });

  it('splits charge power and output load across three phases', async t => {
    const state = { phaseCount: 3, fixedLoadKW: 1.5 };
    const { applyTarget, simulator } = await startVictron(t, { state });
    await applyTarget(buildDriverTarget('charge'));
    assert.deepEqual([37, 40, 41].map(simulator.getRegister), [1500, 1500, 1500]);
  });

  it('subtracts AC-coupled solar power from a discharge without export', async t => {
    const device = await startVictron(t, { site: { exportAllowed: false } });
    device.overrideRegisters({ 811: 600 });
    await device.applyTarget(buildDriverTarget('discharge'));
    assert.equal(device.getPowerKW(), -0.4);
  });

  it('stores the surplus of AC-coupled solar power during idle instead of exporting it', async t => {
    const device = await startVictron(t);
    device.overrideRegisters({ 811: 2500 });
    await device.applyTarget(buildDriverTarget('idle'));
    assert.equal(device.getPowerKW(), 2.5 - LOAD_KW);
  });

  it("returns to the owner's ESS mode for self-consumption", async t => {
    const { applyTarget, simulator } = await startVictron(t);
    simulator.setRegister(2902, 2);
    await applyTarget(buildDriverTarget('charge'));
    await applyTarget(buildDriverTarget('selfConsumption'));
    assert.equal(simulator.getRegister(2902), 2);
  });

  it('runs self-consumption on a device that was left in external control', async t => {
    const device = await startVictron(t);
    device.simulator.setRegister(2902, 3);
    await device.applyTarget(buildDriverTarget('selfConsumption'));
    assert.equal(device.getPowerKW(), -LOAD_KW);
  });
});
