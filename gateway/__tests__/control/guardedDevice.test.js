import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { DRIVER_NAMES } from '../../src/drivers/createDriver.js';
import { THREE_PHASE_MAP } from '../../src/drivers/deye/registerMaps.js';
import { CHARGE_COMMAND } from '../support/controlBuilders.js';
import { startControlledSite } from '../support/controlledSite.js';

const DEYE_SLOT_SOC_ADDRESSES = [166, 167, 168, 169, 170, 171];

function changeSettingsExternally({ simulator }) {
  DEYE_SLOT_SOC_ADDRESSES.forEach(address => simulator.setRegister(address, 35));
}

async function changeSettingsThreeTimes(site, intervalMin) {
  for (let count = 0; count < 3; count += 1) {
    changeSettingsExternally(site);
    await site.runCycleAfter(intervalMin);
  }
}

describe('a gateway with control disabled', () => {
  it('reports monitoringOnly and writes no register', async t => {
    const site = await startControlledSite(t, { controlEnabled: false });
    assert.equal((await site.runCycle()).controlState, 'monitoringOnly');
    await site.stopController();
    assert.deepEqual(site.simulator.writeLog, []);
  });

  it('does not restore settings that a crashed process saved', async t => {
    const site = await startControlledSite(t);
    const expectedWriteCount = site.simulator.writeLog.length;
    await site.restartController({ controlEnabled: false });
    await site.stopController();
    assert.equal(site.simulator.writeLog.length, expectedWriteCount);
  });
});

describe('a device of another family', () => {
  const options = { driver: 'deye-single-phase', driverOptions: { driver: 'deye-three-phase' } };

  it('is never written to', async t => {
    const site = await startControlledSite(t, options);
    await site.sendCommand({ type: 'setMode', mode: 'backupReserve' });
    await site.stopController();
    assert.deepEqual(site.simulator.writeLog, []);
  });

  it('raises INVERTER_MISMATCH', async t => {
    const site = await startControlledSite(t, options);
    assert.ok(site.listAlarmCodes().includes('INVERTER_MISMATCH'));
  });
});

describe("the inverter's own settings", () => {
  for (const driver of DRIVER_NAMES) {
    it(`are restored on ${driver} at a stop that follows a crash during a charge`, async t => {
      const site = await startControlledSite(t, { driver });
      await site.sendCommand(CHARGE_COMMAND);
      await site.restartController();
      await site.stopController();
      assert.deepEqual(await site.readSettings(), site.originalSettings);
    });
  }

  it('are saved again each time the gateway takes control', async t => {
    const site = await startControlledSite(t);
    await site.stopController();
    changeSettingsExternally(site);
    const expectedSettings = await site.readSettings();
    await site.restartController();
    await site.stopController();
    assert.deepEqual(await site.readSettings(), expectedSettings);
  });
});

describe('an external change of the settings', () => {
  // https://github.com/evcc-io/evcc/issues/33459
  it('during a Modbus interruption is corrected after the reconnection', async t => {
    const site = await startControlledSite(t);
    await site.sendCommand({ type: 'setMode', mode: 'manual' });
    site.simulator.setLink({ unplugged: true });
    changeSettingsExternally(site);
    await site.runCycle();
    assert.equal(site.getDirection(), 'discharge');

    site.simulator.setLink({ unplugged: false });
    await site.runCycle();
    assert.equal(site.getDirection(), 'idle');
  });

  it('raises SETTINGS_CONFLICT the third time in 30 minutes', async t => {
    const site = await startControlledSite(t);
    await changeSettingsThreeTimes(site, 1);
    assert.deepEqual(site.listAlarmCodes(), ['SETTINGS_CONFLICT']);
  });

  it('is no conflict when it happens every 16 minutes', async t => {
    const site = await startControlledSite(t);
    await changeSettingsThreeTimes(site, 16);
    assert.equal((await site.runCycle()).controlState, 'enabled');
  });
});

describe('a settings conflict', () => {
  async function startConflict(t) {
    const site = await startControlledSite(t);
    await changeSettingsThreeTimes(site, 1);
    return site;
  }

  it('survives a restart', async t => {
    const site = await startConflict(t);
    assert.equal((await site.restartController()).controlState, 'conflict');
  });

  it('ends after 30 minutes', async t => {
    const site = await startConflict(t);
    assert.equal((await site.runCycleAfter(29)).controlState, 'conflict');
    assert.equal((await site.runCycleAfter(1)).controlState, 'enabled');
  });

  it('ends when the gateway is started once with control disabled', async t => {
    const site = await startConflict(t);
    await site.restartController({ controlEnabled: false });
    assert.equal((await site.restartController()).controlState, 'enabled');
  });

  it('makes the settings at its end the ones to restore', async t => {
    const site = await startConflict(t);
    changeSettingsExternally(site);
    const expectedSettings = await site.readSettings();
    await site.runCycleAfter(30);
    await site.stopController();
    assert.deepEqual(await site.readSettings(), expectedSettings);
  });

  it('stops all writes', async t => {
    const site = await startConflict(t);
    const expectedWriteCount = site.simulator.writeLog.length;
    await changeSettingsThreeTimes(site, 1);
    await site.sendCommand(CHARGE_COMMAND);
    await site.stopController();
    assert.equal(site.simulator.writeLog.length, expectedWriteCount);
  });

  it('leaves no forced action in the device', async t => {
    const site = await startControlledSite(t);
    await site.sendCommand(CHARGE_COMMAND);
    await changeSettingsThreeTimes(site, 1);
    assert.deepEqual(await site.readSettings(), site.originalSettings);
  });
});

describe('a device that ignores a lower charge current', () => {
  async function startRefusingSite(t) {
    const site = await startControlledSite(t, { config: { site: { gridImportLimitKW: 5 } } });
    await site.sendCommand(CHARGE_COMMAND);
    site.simulator.setRegisterFaults({
      ignoredWriteAddresses: [THREE_PHASE_MAP.settings.gridChargeCurrent],
    });
    site.simulator.setState({ fixedLoadKW: 3 });
    await site.runMinutes(1);
    return site;
  }

  it('is told to stop charging', async t => {
    const site = await startRefusingSite(t);
    assert.equal(site.getDirection(), 'idle');
  });

  it('gets no further write before the retry delay has passed', async t => {
    const site = await startRefusingSite(t);
    const expectedWriteCount = site.simulator.writeLog.length;
    await site.runCycle();
    assert.equal(site.simulator.writeLog.length, expectedWriteCount);
  });

  it('raises INVERTER_WRITE_FAILED at the third failure', async t => {
    const site = await startRefusingSite(t);
    await site.runMinutes(0.5);
    assert.deepEqual(site.listAlarmCodes(), ['INVERTER_WRITE_FAILED']);
  });
});

// https://github.com/Solar-Assistant/ha_solar_assistant/issues/14
describe('an unplugged inverter', () => {
  it('produces no sample', async t => {
    const site = await startControlledSite(t);
    site.simulator.setLink({ unplugged: true });
    assert.equal(await site.runCycle(), null);
  });

  it('raises INVERTER_UNREACHABLE after a minute', async t => {
    const site = await startControlledSite(t);
    site.simulator.setLink({ unplugged: true });
    await site.runCycle();
    assert.deepEqual(site.listAlarmCodes(), []);
    await site.runCycleAfter(1);
    assert.deepEqual(site.listAlarmCodes(), ['INVERTER_UNREACHABLE']);
  });

  it('keeps its alarms open', async t => {
    const site = await startControlledSite(t, { battery: { bmsFault: true } });
    site.simulator.setLink({ unplugged: true });
    await site.runMinutes(6);
    const changes = site.listOutbox('alarms').filter(({ code }) => code === 'BMS_FAULT');
    assert.deepEqual(
      changes.map(change => change.clearedAt),
      [null],
    );
  });
});
