import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import net from 'node:net';
import { describe, it } from 'node:test';
import { prepareDraining } from '../../src/utils/drainServer.js';

async function startServer() {
  const server = http.createServer().listen(0, '127.0.0.1');
  const drainServer = prepareDraining(server);
  await once(server, 'listening');
  return { server, drainServer, port: server.address().port };
}

describe('drainServer', () => {
  it('lets an open request finish', async () => {
    const { server, drainServer, port } = await startServer();
    const response = fetch(`http://127.0.0.1:${port}`);
    const [, res] = await once(server, 'request');

    const draining = drainServer();
    res.end('finished');

    assert.equal(await (await response).text(), 'finished');
    await draining;
  });

  it('closes a connection without a request before the deadline', async t => {
    const { server, drainServer, port } = await startServer();
    const closeAllConnections = t.mock.method(server, 'closeAllConnections');
    net.connect(port, '127.0.0.1');
    await once(server, 'connection');

    await drainServer();

    assert.equal(closeAllConnections.mock.callCount(), 0);
  });
});
