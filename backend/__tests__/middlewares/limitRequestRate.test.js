import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { createTestSite } from '../support/builders.js';
import { countStatuses, runConcurrently } from '../support/concurrency.js';
import { startTestBackend } from '../support/testBackend.js';

const { context, request, requestAs, stop } = await startTestBackend({
  env: { REQUESTS_PER_MINUTE: '3' },
});
after(stop);

describe('limitRequestRate', () => {
  const senders = {
    'a session': ({ owner }) => requestAs(owner).get('/sites'),
    'a gateway key': ({ gateway }) => requestAs(gateway).get('/gateway/config'),
    'an anonymous address': () => request.post('/auth/logout').send({ refreshToken: 'unknown' }),
  };

  for (const [callerKind, sendRequest] of Object.entries(senders)) {
    it(`refuses the excess requests of ${callerKind}`, async () => {
      const home = await createTestSite(context);

      const responses = await runConcurrently(5, () => sendRequest(home));

      assert.equal(countStatuses(responses)[429], 2);
    });
  }

  it('counts each session separately', async () => {
    const { owner: limitedOwner } = await createTestSite(context);
    const { owner } = await createTestSite(context);

    await runConcurrently(4, () => requestAs(limitedOwner).get('/sites'));

    await requestAs(owner).get('/sites').expect(200);
  });
});
