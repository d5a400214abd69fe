import assert from 'node:assert/strict';
import { rmSync } from 'node:fs';
import { describe, it } from 'node:test';
import { toIsoString } from '@komora/domain/time';
import { THREE_PHASE_MAP } from '../../src/drivers/deye/registerMaps.js';
import { CHARGE_COMMAND, DISCHARGE_COMMAND, getTimeMs } from '../support/controlBuilders.js';
import { startControlledSite } from '../support/controlledSite.js';

describe('a manual command', () => {
  it('is confirmed once the battery charges at the requested power', async t => {
    const site = await startControlledSite(t);
    const { status } = await site.sendCommand(CHARGE_COMMAND);
    assert.equal(status, 'confirmed');
    assert.equal(site.simulator.getState().powerKW.toFixed(1), '3.0');
  });

  it('appears in the sample of its own cycle', async t => {
    const site = await startControlledSite(t);
    const { sample } = await site.sendCommand(CHARGE_COMMAND);
    assert.equal(sample.mode, 'manual');
    assert.deepEqual(sample.runningAction, {
      type: 'charge',
      origin: 'manual',
      powerKW: 3,
      startedAt: toIsoString(getTimeMs(0)),
      endsAt: toIsoString(getTimeMs(30)),
      priorMode: 'selfConsumption',
      suspendedReason: null,
    });
  });

  it('ends after its duration', async t => {
    const site = await startControlledSite(t);
    await site.sendCommand(CHARGE_COMMAND);
    assert.equal((await site.runCycleAfter(29.5)).mode, 'manual');
    assert.equal((await site.runCycleAfter(0.5)).mode, 'selfConsumption');
    assert.equal(site.getDirection(), 'discharge');
  });

  // https://github.com/evcc-io/evcc/issues/17127
  it('returns to the mode before the first of several commands, across a crash', async t => {
    const site = await startControlledSite(t);
    await site.sendCommand({ type: 'setMode', mode: 'arbitrage' });
    await site.sendCommand(DISCHARGE_COMMAND);
    await site.sendCommand(CHARGE_COMMAND);
    await site.restartController();
    assert.equal((await site.runCycleAfter(30)).mode, 'arbitrage');
  });

  it('is ended by setMode', async t => {
    const site = await startControlledSite(t);
    await site.sendCommand(CHARGE_COMMAND);
    const { sample } = await site.sendCommand({ type: 'setMode', mode: 'manual' });
    assert.equal(sample.runningAction, null);
    assert.equal(site.getDirection(), 'idle');
  });

  it('stops at a socMax that is lowered while it runs', async t => {
    const site = await startControlledSite(t, { battery: { socPct: 70 } });
    await site.sendCommand(CHARGE_COMMAND);
    await site.sendCommand({ type: 'setLimits', socMin: 20, socMax: 60 });
    assert.equal(site.getDirection(), 'idle');
  });

  it('stops at socMax on an inverter that has no maximum SOC setting', async t => {
    const site = await startControlledSite(t, { driver: 'victron-gx', battery: { socPct: 88 } });
    await site.sendCommand(CHARGE_COMMAND);
    assert.equal(Math.round((await site.runMinutes(15)).at(-1).socPct), 90);
  });

  it('keeps its first deadline when it is delivered again', async t => {
    const site = await startControlledSite(t);
    const { commandId, sample } = await site.sendCommand(CHARGE_COMMAND);
    await site.runMinutes(1);
    const repetition = await site.sendCommand({ ...CHARGE_COMMAND, id: commandId });
    assert.deepEqual(repetition.sample.runningAction, sample.runningAction);
  });
});

describe('a command is rejected without a write', () => {
  const cases = [
    ['COMMAND_EXPIRED', {}, { ...CHARGE_COMMAND, expiresAt: toIsoString(getTimeMs(0)) }],
    ['POWER_RANGE', {}, { ...CHARGE_COMMAND, powerKW: 6 }],
    ['SOC_LIMIT_GAP', {}, { type: 'setLimits', socMin: 50, socMax: 55 }],
    ['SOC_AT_MINIMUM', { battery: { socPct: 20 } }, DISCHARGE_COMMAND],
    ['TEMPERATURE_TOO_LOW', { battery: { tempC: -2 } }, CHARGE_COMMAND],
    ['GRID_OFFLINE', { battery: { gridOnline: false } }, CHARGE_COMMAND],
    ['IMPORT_LIMIT', { config: { site: { gridImportLimitKW: 1 } } }, CHARGE_COMMAND],
    ['MONITORING_ONLY', { controlEnabled: false }, CHARGE_COMMAND],
  ];
  for (const [expectedReason, options, command] of cases) {
    it(`with ${expectedReason}`, async t => {
      const site = await startControlledSite(t, options);
      const expectedWriteCount = site.simulator.writeLog.length;
      assert.equal((await site.sendCommand(command)).reason, expectedReason);
      assert.equal(site.simulator.writeLog.length, expectedWriteCount);
    });
  }

  it('with DEVICE_UNREACHABLE', async t => {
    const site = await startControlledSite(t);
    site.simulator.setLink({ unplugged: true });
    assert.equal((await site.sendCommand(CHARGE_COMMAND)).reason, 'DEVICE_UNREACHABLE');
  });

  it('with GATEWAY_STORAGE_FAILED', async t => {
    const site = await startControlledSite(t);
    rmSync(site.stateDirectory, { recursive: true });
    assert.equal((await site.sendCommand(CHARGE_COMMAND)).reason, 'GATEWAY_STORAGE_FAILED');
    assert.equal(site.getDirection(), 'discharge');
  });
});

describe('a command whose read-back fails', () => {
  it('is rejected, and the previous target returns in the same cycle', async t => {
    const site = await startControlledSite(t);
    site.simulator.setRegisterFaults({
      ignoredWriteAddresses: [THREE_PHASE_MAP.settings.gridChargeCurrent],
    });
    const { reason, sample } = await site.sendCommand(CHARGE_COMMAND);
    assert.deepEqual(
      [reason, sample.mode, site.getDirection()],
      ['DEVICE_WRITE_FAILED', 'selfConsumption', 'discharge'],
    );
  });
});
