import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { waitUntil } from '@komora/backend/__tests__/support/concurrency.js';
import { startSimulator } from '@komora/dev/simulator/startSimulator.js';
import { MINUTE_MS, SECOND_MS } from '@komora/domain/time';
import { startGateway } from '../src/startGateway.js';
import {
  buildCommand,
  buildConfig,
  buildSlot,
  CHARGE_COMMAND,
  START_MS,
} from './support/controlBuilders.js';
import { startFakeBackend } from './support/fakeBackend.js';
import { createManualClock } from './support/manualClock.js';
import { createStateDirectory } from './support/stateDirectory.js';
import { createTestDriver } from './support/testDriver.js';

async function startConnectedSite(t, { config, readIntervalMs = 10 } = {}) {
  const clock = createManualClock(START_MS);
  const simulator = await startSimulator({ clock, state: { fixedLoadKW: 1 } });
  const backend = await startFakeBackend({ clock, config: buildConfig(config) });
  const gateway = await startGateway({
    driver: createTestDriver(simulator),
    backendUrl: backend.url,
    gatewayKey: 'test-key',
    stateDirectory: createStateDirectory(),
    controlEnabled: true,
    clock,
    readIntervalMs,
  });
  t.after(async () => {
    await gateway.stop();
    await simulator.close();
    backend.close();
  });

  function sendCommand(fields) {
    clock.advanceTime(SECOND_MS);
    const command = buildCommand(fields, clock.now());
    backend.setState({ command });
    return waitUntil(() => backend.uploads.find(({ path }) => path.includes(command.id))?.body);
  }

  return {
    clock,
    simulator,
    backend,
    sendCommand,
    setBackendDown: isDown => backend.setState({ getFailureStatus: () => isDown && 503 }),
    waitForPower: isExpected => waitUntil(() => isExpected(simulator.getState().powerKW)),
  };
}

describe('a delivered command', () => {
  const options = { readIntervalMs: 10 * MINUTE_MS };

  it('is executed without waiting for the next cycle', async t => {
    const site = await startConnectedSite(t, options);
    assert.deepEqual(await site.sendCommand(CHARGE_COMMAND), { status: 'confirmed' });
  });

  it('has its result uploaded after the sample that shows the new state', async t => {
    const site = await startConnectedSite(t, options);
    await site.sendCommand(CHARGE_COMMAND);
    const resultIndex = site.backend.uploads.findIndex(({ path }) => path.endsWith('/result'));
    assert.equal(site.backend.uploads[resultIndex - 1].body.samples[0].mode, 'manual');
  });
});

describe('with the backend down', () => {
  it('a manual charge ends on time and the prior mode returns', async t => {
    const site = await startConnectedSite(t);
    await site.sendCommand(CHARGE_COMMAND);
    site.setBackendDown(true);
    site.clock.advanceTime(30 * MINUTE_MS);
    await site.waitForPower(powerKW => powerKW < 0);
    assert.equal(Math.round(site.simulator.getState().socPct), 64);
  });

  it('overheating ends a forced charge, and the alarm arrives after reconnection', async t => {
    const site = await startConnectedSite(t);
    await site.sendCommand(CHARGE_COMMAND);
    site.setBackendDown(true);
    site.simulator.setState({ tempC: 47 });
    await site.waitForPower(powerKW => powerKW < 0);
    assert.deepEqual(site.backend.listUploaded('alarms'), []);

    site.setBackendDown(false);
    const alarm = await waitUntil(() =>
      site.backend.listUploaded('alarms').find(({ code }) => code === 'CHARGE_BLOCKED_HOT'),
    );
    assert.equal(alarm.params.tempC, 47.8);
  });

  it('a slot runs, and its result arrives after reconnection', async t => {
    const slots = [buildSlot({ startMinute: 10, endMinute: 25 })];
    const site = await startConnectedSite(t, { config: { slots } });
    await site.sendCommand({ type: 'setMode', mode: 'arbitrage' });
    site.setBackendDown(true);
    site.clock.advanceTime(10 * MINUTE_MS);
    await site.waitForPower(powerKW => powerKW > 0);

    site.setBackendDown(false);
    const result = await waitUntil(() => site.backend.listUploaded('results')[0]);
    assert.deepEqual([result.slotId, result.status], [slots[0].id, 'running']);
  });
});
