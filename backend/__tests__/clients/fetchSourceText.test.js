import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { gzipSync } from 'node:zlib';
import { fetchSourceText } from '../../src/clients/fetchSourceText.js';
import { startSourceServer } from '../support/sourceServer.js';

describe('fetchSourceText', () => {
  it('identifies the client as Komora', async test => {
    const url = await startSourceServer(test, (request, response) =>
      response.end(request.headers['user-agent']),
    );
    assert.match(await fetchSourceText(url), /^Komora\//);
  });

  it('rejects an error status', async test => {
    const url = await startSourceServer(test, (_request, response) =>
      response.writeHead(429).end(),
    );
    await assert.rejects(fetchSourceText(url), { code: 'HTTP_ERROR', message: /429/ });
  });

  it('does not follow a redirect', async test => {
    const url = await startSourceServer(test, (_request, response) =>
      response.writeHead(302, { Location: '/elsewhere' }).end(),
    );
    await assert.rejects(fetchSourceText(url), { code: 'HTTP_ERROR', message: /302/ });
  });

  it('applies maxBytes to the decompressed body', async test => {
    const url = await startSourceServer(test, (_request, response) =>
      response.writeHead(200, { 'Content-Encoding': 'gzip' }).end(gzipSync('a'.repeat(2000))),
    );
    await assert.rejects(fetchSourceText(url, { maxBytes: 1000 }), { code: 'RESPONSE_TOO_LARGE' });
  });

  it('times out on a body that never ends', async test => {
    const url = await startSourceServer(test, (_request, response) => response.write('a'));
    await assert.rejects(fetchSourceText(url, { timeoutMs: 50 }), { code: 'TIMEOUT' });
  });

  it('reports a dropped connection as unreachable', async test => {
    const url = await startSourceServer(test, request => request.socket.destroy());
    await assert.rejects(fetchSourceText(url), { code: 'UNREACHABLE' });
  });
});
