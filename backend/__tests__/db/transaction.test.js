import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { withTransaction } from '../../src/db/transaction.js';
import { insertSite, listSites } from '../../src/repositories/siteRepository.js';
import { startTestBackend } from '../support/testBackend.js';

const { context, stop } = await startTestBackend();
after(stop);

function insertSiteThenRun(sql) {
  return withTransaction(context.pool, async db => {
    await insertSite(db, { name: 'Home', capacityKWh: 10, maxPowerKW: 5 });
    await db.query(sql);
  });
}

describe('withTransaction', () => {
  it('rolls back when the operation fails', async () => {
    await assert.rejects(insertSiteThenRun('SELECT 1 / 0'), /division by zero/);

    assert.deepEqual(await listSites(context.pool), []);
  });

  it('leaves the pool usable when the connection is cut', async () => {
    await assert.rejects(
      insertSiteThenRun('SELECT pg_terminate_backend(pg_backend_pid())'),
      /terminating connection/,
    );

    assert.deepEqual(await listSites(context.pool), []);
  });
});
