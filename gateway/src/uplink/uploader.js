import { EventEmitter, once } from 'node:events';
import { waitUnlessAborted } from '../duration.js';
import { createMutex } from '../mutex.js';

const OUTBOX_BATCH_SIZE = 100;
// The backend allows 600 requests a minute, and the backlog must leave room for commands.
const BACKLOG_INTERVAL_MS = 250;
// Repeating a request that got one of these statuses cannot succeed.
const REFUSAL_STATUSES = [400, 413, 422];

/**
 * Uploads the live sample, the outbox of `store` and the backlog of `sampleBuffer`, in that order.
 * Data is deleted only after the backend has acknowledged it or refused it as invalid.
 */
export function createUploader({ connection, store, sampleBuffer, signal, logger }) {
  const events = new EventEmitter();
  const runExclusive = createMutex();
  let liveSample = null;

  /** Bisects a refused batch, so that one invalid item does not discard the others. */
  async function uploadBatch(sendItems, items) {
    try {
      await sendItems(items);
    } catch (error) {
      if (!REFUSAL_STATUSES.includes(error.status)) {
        throw error;
      }
      if (items.length === 1) {
        logger.error({ err: error }, 'Discarded an item that the backend refused');
        return;
      }
      const middleIndex = Math.ceil(items.length / 2);
      await uploadBatch(sendItems, items.slice(0, middleIndex));
      await uploadBatch(sendItems, items.slice(middleIndex));
    }
  }

  async function sendCommandResults(results) {
    for (const result of results) {
      await connection.sendCommandResult(result).catch(error => {
        // After a database restore the backend may no longer know the command.
        if (error.status !== 404) {
          throw error;
        }
      });
    }
  }

  async function uploadLiveSample() {
    const sample = liveSample;
    if (sample) {
      await uploadBatch(connection.sendSamples, [sample]);
      liveSample = liveSample === sample ? null : liveSample;
    }
  }

  const senderByQueueName = {
    commandResults: sendCommandResults,
    alarms: connection.sendAlarms,
    slotResults: connection.sendSlotResults,
  };

  function listOutboxBatches() {
    return Object.keys(senderByQueueName)
      .map(queueName => ({
        queueName,
        items: store.listOutbox(queueName).slice(0, OUTBOX_BATCH_SIZE),
      }))
      .filter(batch => batch.items.length > 0);
  }

  async function uploadOutboxBatch({ queueName, items }) {
    await uploadBatch(senderByQueueName[queueName], items);
    store.removeFromOutbox(queueName, items);
  }

  /** Rejects if any upload fails, after attempting all of them. */
  async function uploadCurrentData() {
    // The app re-reads telemetry when it sees a command's result. Listing the batches first
    // guarantees that no result overtakes the sample of its cycle.
    const batches = listOutboxBatches();
    const sampleOutcomes = await Promise.allSettled([uploadLiveSample()]);
    const outboxOutcomes = await Promise.allSettled(batches.map(uploadOutboxBatch));
    const failure = [...sampleOutcomes, ...outboxOutcomes].find(outcome => outcome.reason);
    if (failure) {
      throw failure.reason;
    }
  }

  function hasPendingData() {
    return liveSample !== null || listOutboxBatches().length > 0 || !sampleBuffer.isEmpty();
  }

  async function uploadPendingData() {
    while (!hasPendingData()) {
      await once(events, 'data', { signal });
    }
    await runExclusive(uploadCurrentData);
    await sampleBuffer.consumeOldestSegment(samples =>
      uploadBatch(connection.sendSamples, samples),
    );
    if (!sampleBuffer.isEmpty()) {
      await waitUnlessAborted(BACKLOG_INTERVAL_MS, signal);
    }
  }

  /** Moves an unsent live sample to the backlog. */
  function bufferLiveSample() {
    if (liveSample) {
      sampleBuffer.appendSample(liveSample);
      liveSample = null;
    }
  }

  /** Starts uploading the outbox and `sample`, which is null when none is due. */
  function requestUpload(sample) {
    if (sample) {
      bufferLiveSample();
      liveSample = sample;
    }
    events.emit('data');
  }

  return {
    requestUpload,
    bufferLiveSample,
    uploadPendingData,
    flushCurrentData: () => runExclusive(uploadCurrentData),
  };
}
