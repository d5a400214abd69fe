import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { DRIVER_NAMES } from '../../src/drivers/createDriver.js';
import { buildDriverTarget, startSimulatedDevice } from '../support/simulatedDevice.js';

const CHARGE = buildDriverTarget('charge');
const SELF_CONSUMPTION = buildDriverTarget('selfConsumption');

// `socLimit` is the address that CHARGE limits SOC with; the pairs are [address, value].
const REGISTERS = {
  'deye-three-phase': { serial: 3, socLimit: 168, stopCharge: [130, 0], ignoreSoc: [111, 0] },
  'deye-single-phase': { serial: 3, socLimit: 270, stopCharge: [232, 0], ignoreSoc: [213, 0] },
  'victron-gx': { serial: 800, socLimit: 2901, stopCharge: [2902, 1], ignoreSoc: [2900, 9] },
};

for (const driverName of DRIVER_NAMES) {
  const registers = REGISTERS[driverName];
  const startDevice = t => startSimulatedDevice(t, { driver: driverName });

  describe(`${driverName} write guards`, () => {
    for (const otherDriverName of DRIVER_NAMES.filter(name => name !== driverName)) {
      it(`writes nothing to a ${otherDriverName} device`, async t => {
        const savedSettings = await (await startDevice(t)).driver.readSettings();
        const { driver, simulator, clock } = await startSimulatedDevice(t, {
          driver: otherDriverName,
          driverOptions: { driver: driverName },
        });
        const context = { savedSettings, site: { maxPowerKW: 5 }, nowMs: clock.now() };
        await assert.rejects(driver.applyTarget(CHARGE, context), { name: 'DeviceError' });
        await assert.rejects(driver.restoreSettings(savedSettings), { name: 'DeviceError' });
        assert.deepEqual(simulator.writeLog, []);
      });
    }

    it('does not restore settings onto a device with another serial number', async t => {
      const device = await startDevice(t);
      await device.applyTarget(CHARGE);
      device.overrideRegisters({ [registers.serial]: 0x3939 });
      await assert.rejects(device.restoreSettings(), /savedSettings belong to/);
    });

    it('refuses saved settings of an unknown formatVersion', async t => {
      const { driver } = await startDevice(t);
      const savedSettings = { ...(await driver.readSettings()), formatVersion: 2 };
      await assert.rejects(driver.restoreSettings(savedSettings), /formatVersion 2/);
    });

    it('refuses saved settings with a register outside the allowlist', async t => {
      const { driver, simulator } = await startDevice(t);
      const savedSettings = await driver.readSettings();
      savedSettings.registers[91] = 1;
      await assert.rejects(driver.restoreSettings(savedSettings), /Register 91 .* allowlist/);
      assert.deepEqual(simulator.writeLog, []);
    });

    it('refuses a charge without powerKW', async t => {
      const { applyTarget } = await startDevice(t);
      await assert.rejects(applyTarget({ ...CHARGE, powerKW: null }), /target is invalid/);
    });

    it('writes nothing once the signal is aborted', async t => {
      const { applyTarget, simulator } = await startDevice(t);
      const context = { signal: AbortSignal.abort() };
      await assert.rejects(applyTarget(CHARGE, context), { name: 'AbortError' });
      assert.deepEqual(simulator.writeLog, []);
    });

    it('does not start a charge whose SOC limit fails the read-back', async t => {
      const device = await startDevice(t);
      device.simulator.setRegisterFaults({ ignoredWriteAddresses: [registers.socLimit] });
      await assert.rejects(device.applyTarget(CHARGE), {
        code: 'DEVICE_WRITE_FAILED',
        message: new RegExp(`Register ${registers.socLimit} reads`),
      });
      assert.ok(device.getPowerKW() <= 0);
    });

    it('does not report its own failed write as drift', async t => {
      const { applyTarget, simulator } = await startDevice(t);
      await applyTarget({ ...SELF_CONSUMPTION, socMin: 25 });
      simulator.setRegisterFaults({ ignoredWriteAddresses: [registers.socLimit] });
      await assert.rejects(applyTarget(CHARGE));
      simulator.setRegisterFaults({ ignoredWriteAddresses: [] });
      assert.equal((await applyTarget(CHARGE)).driftDetected, false);
    });

    it('reports a setting that another controller changed', async t => {
      const { applyTarget, simulator } = await startDevice(t);
      await applyTarget(CHARGE);
      simulator.setRegister(...registers.stopCharge);
      assert.deepEqual(await applyTarget(CHARGE), { writeCount: 1, driftDetected: true });
    });

    it('does not report a new target as drift', async t => {
      const { applyTarget } = await startDevice(t);
      await applyTarget(CHARGE);
      assert.equal((await applyTarget(SELF_CONSUMPTION)).driftDetected, false);
    });

    it("returns a device that ignores SOC limits to its owner's settings", async t => {
      const { applyTarget, driver, simulator } = await startDevice(t);
      const expectedSettings = await driver.readSettings();
      await applyTarget(SELF_CONSUMPTION);
      simulator.setRegister(...registers.ignoreSoc);
      await assert.rejects(applyTarget(CHARGE), /ignores SOC limits/);
      assert.deepEqual(await driver.readSettings(), expectedSettings);
    });
  });
}
