import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { describe, it } from 'node:test';

const SCRIPT = `
  import { waitForStopRequest } from '${import.meta.resolve('../../stack/waitForStopRequest.js')}';
  const timer = setTimeout(() => {}, 20000);
  const stopRequest = waitForStopRequest();
  console.error('started');
  await stopRequest;
  clearTimeout(timer);
  console.log('stopped');`;

describe('waitForStopRequest', () => {
  it('resolves when SIGTERM ends only the parent shell', async () => {
    // The second command keeps the shell from replacing itself with Node.
    const command = '"$0" --input-type=module --eval "$1"; true';
    const shell = spawn('sh', ['-c', command, process.execPath, SCRIPT]);
    const output = text(shell.stdout);
    await once(shell.stderr, 'data');

    shell.kill('SIGTERM');

    assert.equal(await output, 'stopped\n');
  });
});
