import assert from 'node:assert/strict';
import { once } from 'node:events';
import net from 'node:net';
import { describe, it } from 'node:test';
import { readFreePort } from '../../stack/readFreePort.js';

describe('readFreePort', () => {
  it('names the variable to set when the port is in use', async t => {
    const server = net.createServer().listen(0, '127.0.0.1');
    await once(server, 'listening');
    t.after(() => server.close());
    await assert.rejects(readFreePort({}, 'API_PORT', server.address().port), /in use.*API_PORT/);
  });

  it('names the variable when its value is not a port', async () => {
    await assert.rejects(readFreePort({ API_PORT: 'abc' }, 'API_PORT', 0), /Port abc.*API_PORT/);
  });
});
