import assert from 'node:assert/strict';
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';
import { DAY_MS, HOUR_MS } from '@komora/domain/time';
import { buildSlot, CHARGE_COMMAND } from '../support/controlBuilders.js';
import { startControlledSite } from '../support/controlledSite.js';

async function startChargingSite(t) {
  const site = await startControlledSite(t);
  const { sample } = await site.sendCommand(CHARGE_COMMAND);
  return { ...site, runningAction: sample.runningAction };
}

function corruptFiles({ stateDirectory }, ...names) {
  names.forEach(name => writeFileSync(path.join(stateDirectory, name), '{"checks'));
}

describe('after a restart during a manual charge', () => {
  it('the charge continues with its deadline', async t => {
    const site = await startChargingSite(t);
    await site.stopController();
    assert.deepEqual((await site.restartController()).runningAction, site.runningAction);
    assert.equal(site.getDirection(), 'charge');
  });

  it('a deadline that passed meanwhile ends the charge', async t => {
    const site = await startChargingSite(t);
    site.clock.advanceTime(HOUR_MS);
    assert.equal((await site.restartController()).mode, 'selfConsumption');
  });

  it('the unacknowledged result is still queued', async t => {
    const site = await startChargingSite(t);
    const expectedResults = site.listOutbox('commandResults');
    await site.restartController();
    assert.deepEqual(site.listOutbox('commandResults'), expectedResults);
  });

  it('the charge ends on time although the state can no longer be saved', async t => {
    const site = await startChargingSite(t);
    const statePath = path.join(site.stateDirectory, 'state.json');
    rmSync(statePath);
    mkdirSync(statePath);
    await site.restartController();
    await site.runCycleAfter(30);
    assert.equal(site.getDirection(), 'discharge');
  });

  it('the backup copy replaces a corrupt state file', async t => {
    const site = await startChargingSite(t);
    corruptFiles(site, 'state.json');
    assert.deepEqual((await site.restartController()).runningAction, site.runningAction);
  });
});

describe('with both copies of the state corrupt', () => {
  async function restartWithoutState(t) {
    const site = await startChargingSite(t);
    corruptFiles(site, 'state.json', 'state.backup.json');
    await site.restartController();
    return site;
  }

  it('the battery idles', async t => {
    assert.equal((await restartWithoutState(t)).getDirection(), 'idle');
  });

  it('GATEWAY_STATE_RESET tells the owner', async t => {
    assert.deepEqual((await restartWithoutState(t)).listAlarmCodes(), ['GATEWAY_STATE_RESET']);
  });

  it('a later stop does not restore the forced charge', async t => {
    const site = await restartWithoutState(t);
    await site.stopController();
    assert.equal(site.getDirection(), 'discharge');
  });
});

describe('a step of the system clock', () => {
  for (const offsetMs of [-DAY_MS, DAY_MS]) {
    it(`by ${offsetMs} ms does not move a deadline`, async t => {
      const site = await startChargingSite(t);
      site.clock.stepWallClock(offsetMs);
      assert.equal((await site.runCycleAfter(29.5)).mode, 'manual');
      assert.equal((await site.runCycleAfter(0.5)).mode, 'selfConsumption');
    });
  }
});

describe('a start with the system clock in the past', () => {
  it('ends the manual action', async t => {
    const site = await startChargingSite(t);
    site.clock.stepWallClock(-DAY_MS);
    assert.equal((await site.restartController()).runningAction, null);
  });

  it('runs no slot', async t => {
    const site = await startControlledSite(t, { config: { slots: [buildSlot()] } });
    await site.sendCommand({ type: 'setMode', mode: 'arbitrage' });
    site.clock.stepWallClock(-DAY_MS);
    await site.restartController();
    assert.equal(site.getDirection(), 'idle');
  });
});
