import assert from 'node:assert/strict';
import { appendFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';
import { DAY_MS } from '@komora/domain/time';
import { DEFAULT_UPLOAD_INTERVAL_MS } from '../../src/startGateway.js';
import { openSampleBuffer } from '../../src/storage/sampleBuffer.js';
import { SILENT_LOGGER } from '../support/controlBuilders.js';
import { createStateDirectory } from '../support/stateDirectory.js';

/** Buffers samples of about 1 kB, the upper bound of a real one, with `index` counting from 0. */
function fillBuffer(sampleCount, limits) {
  const options = { stateDirectory: createStateDirectory(), logger: SILENT_LOGGER, ...limits };
  const buffer = openSampleBuffer(options);
  for (let index = 0; index < sampleCount; index += 1) {
    buffer.appendSample({ index, padding: 'x'.repeat(1000) });
  }
  return { buffer, options };
}

async function drainIndexes(buffer) {
  const indexes = [];
  while (!buffer.isEmpty()) {
    await buffer.consumeOldestSegment(samples =>
      indexes.push(...samples.map(({ index }) => index)),
    );
  }
  return indexes;
}

describe('the sample buffer', () => {
  it('holds 24 h of samples in order across a restart', async () => {
    const sampleCount = DAY_MS / DEFAULT_UPLOAD_INTERVAL_MS;
    const { options } = fillBuffer(sampleCount);
    assert.deepEqual(await drainIndexes(openSampleBuffer(options)), [...Array(sampleCount).keys()]);
  });

  it('deletes the oldest segment past maxBytes', async () => {
    const indexes = await drainIndexes(fillBuffer(300, { maxBytes: 250_000 }).buffer);
    assert.deepEqual([indexes[0], indexes.at(-1)], [100, 299]);
  });

  it('keeps a segment whose upload fails', async () => {
    const { buffer } = fillBuffer(2);
    await assert.rejects(buffer.consumeOldestSegment(() => Promise.reject(new Error('offline'))));
    assert.deepEqual(await drainIndexes(buffer), [0, 1]);
  });

  it('keeps a sample that is appended during an upload', async () => {
    const { buffer } = fillBuffer(2);
    await buffer.consumeOldestSegment(() => buffer.appendSample({ index: 2 }));
    assert.deepEqual(await drainIndexes(buffer), [2]);
  });

  it('loses only the line that a power loss cut short', async () => {
    const { options } = fillBuffer(2);
    appendFileSync(path.join(options.stateDirectory, 'samples-v1', '1.ndjson'), '{"index":2,"pa');
    const buffer = openSampleBuffer(options);
    buffer.appendSample({ index: 3 });
    assert.deepEqual(await drainIndexes(buffer), [0, 1, 3]);
  });

  it('does not throw when the disk fails', () => {
    const { buffer, options } = fillBuffer(1);
    rmSync(options.stateDirectory, { recursive: true });
    assert.doesNotThrow(() => buffer.appendSample({ index: 1 }));
  });
});
