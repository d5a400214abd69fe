import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { createDriver } from '../../../src/drivers/createDriver.js';
import { decodeDeyeTelemetry } from '../../../src/drivers/deye/deyeTelemetry.js';
import { THREE_PHASE_MAP } from '../../../src/drivers/deye/registerMaps.js';
import { assertFields } from '../../support/assertFields.js';
import { serveRegisters } from '../../support/registerServer.js';
import { startSimulatedDevice } from '../../support/simulatedDevice.js';

function fillRegisters(firstAddress, count, value = 0) {
  return Object.fromEntries(
    Array.from({ length: count }, (_, index) => [firstAddress + index, value]),
  );
}

const NO_BMS = fillRegisters(210, 15);

async function readWithOverrides(testContext, overrides, options) {
  const { driver, overrideRegisters } = await startSimulatedDevice(testContext, options);
  overrideRegisters(overrides);
  return driver.readTelemetry();
}

describe('a three-phase device with only the status and battery blocks', () => {
  const registers = {
    ...fillRegisters(514, 45),
    ...{ 541: 1412, 552: 0b1101 },
    ...{ 586: 1187, 587: 5208, 588: 37, 589: 0, 590: 1250, 591: 2400 },
  };

  for (const [behaviour, defaultValue] of [['read 0', 0], ['answer an exception']]) {
    it(`is decoded when the other registers ${behaviour}`, async t => {
      const endpoint = await serveRegisters(t, registers, defaultValue);
      const driver = createDriver({ driver: 'deye-three-phase', ...endpoint });
      t.after(driver.close);
      assertFields(await driver.readTelemetry(), {
        socPct: 37,
        voltageV: 52.08,
        currentA: -24,
        powerKW: -1.25,
        tempC: 18.7,
        inverterTempC: 41.2,
        gridOnline: true,
        cutoffSocPct: null,
        chargeLimitKW: null,
        cellTempMinC: null,
        alarms: [],
      });
    });
  }
});

describe('Deye temperatures', () => {
  const cases = [
    { raw: 1250, temperatureOffset: 1000, expectedTempC: 25 },
    { raw: 250, temperatureOffset: 0, expectedTempC: 25 },
    { raw: 0xfff1, temperatureOffset: 0, expectedTempC: -1.5 },
    { raw: 1000, temperatureOffset: 1000, expectedTempC: 0 },
    { raw: 0, temperatureOffset: 1000, expectedTempC: null },
    { raw: 250, temperatureOffset: 1000, expectedTempC: null },
    { raw: 1250, temperatureOffset: 0, expectedTempC: null },
  ];
  for (const { raw, temperatureOffset, expectedTempC } of cases) {
    it(`decodes raw ${raw} with offset ${temperatureOffset} as ${expectedTempC}`, async t => {
      const options = { driverOptions: { temperatureOffset } };
      const { tempC } = await readWithOverrides(t, { ...NO_BMS, 586: raw }, options);
      assert.equal(tempC, expectedTempC);
    });
  }

  it('does not read the 0xFFFF of a sleeping device as −0.1 °C', async t => {
    const overrides = { ...NO_BMS, ...fillRegisters(586, 6, 0xffff) };
    const options = { driverOptions: { temperatureOffset: 0 } };
    assertFields(await readWithOverrides(t, overrides, options), { tempC: null });
  });

  it('prefers the BMS temperature, whose offset does not depend on the firmware', async t => {
    assertFields(await readWithOverrides(t, { 217: 1320, 586: 1250 }), { tempC: 32 });
  });

  it('takes the cell extremes across all packs', async t => {
    const overrides = { 10002: 2, 10043: 1240, 10044: 1190, 10081: 1275, 10082: 1230 };
    assertFields(await readWithOverrides(t, overrides), { cellTempMinC: 19, cellTempMaxC: 27.5 });
  });
});

describe('Deye single-phase scale', () => {
  const options = { driver: 'deye-single-phase' };

  it('multiplies current and load, but not power, when register 54 is 10', async t => {
    const reading = await readWithOverrides(t, { 54: 10, 178: 85, 190: -1016, 191: -189 }, options);
    assertFields(reading, { powerKW: 1.016, currentA: 18.9, loadPowerKW: 0.85 });
  });

  it('nulls the scaled fields while register 54 is unreadable', async t => {
    const { driver, simulator } = await startSimulatedDevice(t, options);
    simulator.setRegisterFaults({ unreadableAddresses: [54] });
    assertFields(await driver.readTelemetry(), { currentA: null, loadPowerKW: null, powerKW: -1 });
  });
});

describe('Deye status', () => {
  it('reports no limits without a BMS link', async t => {
    const reading = await readWithOverrides(t, NO_BMS);
    assertFields(reading, { chargeLimitKW: null, dischargeLimitKW: null });
  });

  it('nulls a load of 0xFFFF', async t => {
    assertFields(await readWithOverrides(t, { 653: 0xffff }), { loadPowerKW: null });
  });

  it('nulls an SOH of 0xFFFF', async t => {
    assertFields(await readWithOverrides(t, { 224: 0xffff }), { sohPct: null });
  });

  it('reports an outage when the relay is open and one phase is missing', async t => {
    assertFields(await readWithOverrides(t, { 552: 1, 599: 0 }), { gridOnline: false });
  });

  it('does not take a smart load on the generator port for a generator', async t => {
    assertFields(await readWithOverrides(t, { 133: 1, 667: 2000 }), { generatorActive: false });
  });

  it('decodes any register contents to finite numbers, booleans or null', () => {
    const property = fc.property(fc.uint16Array({ minLength: 700, maxLength: 700 }), registers => {
      const { alarmGroups, ...reading } = decodeDeyeTelemetry(registers, THREE_PHASE_MAP, {
        temperatureOffset: 1000,
        rawCellTemperatures: [],
      });
      return Object.values(reading).every(value => value === null || Number.isFinite(+value));
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('Deye alarms', () => {
  const cases = [
    [{ 558: 1 << 15 }, 'PCS_OVER_TEMPERATURE', 'critical', 'F64'],
    [{ 558: 1 << 9 }, 'BMS_COMMUNICATION_LOST', 'critical', 'F58'],
    [{ 557: 1 << 9 }, 'PCS_GRID_UNDER_VOLTAGE', 'warning', 'F42'],
    [{ 556: 0b1010 }, 'PCS_OVERLOAD', 'critical', 'F18, F20'],
    [{ 555: 1 }, 'PCS_FAULT', 'critical', 'F01'],
    [{ 553: 1 << 1 }, 'PCS_FAN_FAULT', 'warning', 'W02'],
    [{ 220: 0x0120 }, 'BMS_ALARM', 'warning', '0x0120'],
  ];
  for (const [overrides, code, severity, deviceCode] of cases) {
    it(`reports ${deviceCode} as a ${severity} ${code}`, async t => {
      const { alarms } = await readWithOverrides(t, overrides);
      const source = code.slice(0, 3).toLowerCase();
      assert.deepEqual(alarms, [{ source, code, severity, params: { deviceCode } }]);
    });
  }

  it('does not read the 0xFFFF of a sleeping device as faults', async t => {
    const overrides = { ...fillRegisters(553, 6, 0xffff), ...fillRegisters(220, 2, 0xffff) };
    assertFields(await readWithOverrides(t, overrides), { alarms: [] });
  });

  it('ignores F13 and F35, which every outage raises', async t => {
    assertFields(await readWithOverrides(t, { 555: 1 << 12, 557: 1 << 2 }), { alarms: [] });
  });
});
