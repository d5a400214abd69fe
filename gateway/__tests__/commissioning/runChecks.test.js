import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { createTestSite } from '@komora/backend/__tests__/support/builders.js';
import { startTestBackend } from '@komora/backend/__tests__/support/testBackend.js';
import { HOUR_MS, MINUTE_MS, toIsoString } from '@komora/domain/time';
import { runChecks } from '../../src/commissioning/runChecks.js';
import { DRIVER_NAMES } from '../../src/drivers/createDriver.js';
import { START_MS, startSimulatedDevice } from '../support/simulatedDevice.js';

describe('runChecks', () => {
  let backend;
  let gatewayKey;

  before(async () => {
    backend = await startTestBackend({ startTime: toIsoString(START_MS) });
    gatewayKey = (await createTestSite(backend.context)).gateway.getToken();
  });
  after(() => backend.stop());

  /** Resolves to the results with `status`, one `name: message` per line. */
  async function formatResults(device, { status = 'failed', ...options } = {}) {
    const results = await runChecks({
      driver: device.driver,
      driverName: 'deye-three-phase',
      backendUrl: backend.url,
      gatewayKey,
      clock: device.clock,
      ...options,
    });
    return results
      .filter(result => result.status === status)
      .map(({ name, message }) => `${name}: ${message}`)
      .join('\n');
  }

  /** Returns options under which the watch sees ten simulated minutes pass between readings. */
  function buildWatchOptions({ driver, clock }) {
    let readCount = 0;
    const readTelemetry = () => {
      clock.advance(readCount++ === 0 ? 0 : 10 * MINUTE_MS);
      return driver.readTelemetry();
    };
    return { driver: { ...driver, readTelemetry }, watchMs: 5, readIntervalMs: 1 };
  }

  for (const driver of DRIVER_NAMES) {
    it(`passes a healthy ${driver} site without writing`, async t => {
      const device = await startSimulatedDevice(t, { driver });
      assert.equal(await formatResults(device), '');
      assert.deepEqual(device.simulator.writeLog, []);
    });
  }

  const deviceCases = [
    {
      problem: 'a device of another family',
      options: { driver: 'deye-single-phase', driverOptions: { driver: 'deye-three-phase' } },
      expected: /^identity: Device type 0x0300 is not deye-three-phase.*$/,
    },
    {
      problem: 'a wrong unit id',
      options: { driverOptions: { unitId: 2 } },
      expected: /^inverter: .* on unit 2 .*$/,
    },
    {
      problem: 'an invalid SOC',
      overrides: { 588: 0xffff },
      expected: /^readings: The device reports no socPct\.$/,
    },
    {
      problem: 'a sign opposite to that of the BMS',
      overrides: { 590: -1000, 591: -1915 },
      expected: /^sign: The directions disagree.*$/,
    },
    {
      problem: 'power and current with different signs',
      overrides: { 591: -1915 },
      expected: /^sign: powerKW -1 and currentA 19.15 disagree\.$/,
    },
    {
      problem: 'a current ten times too low',
      overrides: { 591: 192 },
      expected: /^scale: Power is not voltage × current.*$/,
    },
    {
      problem: 'firmware without the temperature offset',
      overrides: { 217: 0, 586: 250 },
      expected: /^temperature: Set --temperature-offset 0, which gives 25 °C\.$/,
    },
    {
      problem: 'a wrong offset that gives a valid temperature in frost',
      options: { state: { tempC: -3 }, driverOptions: { temperatureOffset: 0 } },
      expected: /^temperature: Set --temperature-offset 1000, which gives -3 °C\.$/,
    },
    {
      problem: 'a missing temperature sensor',
      options: { state: { temperatureSensorFailed: true } },
      expected: /^temperature: No battery temperature.*$/,
    },
    {
      problem: 'an inverter still on summer time',
      options: { state: { deviceClockOffsetMs: HOUR_MS } },
      expected: /^inverter clock: 60 min ahead of Europe\/Kyiv.*$/,
    },
    {
      problem: 'battery control by voltage',
      overrides: { 111: 0 },
      expected: /^control: Battery control \(register 111\) is 0.*$/,
    },
    {
      problem: 'an inverter that cannot charge',
      overrides: { 108: 0 },
      expected: /^control: Maximum charge current \(register 108\) is 0 A\.$/,
    },
    {
      problem: 'a site that is more powerful than its inverter',
      options: { state: { maxPowerKW: 3.6 } },
      expected: /^control: The site's maxPowerKW 5 exceeds the rated 3.6 kW\.$/,
    },
    {
      problem: 'Dynamic ESS',
      options: { driver: 'victron-gx' },
      overrides: { 5423: 1 },
      expected: /^control: Dynamic ESS .*$/,
    },
    {
      problem: 'a wrong VE.Bus unit id',
      options: { driver: 'victron-gx', driverOptions: { unitId: 246 } },
      expected: /^control: .* Set --unit-id to the VE.Bus unit id\.$/,
    },
  ];
  for (const { problem, options, overrides = {}, expected } of deviceCases) {
    it(`names ${problem}`, async t => {
      const device = await startSimulatedDevice(t, options);
      device.overrideRegisters(overrides);
      assert.match(await formatResults(device), expected);
    });
  }

  it('leaves sign and scale unverified while no power flows', async t => {
    const device = await startSimulatedDevice(t, { state: { fixedLoadKW: 0 } });
    assert.match(await formatResults(device, { status: 'unverified' }), /^sign: .*\nscale: .*$/);
  });

  it('confirms the sign from the SOC trend', async t => {
    const device = await startSimulatedDevice(t, { driver: 'victron-gx' });
    const options = { ...buildWatchOptions(device), status: 'ok' };
    assert.match(await formatResults(device, options), /^sign: SOC changed by -2 % at -1.00 kW$/m);
  });

  it('names a sign that contradicts the SOC trend', async t => {
    const device = await startSimulatedDevice(t, { driver: 'deye-single-phase' });
    device.overrideRegisters({ 190: -1000, 191: -1915 });
    const failures = await formatResults(device, buildWatchOptions(device));
    assert.match(failures, /^sign: SOC changed by -2 % at 1.00 kW, .* opposite sign\.$/);
  });

  it('warns about a site without gridImportLimitKW', async t => {
    const warnings = await formatResults(await startSimulatedDevice(t), { status: 'warning' });
    assert.match(warnings, /^import limit: Not set, so charging draws 5 kW on top of the load.*$/);
  });

  it('names a wrong key', async t => {
    const options = { gatewayKey: 'kgw_wrong' };
    assert.match(await formatResults(await startSimulatedDevice(t), options), /^key: .*$/);
  });

  it('names an unreachable backend', async t => {
    const { simulator: closedServer } = await startSimulatedDevice(t);
    const device = await startSimulatedDevice(t);
    await closedServer.close();
    const options = { backendUrl: `http://127.0.0.1:${closedServer.port}` };
    assert.match(await formatResults(device, options), /^backend: .*ECONNREFUSED.*$/);
  });

  it('attributes a wrong gateway clock to the gateway, not the inverter', async t => {
    const options = { clock: { now: () => START_MS - HOUR_MS } };
    const failures = await formatResults(await startSimulatedDevice(t), options);
    assert.match(failures, /^gateway clock: 3600 s away.*$/);
  });
});
