import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { MINUTE_MS } from '@komora/domain/time';
import { assertFields } from '../support/assertFields.js';
import { buildSlot, CHARGE_COMMAND, DISCHARGE_COMMAND } from '../support/controlBuilders.js';
import { startControlledSite } from '../support/controlledSite.js';

async function runOutage(site, durationMin) {
  site.simulator.setState({ gridOnline: false });
  await site.runCycle();
  await site.runCycleAfter(durationMin);
  site.simulator.setState({ gridOnline: true });
  await site.runCycle();
}

describe('a grid outage', () => {
  // https://github.com/antbald/ha-ev-smart-charger/issues/36
  it('suspends a slot although the inverter keeps reporting normally', async t => {
    const slots = [buildSlot({ action: 'discharge' })];
    const site = await startControlledSite(t, { config: { slots } });
    await site.sendCommand({ type: 'setMode', mode: 'arbitrage' });
    site.simulator.setState({ gridOnline: false });
    assert.equal((await site.runCycle()).runningAction.suspendedReason, 'GRID_OFFLINE');
  });

  it('lets a manual action resume with its deadline after two stable minutes', async t => {
    const site = await startControlledSite(t);
    const { sample } = await site.sendCommand(CHARGE_COMMAND);
    await runOutage(site, 5);
    const actions = (await site.runMinutes(2)).map(({ runningAction }) => runningAction);
    assert.deepEqual(actions.slice(-2), [
      { ...sample.runningAction, suspendedReason: 'GRID_UNSTABLE' },
      sample.runningAction,
    ]);
  });

  it('is followed by a recharge to the SOC at which it began', async t => {
    const site = await startControlledSite(t, { battery: { socPct: 60, fixedLoadKW: 3 } });
    await runOutage(site, 20);
    const samples = await site.runMinutes(25);
    assert.equal(Math.max(...samples.map(sample => sample.socPct)), 60);
    assert.equal(samples.at(-1).runningAction, null);
  });

  it('is followed by a recharge when its first reading had no SOC', async t => {
    const site = await startControlledSite(t);
    site.simulator.setState({ gridOnline: false, stuckSocPct: 0xffff });
    await site.runCycle();
    site.simulator.setState({ stuckSocPct: null });
    await runOutage(site, 60);
    assert.equal((await site.runCycle()).runningAction.origin, 'outageRecharge');
  });

  for (const [controlEnabled, expectedSocPct] of [
    [true, 50],
    [false, null],
  ]) {
    it(`reports rechargeSocPct ${expectedSocPct} when controlEnabled is ${controlEnabled}`, async t => {
      const site = await startControlledSite(t, { controlEnabled, battery: { gridOnline: false } });
      assert.equal((await site.runCycleAfter(60)).rechargeSocPct, expectedSocPct);
    });
  }

  it('raises GRID_LOST, then GRID_RESTORED with its duration', async t => {
    const site = await startControlledSite(t);
    await runOutage(site, 10);
    const alarms = site.listOutbox('alarms');
    assert.deepEqual(
      alarms.map(({ code, clearedAt, params }) => [code, clearedAt !== null, params]),
      [
        ['GRID_LOST', false, { socPct: 50 }],
        ['GRID_RESTORED', true, { durationMin: 10 }],
        ['GRID_LOST', true, { socPct: 50 }],
      ],
    );
  });

  it('stays one episode across a crash', async t => {
    const site = await startControlledSite(t, { battery: { gridOnline: false } });
    await site.restartController();
    assert.deepEqual(site.listAlarmCodes(), ['GRID_LOST']);
  });
});

/** Runs one cycle at each temperature and resolves to the last sample. */
async function runTemperatures(site, temperaturesC) {
  let sample;
  for (const tempC of temperaturesC) {
    site.simulator.setState({ tempC });
    sample = await site.runCycle();
  }
  return sample;
}

describe('a manual charge outside its temperature window', () => {
  async function startCharge(t) {
    const site = await startControlledSite(t);
    await site.sendCommand(CHARGE_COMMAND);
    return site;
  }

  it('stops at the first reading', async t => {
    const site = await startCharge(t);
    await runTemperatures(site, [46]);
    assert.equal(site.getDirection(), 'idle');
  });

  it('stays stopped above the clear level, across a crash', async t => {
    const site = await startCharge(t);
    await runTemperatures(site, [46]);
    site.simulator.setState({ tempC: 42 });
    await site.restartController();
    assert.equal(site.getDirection(), 'idle');
  });

  it('resumes after an isolated outlier', async t => {
    const site = await startCharge(t);
    await runTemperatures(site, [46, 22]);
    assert.equal(site.getDirection(), 'charge');
  });

  for (const tempC of [46, -1]) {
    it(`ends at the third reading of ${tempC} °C, and the prior mode returns`, async t => {
      const sample = await runTemperatures(await startCharge(t), [tempC, tempC, tempC]);
      assertFields(sample, { mode: 'selfConsumption', runningAction: null });
    });
  }
});

describe('a charge slot outside its temperature window', () => {
  const OVERHEATING_EPISODE_C = [46, 46, 46, 22, 22, 22, 22];
  const listResults = site =>
    site.listOutbox('slotResults').map(({ status, reason }) => [status, reason]);

  async function runOverheatedSlot(t, mode = 'arbitrage') {
    const site = await startControlledSite(t, { config: { slots: [buildSlot()] } });
    await site.sendCommand({ type: 'setMode', mode });
    await runTemperatures(site, OVERHEATING_EPISODE_C);
    return site;
  }

  it('fails at once with the reason', async t => {
    const site = await runOverheatedSlot(t);
    assert.deepEqual(listResults(site).at(-1), ['failed', 'TEMPERATURE_TOO_HIGH']);
  });

  it('does not resume after cooling and a restart', async t => {
    const site = await runOverheatedSlot(t);
    await site.restartController();
    assert.equal(site.getDirection(), 'idle');
  });

  it('reports nothing more at its end', async t => {
    const site = await runOverheatedSlot(t);
    const expectedResults = listResults(site);
    await site.runCycleAfter(61);
    assert.deepEqual(listResults(site), expectedResults);
  });

  it('does not fail in a mode that runs no slots', async t => {
    assert.deepEqual(listResults(await runOverheatedSlot(t, 'manual')), []);
  });
});

describe('a frozen battery', () => {
  it('continues a manual discharge', async t => {
    const site = await startControlledSite(t);
    await site.sendCommand(DISCHARGE_COMMAND);
    assert.equal((await runTemperatures(site, [-1, -1, -1])).mode, 'manual');
  });

  it('charges its backup reserve again after thawing', async t => {
    const site = await startControlledSite(t);
    await site.sendCommand({ type: 'setMode', mode: 'backupReserve' });
    await runTemperatures(site, [-1, -1, -1, 8, 8, 8]);
    assert.equal(site.getDirection(), 'charge');
  });
});

// https://github.com/dalathegreat/Battery-Emulator/issues/873
describe('a SOC that is stuck during a forced discharge', () => {
  async function runStuckDischarge(t) {
    const site = await startControlledSite(t, { battery: { stuckSocPct: 100 } });
    await site.sendCommand(DISCHARGE_COMMAND);
    await site.runMinutes(25);
    return site;
  }

  it('raises SOC_STUCK', async t => {
    assert.deepEqual((await runStuckDischarge(t)).listAlarmCodes(), ['SOC_STUCK']);
  });

  it('stops the discharge', async t => {
    assert.equal((await runStuckDischarge(t)).getDirection(), 'idle');
  });
});

// https://github.com/evcc-io/evcc/issues/32191
describe('CHARGE_STALLED', () => {
  const BATTERY_POWER_ADDRESS = 590;

  async function listAlarmsAfterCharge(t, { socPct, overrides }) {
    const site = await startControlledSite(t, { battery: { socPct, capacityKWh: 100 } });
    await site.sendCommand(CHARGE_COMMAND);
    site.simulator.setRegisterFaults({ overrides });
    await site.runMinutes(10, 5 * MINUTE_MS);
    return site.listAlarmCodes();
  }

  it('is raised when an accepted charge has no power for ten minutes', async t => {
    const options = { socPct: 50, overrides: { [BATTERY_POWER_ADDRESS]: 0 } };
    assert.deepEqual(await listAlarmsAfterCharge(t, options), ['CHARGE_STALLED']);
  });

  it('is not raised while power flows', async t => {
    assert.deepEqual(await listAlarmsAfterCharge(t, { socPct: 50, overrides: {} }), []);
  });

  it('is not raised just below the target SOC', async t => {
    const options = { socPct: 88, overrides: { [BATTERY_POWER_ADDRESS]: 0 } };
    assert.deepEqual(await listAlarmsAfterCharge(t, options), []);
  });
});
