import { fileURLToPath } from 'node:url';
import { runMigrations as runJobQueueMigrations } from 'graphile-worker';
import { runner as runSchemaMigrations } from 'node-pg-migrate';
import pg from 'pg';

export const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../../../database/migrations', import.meta.url),
);

/**
 * Applies pending migrations and returns their names. Processes that start together wait for one
 * advisory lock, which covers the job queue's schema too.
 */
export async function migrateDatabase(databaseUrl) {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  await client.connect();
  try {
    await client.query(`SELECT pg_advisory_lock(hashtext('komora_migrations'))`);
    await runJobQueueMigrations({ connectionString: databaseUrl });
    const migrations = await runSchemaMigrations({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'schema_migrations',
      singleTransaction: true,
      noLock: true,
      log: () => {},
    });
    return migrations.map(migration => migration.name);
  } finally {
    await client.end();
  }
}
