import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createBackendConnection } from '../../src/uplink/backendConnection.js';
import { buildConfig } from '../support/controlBuilders.js';
import { startFakeBackend } from '../support/fakeBackend.js';

const gatewayKey = 'test-key';

// Creating a connection sends no request.
describe('createBackendConnection', () => {
  for (const backendUrl of [
    'https://komora.example',
    ' HTTPS://Komora.example/ ',
    'http://localhost:3000',
    'http://[::1]:3000',
  ]) {
    it(`accepts backendUrl "${backendUrl}"`, () => {
      assert.doesNotThrow(() => createBackendConnection({ backendUrl, gatewayKey }));
    });
  }

  for (const backendUrl of [
    'http://komora.example',
    'http://127.0.0.1.komora.example',
    'komora.example',
    undefined,
  ]) {
    it(`refuses backendUrl "${backendUrl}"`, () => {
      assert.throws(
        () => createBackendConnection({ backendUrl, gatewayKey }),
        /GATEWAY_BACKEND_URL/,
      );
    });
  }

  it('names GATEWAY_KEY when it is missing', () => {
    assert.throws(
      () => createBackendConnection({ backendUrl: 'https://komora.example' }),
      /GATEWAY_KEY/,
    );
  });
});

describe('a request', () => {
  async function connectToFakeBackend(t, { config = buildConfig(), signal } = {}) {
    const backend = await startFakeBackend({ clock: Date, config });
    t.after(backend.close);
    return {
      backend,
      connection: createBackendConnection({ backendUrl: backend.url, gatewayKey, signal }),
    };
  }

  it('rejects with the HTTP status of a failure', async t => {
    const { backend, connection } = await connectToFakeBackend(t);
    backend.setState({ getFailureStatus: () => 401 });
    await assert.rejects(connection.fetchConfig(), { status: 401 });
  });

  it('rejects a malformed config and names the field', async t => {
    const config = buildConfig({ site: { maxPowerKW: null } });
    const { connection } = await connectToFakeBackend(t, { config });
    await assert.rejects(connection.fetchConfig(), /config\.site\.maxPowerKW/);
  });

  it('is cancelled when the gateway stops', async t => {
    const abortController = new AbortController();
    const { connection } = await connectToFakeBackend(t, { signal: abortController.signal });
    const longPoll = connection.pollUpdates(1);
    abortController.abort();
    await assert.rejects(longPoll, /cancelled/);
  });
});
