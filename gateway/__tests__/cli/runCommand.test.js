import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import path from 'node:path';
import { describe, it } from 'node:test';
import { promisify } from 'node:util';
import { waitUntil } from '@komora/backend/__tests__/support/concurrency.js';
import { startSimulator } from '@komora/dev/simulator/startSimulator.js';
import { buildConfig } from '../support/controlBuilders.js';
import { startFakeBackend } from '../support/fakeBackend.js';
import { createStateDirectory } from '../support/stateDirectory.js';

const CLI_PATH = path.join(import.meta.dirname, '../../src/cli/gateway.js');

async function spawnGateway(t, env) {
  const simulator = await startSimulator();
  const backend = await startFakeBackend({ clock: Date, config: buildConfig() });
  const exit = promisify(execFile)(process.execPath, [CLI_PATH, 'run'], {
    env: {
      GATEWAY_DRIVER: 'deye-three-phase',
      GATEWAY_TRANSPORT: 'tcp',
      GATEWAY_HOST: simulator.host,
      GATEWAY_PORT: simulator.port,
      GATEWAY_BACKEND_URL: backend.url,
      GATEWAY_KEY: 'test-key',
      GATEWAY_STATE_DIRECTORY: createStateDirectory(),
      ...env,
    },
  });
  t.after(() => Promise.all([exit.child.kill('SIGKILL'), simulator.close(), backend.close()]));
  return { backend, simulator, exit };
}

describe('gateway run', () => {
  it('only monitors by default', async t => {
    const { backend, simulator, exit } = await spawnGateway(t);
    const sample = await waitUntil(() => backend.listUploaded('samples')[0]);
    exit.child.kill('SIGTERM');
    await exit;
    assert.deepEqual([sample.controlState, simulator.writeLog], ['monitoringOnly', []]);
  });

  for (const name of ['GATEWAY_BACKEND_URL', 'GATEWAY_KEY', 'GATEWAY_STATE_DIRECTORY']) {
    it(`exits with 1 and names an empty ${name}`, async t => {
      const { exit } = await spawnGateway(t, { [name]: '' });
      await assert.rejects(exit, { code: 1, stderr: new RegExp(name) });
    });
  }
});
