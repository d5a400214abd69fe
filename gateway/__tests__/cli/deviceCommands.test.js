import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { describe, it } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { assertFields } from '../support/assertFields.js';
import { startSimulatedDevice } from '../support/simulatedDevice.js';

const CLI_PATH = fileURLToPath(new URL('../../src/cli/gateway.js', import.meta.url));

function runCommand(commandArguments, simulator) {
  const flags = Object.entries(simulator.deviceOptions).map(([key, value]) => `--${key}=${value}`);
  return promisify(execFile)(process.execPath, [CLI_PATH, ...commandArguments, ...flags]);
}

describe('gateway read', () => {
  it("prints JSON with the API's field names and writes no register", async t => {
    const { simulator } = await startSimulatedDevice(t);
    const { stdout } = await runCommand(['read'], simulator);
    assertFields(JSON.parse(stdout), { online: true, socPct: 50, powerKW: -1, tempC: 22 });
    assert.deepEqual(simulator.writeLog, []);
  });

  it('exits with 1 and names the address when the device is unreachable', async t => {
    const { simulator } = await startSimulatedDevice(t);
    await simulator.close();
    await assert.rejects(runCommand(['read'], simulator), {
      code: 1,
      stdout: '',
      stderr: new RegExp(`127.0.0.1:${simulator.port} failed`),
    });
  });
});

describe('gateway check', () => {
  it('prints every result and exits with 1 when one failed', async t => {
    const { simulator } = await startSimulatedDevice(t);
    await assert.rejects(runCommand(['check', '--backend-url='], simulator), {
      code: 1,
      stdout: /^OK +identity.*^FAILED +backend +GATEWAY_BACKEND_URL/ms,
    });
  });
});
