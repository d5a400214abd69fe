import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '@komora/domain/time';
import { buildDriverTarget, LOAD_KW, startSimulatedDevice } from '../../support/simulatedDevice.js';

const CHARGE = buildDriverTarget('charge');

/** Returns the battery power after each further delay, with no gateway running. */
function samplePowersKW(device, delaysMin) {
  return delaysMin.map(delayMin => {
    device.clock.advance(delayMin * MINUTE_MS);
    return device.getPowerKW();
  });
}

/** Replays the writes of `targets` one register at a time; returns the power after each. */
async function listIntermediatePowersKW(testContext, targets, options) {
  const source = await startSimulatedDevice(testContext, options);
  for (const target of targets) {
    await source.applyTarget(target);
  }
  await source.restoreSettings();
  const replica = await startSimulatedDevice(testContext, options);
  return source.simulator.writeLog.map(({ address, value }) => {
    replica.simulator.setRegister(address, value);
    return replica.getPowerKW();
  });
}

describe('the end time inside a Deye inverter', () => {
  it('falls on the next 5-minute boundary after endsAtMs', async t => {
    const device = await startSimulatedDevice(t);
    await device.applyTarget(CHARGE);
    assert.deepEqual(samplePowersKW(device, [32, 1]), [3, 0]);
  });

  it('is kept across midnight', async t => {
    const startMs = Date.parse('2026-01-15T23:30:00+02:00');
    const device = await startSimulatedDevice(t, { startMs, state: { capacityKWh: 100 } });
    await device.applyTarget({ ...CHARGE, endsAtMs: startMs + HOUR_MS });
    assert.deepEqual(samplePowersKW(device, [27, 5, 27, 1]), [3, 3, 3, 0]);
  });

  it('is kept when the device clock is wrong', async t => {
    const device = await startSimulatedDevice(t, { state: { deviceClockOffsetMs: -7 * HOUR_MS } });
    await device.applyTarget(CHARGE);
    assert.deepEqual(samplePowersKW(device, [29, 6]), [3, 0]);
  });

  it('follows a change of the device clock during the action', async t => {
    const device = await startSimulatedDevice(t);
    await device.applyTarget(CHARGE);
    device.simulator.setState({ deviceClockOffsetMs: HOUR_MS });
    await device.applyTarget(CHARGE);
    assert.deepEqual(samplePowersKW(device, [29, 6]), [3, 0]);
  });

  it('returns from idle to self-consumption', async t => {
    const device = await startSimulatedDevice(t);
    await device.applyTarget(buildDriverTarget('idle'));
    assert.deepEqual(samplePowersKW(device, [29, 6]), [0, -LOAD_KW]);
  });
});

describe('an export that a dead gateway left in a Deye inverter', () => {
  async function startExport(t, startTime) {
    const startMs = Date.parse(startTime);
    const device = await startSimulatedDevice(t, { startMs, state: { socPct: 80 } });
    await device.applyTarget(buildDriverTarget('discharge', { endsAtMs: startMs + HOUR_MS }));
    return device;
  }

  for (const [days, startTime, expectedMask] of [
    ['Thursday', '2026-01-15T19:00:00+02:00', 0b0001_0001],
    ['Sunday and Monday', '2026-01-18T23:30:00+02:00', 0b1000_0011],
  ]) {
    it(`is enabled on ${days} only when it starts at ${startTime}`, async t => {
      const { simulator } = await startExport(t, startTime);
      assert.equal(simulator.getRegister(146), expectedMask);
    });
  }

  it('leaves a full battery at the same time on the next day', async t => {
    const { clock, simulator } = await startExport(t, '2026-01-15T19:00:00+02:00');
    clock.advance(25 * HOUR_MS);
    assert.equal(simulator.getState().socPct, 100);
  });
});

describe('the SOC limits inside a Deye inverter', () => {
  for (const [action, socPct, expectedSocPct] of [
    ['charge', 88, 90],
    ['discharge', 22, 20],
  ]) {
    it(`stop a ${action} at ${expectedSocPct} % without the gateway`, async t => {
      const device = await startSimulatedDevice(t, { state: { socPct } });
      await device.applyTarget(buildDriverTarget(action));
      device.clock.advance(20 * MINUTE_MS);
      assert.equal(device.simulator.getState().socPct, expectedSocPct);
    });
  }

  it('permit no charge above socMax between any two writes', async t => {
    const targets = [CHARGE, buildDriverTarget('idle'), { ...CHARGE, endsAtMs: null }, CHARGE];
    const powersKW = await listIntermediatePowersKW(t, targets, { state: { socPct: 90 } });
    assert.equal(Math.max(...powersKW), 0);
  });

  it('permit no export above powerKW between any two writes', async t => {
    const targets = ['selfConsumption', 'discharge', 'selfConsumption', 'discharge'];
    const powersKW = await listIntermediatePowersKW(
      t,
      targets.map(action => buildDriverTarget(action)),
    );
    assert.equal(Math.min(...powersKW), -3);
  });
});

describe("the owner's Deye settings", () => {
  it('keep the generator flag of a slot', async t => {
    const { applyTarget, simulator } = await startSimulatedDevice(t);
    simulator.setRegister(172, 0b10);
    await applyTarget({ ...CHARGE, endsAtMs: null });
    assert.equal(simulator.getRegister(172), 0b11);
  });

  it('keep the generator SOC in the high byte of a single-phase slot', async t => {
    const device = await startSimulatedDevice(t, { driver: 'deye-single-phase' });
    device.simulator.setRegister(268, (35 << 8) | 30);
    await device.applyTarget(buildDriverTarget('selfConsumption'));
    assert.equal(device.simulator.getRegister(268), (35 << 8) | 20);
  });

  it('do not export the battery in self-consumption when the work mode was export first', async t => {
    const device = await startSimulatedDevice(t);
    device.simulator.setRegister(142, 0);
    await device.applyTarget(buildDriverTarget('selfConsumption'));
    assert.equal(device.getPowerKW(), -LOAD_KW);
  });

  it('do not prevent a charge when grid charging and the table were off', async t => {
    const device = await startSimulatedDevice(t);
    device.simulator.setRegister(130, 0);
    device.simulator.setRegister(146, 0);
    await device.applyTarget(CHARGE);
    assert.equal(device.getPowerKW(), 3);
  });

  it('get their work mode back when an export ends', async t => {
    const { applyTarget, simulator } = await startSimulatedDevice(t);
    await applyTarget(buildDriverTarget('discharge'));
    await applyTarget(buildDriverTarget('idle'));
    assert.equal(simulator.getRegister(142), 2);
  });

  it('bound the slot SOC by the low battery SOC', async t => {
    const { applyTarget, simulator } = await startSimulatedDevice(t);
    simulator.setRegister(117, 28);
    await applyTarget(buildDriverTarget('selfConsumption'));
    assert.equal(simulator.getRegister(166), 28);
  });

  it('bound the grid charge current by the maximum charge current', async t => {
    const { applyTarget, simulator } = await startSimulatedDevice(t);
    simulator.setRegister(108, 25);
    await applyTarget(CHARGE);
    assert.equal(simulator.getRegister(128), 25);
  });

  for (const [driver, protectedAddresses] of [
    ['deye-three-phase', [80, 108, 109, 115, 143]],
    ['deye-single-phase', [43, 210, 211, 217, 245]],
  ]) {
    it(`keep on/off switch, limits and cut-off outside the allowlist of ${driver}`, async t => {
      const { registers } = await (await startSimulatedDevice(t, { driver })).driver.readSettings();
      assert.deepEqual(
        protectedAddresses.filter(address => address in registers),
        [],
      );
    });
  }

  it('let solar power charge the battery during idle', async t => {
    const device = await startSimulatedDevice(t, { state: { solarPowerKW: 3 } });
    await device.applyTarget(buildDriverTarget('idle'));
    assert.equal(device.getPowerKW(), 3 - LOAD_KW);
  });
});
