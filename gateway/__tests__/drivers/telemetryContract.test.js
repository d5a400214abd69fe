import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { HOUR_MS } from '@komora/domain/time';
import { DRIVER_NAMES } from '../../src/drivers/createDriver.js';
import { assertFields } from '../support/assertFields.js';
import { LOAD_KW, startSimulatedDevice } from '../support/simulatedDevice.js';

const ADDRESSES = {
  'deye-three-phase': { soc: 588, voltage: 587, bmsFault: 221 },
  'deye-single-phase': { soc: 184, voltage: 183, bmsFault: 323 },
  'victron-gx': { soc: 843, voltage: 840, bmsFault: 323 },
};

for (const driverName of DRIVER_NAMES) {
  const addresses = ADDRESSES[driverName];
  const startDevice = (t, state) => startSimulatedDevice(t, { driver: driverName, state });
  const readState = async (t, state) => (await startDevice(t, state)).driver.readTelemetry();

  describe(`${driverName} readTelemetry`, () => {
    it('decodes a battery that supplies the load', async t => {
      assertFields(await readState(t, { socPct: 64, tempC: 23.4 }), {
        socPct: 64,
        powerKW: -LOAD_KW,
        loadPowerKW: LOAD_KW,
        tempC: 23.4,
        sohPct: 98,
        gridOnline: true,
        generatorActive: false,
        alarms: [],
      });
    });

    it('scales voltageV and currentA so that their product is powerKW', async t => {
      const { voltageV, currentA, powerKW } = await readState(t);
      assert.ok(Math.abs((voltageV * currentA) / 1000 - powerKW) < 0.01);
    });

    it('reports positive power and current while SOC rises', async t => {
      const { driver, clock } = await startDevice(t, { socPct: 50, solarPowerKW: 3 });
      clock.advance(HOUR_MS);
      const { socPct, powerKW, currentA } = await driver.readTelemetry();
      assert.deepEqual([socPct - 50, powerKW, currentA].map(Math.sign), [1, 1, 1]);
    });

    it('keeps a sub-zero temperature', async t => {
      assertFields(await readState(t, { tempC: -1.5 }), { tempC: -1.5 });
    });

    it('nulls only the battery temperatures when the sensor fails', async t => {
      assertFields(await readState(t, { temperatureSensorFailed: true }), {
        tempC: null,
        cellTempMinC: null,
        cellTempMaxC: null,
        socPct: 50,
      });
    });

    it('reports the coldest and the hottest cell', async t => {
      const reading = await readState(t, { tempC: 20, cellSpreadC: 6 });
      assertFields(reading, { cellTempMinC: 17, cellTempMaxC: 23 });
    });

    it('reports a BMS charge limit of 0 kW as 0', async t => {
      assertFields(await readState(t, { tempC: -10 }), { chargeLimitKW: 0 });
    });

    it('reports a grid outage without an equipment alarm', async t => {
      assertFields(await readState(t, { gridOnline: false }), { gridOnline: false, alarms: [] });
    });

    it('does not take a generator for the grid', async t => {
      const state = { gridOnline: false, generatorActive: true };
      assertFields(await readState(t, state), state);
    });

    it('reports a BMS fault as a critical bms alarm', async t => {
      const { alarms } = await readState(t, { bmsFault: true });
      assertFields(alarms[0], { source: 'bms', code: 'BMS_FAULT', severity: 'critical' });
    });

    it('reports an inverter fault as a critical pcs alarm', async t => {
      const { alarms } = await readState(t, { inverterFault: true });
      assertFields(alarms[0], { source: 'pcs', code: 'PCS_FAULT', severity: 'critical' });
    });

    it('does not take an inverter fault for a grid outage', async t => {
      assertFields(await readState(t, { inverterFault: true }), { gridOnline: true });
    });

    it('nulls the readings of a sleeping device that answers 0xFFFF', async t => {
      const { driver, overrideRegisters } = await startDevice(t);
      overrideRegisters({ [addresses.voltage]: 0xffff, [addresses.soc]: 0xffff });
      assertFields(await driver.readTelemetry(), { voltageV: null, socPct: null, powerKW: null });
    });

    it('nulls an SOC above 100 instead of clamping it', async t => {
      assertFields(await readState(t, { stuckSocPct: 101 }), { socPct: null });
    });

    it('nulls the fields of a failing block instead of repeating old values', async t => {
      const { driver, simulator } = await startDevice(t);
      await driver.readTelemetry();
      simulator.setRegisterFaults({ unreadableAddresses: [addresses.soc] });
      assertFields(await driver.readTelemetry(), { socPct: null, tempC: 22 });
    });

    it('keeps an alarm active while its block is unreadable', async t => {
      const { driver, simulator } = await startDevice(t, { bmsFault: true });
      await driver.readTelemetry();
      simulator.setRegisterFaults({ unreadableAddresses: [addresses.bmsFault] });
      assert.equal((await driver.readTelemetry()).alarms[0].code, 'BMS_FAULT');
    });

    it('clears an alarm when its register clears', async t => {
      const { driver, simulator } = await startDevice(t, { bmsFault: true });
      await driver.readTelemetry();
      simulator.setState({ bmsFault: false });
      assert.deepEqual((await driver.readTelemetry()).alarms, []);
    });

    it('rejects while the device is unplugged', async t => {
      const { driver, simulator } = await startDevice(t);
      simulator.setLink({ unplugged: true });
      await assert.rejects(driver.readTelemetry(), { code: 'DEVICE_UNREACHABLE' });
    });
  });
}
