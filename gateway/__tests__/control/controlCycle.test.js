import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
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

describe('overheating during a manual charge', () => {
  async function startOverheatedSite(t) {
    const site = await startControlledSite(t);
    await site.sendCommand(CHARGE_COMMAND);
    site.simulator.setState({ tempC: 46 });
    await site.runCycle();
    return site;
  }

  it('stops the charge at the first reading', async t => {
    assert.equal((await startOverheatedSite(t)).getDirection(), 'idle');
  });

  it('keeps the charge stopped above the clear level, across a crash', async t => {
    const site = await startOverheatedSite(t);
    site.simulator.setState({ tempC: 42 });
    await site.restartController();
    assert.equal(site.getDirection(), 'idle');
  });

  it('lets the charge resume below the clear level', async t => {
    const site = await startOverheatedSite(t);
    site.simulator.setState({ tempC: 38 });
    await site.runCycle();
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
