import { migrateDatabase } from '@komora/backend/src/db/migrate.js';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 3000;
const UNKNOWN_DATABASE_SQLSTATE = '3D000';

async function runQuery(url, sql) {
  const client = new pg.Client({
    connectionString: url.href,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.query(sql);
  } finally {
    await client.end();
  }
}

async function createDatabaseIfMissing(url) {
  try {
    await runQuery(url, 'SELECT 1');
  } catch (error) {
    if (error.code !== UNKNOWN_DATABASE_SQLSTATE) {
      throw error;
    }
    const databaseName = decodeURIComponent(url.pathname.slice(1));
    const maintenanceUrl = Object.assign(new URL(url), { pathname: '/postgres' });
    await runQuery(maintenanceUrl, `CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`);
  }
}

/** Creates the database at `databaseUrl` if it is missing, and migrates it. */
export async function prepareDatabase(databaseUrl) {
  try {
    await createDatabaseIfMissing(new URL(databaseUrl));
  } catch (cause) {
    throw new Error(
      `Cannot use PostgreSQL: ${cause.message || cause.code}\n` +
        'Start PostgreSQL and set DATABASE_URL, in the environment or in backend/.env, to\n' +
        '  postgres://USER:PASSWORD@127.0.0.1:5432/komora\n' +
        'The database is created if USER may create databases.',
      { cause },
    );
  }
  await migrateDatabase(databaseUrl);
}
