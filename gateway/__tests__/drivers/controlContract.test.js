import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@komora/domain/time';
import { DRIVER_NAMES } from '../../src/drivers/createDriver.js';
import {
  buildDriverTarget,
  LOAD_KW,
  START_MS,
  startSimulatedDevice,
} from '../support/simulatedDevice.js';

const RESERVE = buildDriverTarget('idle', { endsAtMs: null, reserve: { socPct: 50, powerKW: 1 } });
const CASES = [
  { name: 'self-consumption', target: buildDriverTarget('selfConsumption'), powerKW: -LOAD_KW },
  { name: 'charge', target: buildDriverTarget('charge'), powerKW: 3 },
  {
    name: 'open-ended charge',
    target: buildDriverTarget('charge', { powerKW: 2, endsAtMs: null }),
    powerKW: 2,
  },
  { name: 'discharge', target: buildDriverTarget('discharge'), powerKW: -3 },
  { name: 'idle', target: buildDriverTarget('idle'), powerKW: 0 },
  { name: 'open-ended idle', target: buildDriverTarget('idle', { endsAtMs: null }), powerKW: 0 },
  { name: 'reserve', target: RESERVE, powerKW: 0 },
];

for (const driver of DRIVER_NAMES) {
  const startDevice = (t, options) => startSimulatedDevice(t, { driver, ...options });

  // https://github.com/evcc-io/evcc/pull/26778
  describe(`${driver} transitions`, () => {
    for (const first of CASES) {
      for (const second of CASES) {
        it(`goes from ${first.name} to ${second.name}`, async t => {
          const device = await startDevice(t);
          await device.applyTarget(first.target);
          device.clock.advance(10 * SECOND_MS);
          device.simulator.setState({ socPct: 50 });
          await device.applyTarget(second.target);
          assert.equal(device.getPowerKW(), second.powerKW);
        });
      }
    }
  });

  for (const { name, target } of CASES) {
    describe(`${driver} in ${name}`, () => {
      it('supplies the load down to the cut-off in an outage', async t => {
        const { applyTarget, simulator, clock } = await startDevice(t, { state: { socPct: 25 } });
        await applyTarget(target);
        simulator.setState({ gridOnline: false });
        clock.advance(2 * HOUR_MS);
        assert.equal(simulator.getState().socPct, 10);
      });

      // https://github.com/psylsph/home-energy-manager/issues/72
      it('restores every setting', async t => {
        const device = await startDevice(t);
        const expectedSettings = await device.driver.readSettings();
        await device.applyTarget(target);
        await device.restoreSettings();
        assert.deepEqual(await device.driver.readSettings(), expectedSettings);
      });

      it('writes no persistent register that it has not saved', async t => {
        const device = await startDevice(t);
        const { registers } = await device.driver.readSettings();
        await device.applyTarget(target);
        const unsavedWrites = device.simulator.writeLog.filter(
          ({ address, persistent }) => persistent && !(address in registers),
        );
        assert.deepEqual(unsavedWrites, []);
      });

      // https://github.com/springfall2008/batpred/issues/2328
      it('makes no persistent write while the target is unchanged', async t => {
        const { applyTarget, simulator, clock } = await startDevice(t);
        await applyTarget(target);
        const expectedWriteCount = simulator.countPersistentWrites();
        for (const socPct of [25, 55, 85]) {
          clock.advance(9 * MINUTE_MS + 700);
          simulator.setState({ socPct, fixedLoadKW: socPct / 30 });
          await applyTarget(target);
        }
        assert.equal(simulator.countPersistentWrites(), expectedWriteCount);
      });
    });
  }

  describe(`${driver} applyTarget`, () => {
    for (const action of ['charge', 'discharge']) {
      it(`leaves the device to end a ${action} when the gateway dies`, async t => {
        const device = await startDevice(t, { state: { socPct: 55 } });
        await device.applyTarget(buildDriverTarget(action));
        device.clock.advance(35 * MINUTE_MS);
        assert.equal(device.getPowerKW(), 0);
      });
    }

    it('leaves the device to recharge a reserve after an outage when the gateway dies', async t => {
      const { applyTarget, simulator, clock } = await startDevice(t);
      await applyTarget(RESERVE);
      simulator.setState({ gridOnline: false });
      clock.advance(HOUR_MS);
      simulator.setState({ gridOnline: true });
      clock.advance(2 * HOUR_MS);
      assert.equal(simulator.getState().socPct, 50);
    });

    it('keeps a charge running while it is reapplied', async t => {
      const device = await startDevice(t);
      while (device.clock.now() < START_MS + 3 * MINUTE_MS) {
        await device.applyTarget(buildDriverTarget('charge'));
        device.clock.advance(45 * SECOND_MS);
      }
      assert.equal(device.getPowerKW(), 3);
    });

    it('stops self-consumption at socMin without the gateway', async t => {
      const { applyTarget, simulator, clock } = await startDevice(t, { state: { socPct: 45 } });
      await applyTarget(buildDriverTarget('selfConsumption', { socMin: 40 }));
      clock.advance(HOUR_MS);
      assert.equal(simulator.getState().socPct, 40);
    });

    it('limits discharge to the load without export permission', async t => {
      const device = await startDevice(t, { site: { exportAllowed: false } });
      await device.applyTarget(buildDriverTarget('discharge'));
      assert.equal(device.getPowerKW(), -LOAD_KW);
    });

    it('limits discharge to powerKW when the load is higher', async t => {
      const options = { site: { exportAllowed: false }, state: { fixedLoadKW: 4 } };
      const device = await startDevice(t, options);
      await device.applyTarget(buildDriverTarget('discharge'));
      assert.equal(device.getPowerKW(), -3);
    });

    it("limits powerKW to the site's maxPowerKW", async t => {
      const device = await startDevice(t, { site: { maxPowerKW: 2 } });
      await device.applyTarget(buildDriverTarget('charge', { powerKW: 4 }));
      assert.equal(device.getPowerKW(), 2);
    });

    it('counts its persistent writes', async t => {
      const { applyTarget, simulator } = await startDevice(t);
      const { writeCount } = await applyTarget(buildDriverTarget('charge'));
      assert.equal(writeCount, simulator.countPersistentWrites());
    });
  });
}
