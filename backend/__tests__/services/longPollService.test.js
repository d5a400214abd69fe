import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { publishTopics } from '../../src/repositories/topicRepository.js';
import { waitForResult } from '../../src/services/longPollService.js';
import { startTestBackend } from '../support/testBackend.js';

const options = { topic: 'test', timeoutMs: 20000 };

const { context, stop } = await startTestBackend();
after(stop);

async function publishAndAwaitDelivery(topic) {
  const delivery = new Promise(resolve => context.notifier.subscribe(topic, resolve));
  await publishTopics(context.pool, [topic]);
  await delivery;
}

describe('waitForResult', () => {
  it('does not miss a publication that arrives during findResult', async t => {
    const findResult = t.mock.fn(() => 'result');
    findResult.mock.mockImplementationOnce(() => publishAndAwaitDelivery(options.topic));

    assert.equal(await waitForResult(context, { ...options, findResult }), 'result');
  });

  it('returns an existing result even with a timeout of 0', async () => {
    const findResult = async () => 'result';

    assert.equal(await waitForResult(context, { ...options, timeoutMs: 0, findResult }), 'result');
  });

  it('returns null for a signal that is already aborted', async () => {
    const findResult = async () => 'result';

    assert.equal(
      await waitForResult(context, { ...options, signal: AbortSignal.abort(), findResult }),
      null,
    );
  });
});
