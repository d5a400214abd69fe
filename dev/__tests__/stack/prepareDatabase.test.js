import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createEmptyDatabase } from '@komora/backend/__tests__/support/testDatabase.js';
import { migrateDatabase } from '@komora/backend/src/db/migrate.js';
import { prepareDatabase } from '../../stack/prepareDatabase.js';
import { readFreePort } from '../../stack/readFreePort.js';

describe('prepareDatabase', () => {
  it('creates and migrates a missing database', async t => {
    const database = await createEmptyDatabase();
    await database.drop();
    await prepareDatabase(database.url);
    t.after(database.drop);
    assert.deepEqual(await migrateDatabase(database.url), []);
  });

  it('names DATABASE_URL, but not its password, when no server listens', async () => {
    const port = await readFreePort({}, 'PORT', 0);
    await assert.rejects(prepareDatabase(`postgres://user:s3cret@127.0.0.1:${port}/komora`), {
      message: /^(?!.*s3cret).*ECONNREFUSED.*DATABASE_URL/s,
    });
  });
});
