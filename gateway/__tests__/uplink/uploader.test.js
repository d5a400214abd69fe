import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { INITIAL_STATE } from '../../src/storage/initialState.js';
import { openSampleBuffer } from '../../src/storage/sampleBuffer.js';
import { createStateStore } from '../../src/storage/stateStore.js';
import { createBackendConnection } from '../../src/uplink/backendConnection.js';
import { createUploader } from '../../src/uplink/uploader.js';
import { buildConfig, SILENT_LOGGER, START_MS } from '../support/controlBuilders.js';
import { startFakeBackend } from '../support/fakeBackend.js';
import { createManualClock } from '../support/manualClock.js';
import { createStateDirectory } from '../support/stateDirectory.js';

async function createTestUploader(t, { alarms = [], getFailureStatus = () => null } = {}) {
  const clock = createManualClock(START_MS);
  const options = { clock, stateDirectory: createStateDirectory(), logger: SILENT_LOGGER };
  const backend = await startFakeBackend({ clock, config: buildConfig() });
  t.after(backend.close);
  backend.setState({ getFailureStatus });
  const store = createStateStore({ ...options, initialState: INITIAL_STATE });
  store.addToOutbox('alarms', alarms);
  await store.saveStateIfDue();
  const uploader = createUploader({
    connection: createBackendConnection({ backendUrl: backend.url, gatewayKey: 'test-key' }),
    sampleBuffer: openSampleBuffer(options),
    store,
    logger: SILENT_LOGGER,
  });
  return { backend, store, uploader };
}

describe('the uploader', () => {
  it('sends the live sample, then alarms, then the backlog', async t => {
    const { backend, uploader } = await createTestUploader(t, { alarms: [{ id: 1 }] });
    [1, 2, 3].forEach(ts => uploader.requestUpload({ ts }));
    await uploader.uploadPendingData();
    assert.deepEqual(
      backend.uploads.map(upload => upload.body),
      [{ samples: [{ ts: 3 }] }, { alarms: [{ id: 1 }] }, { samples: [{ ts: 1 }, { ts: 2 }] }],
    );
  });

  for (const status of [401, 429, 503]) {
    it(`keeps data that got status ${status} for the next attempt`, async t => {
      const { backend, uploader } = await createTestUploader(t, {
        alarms: [{ id: 1 }],
        getFailureStatus: () => status,
      });
      uploader.requestUpload({ ts: 1 });
      await assert.rejects(uploader.uploadPendingData(), { status });
      backend.setState({ getFailureStatus: () => null });
      await uploader.uploadPendingData();
      assert.equal(backend.uploads.length, 2);
    });
  }

  it('does not repeat acknowledged data', async t => {
    const { backend, uploader } = await createTestUploader(t, { alarms: [{ id: 1 }] });
    uploader.requestUpload({ ts: 1 });
    await uploader.flushCurrentData();
    await uploader.flushCurrentData();
    assert.equal(backend.uploads.length, 2);
  });

  it('discards only the invalid item of a refused batch', async t => {
    const { backend, uploader } = await createTestUploader(t, {
      alarms: [{ id: 1 }, { id: null }, { id: 3 }],
      getFailureStatus: (_path, { alarms }) => alarms.some(alarm => alarm.id === null) && 400,
    });
    await uploader.uploadPendingData();
    assert.deepEqual(backend.listUploaded('alarms'), [{ id: 1 }, { id: 3 }]);
  });

  it('sends alarms while telemetry uploads fail', async t => {
    const { backend, uploader } = await createTestUploader(t, {
      alarms: [{ id: 1 }],
      getFailureStatus: path => path === '/gateway/telemetry' && 500,
    });
    uploader.requestUpload({ ts: 1 });
    await assert.rejects(uploader.uploadPendingData());
    assert.deepEqual(backend.listUploaded('alarms'), [{ id: 1 }]);
  });

  it('withholds an alarm that has not been saved yet', async t => {
    const { backend, store, uploader } = await createTestUploader(t);
    store.addToOutbox('alarms', [{ id: 1 }]);
    await uploader.flushCurrentData();
    assert.deepEqual(backend.uploads, []);
  });
});
