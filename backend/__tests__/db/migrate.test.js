import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { describe, it } from 'node:test';
import { migrateDatabase, MIGRATIONS_DIRECTORY } from '../../src/db/migrate.js';
import { runConcurrently } from '../support/concurrency.js';
import { createEmptyDatabase } from '../support/testDatabase.js';

describe('migrateDatabase', () => {
  it('applies each migration once when five replicas start together', async t => {
    const database = await createEmptyDatabase();
    t.after(database.drop);

    const appliedNames = await runConcurrently(5, () => migrateDatabase(database.url));

    assert.deepEqual(
      appliedNames.flat().map(name => `${name}.sql`),
      readdirSync(MIGRATIONS_DIRECTORY),
    );
  });
});
