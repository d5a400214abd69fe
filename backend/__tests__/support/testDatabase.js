import { hash, randomBytes } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import pg from 'pg';
import { migrateDatabase, MIGRATIONS_DIRECTORY } from '../../src/db/migrate.js';

const SERVER_URL = process.env.DATABASE_URL || 'postgres://postgres:postgres@127.0.0.1:5432/komora';

function getDatabaseUrl(databaseName) {
  const url = new URL(SERVER_URL);
  url.pathname = databaseName;
  return url.href;
}

/** Runs `operation(client)` on the server's maintenance database. */
export async function withServerClient(operation) {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect();
  try {
    return await operation(client);
  } finally {
    await client.end();
  }
}

async function createDatabase(templateName) {
  const name = `komora_test_${randomBytes(8).toString('hex')}`;
  await withServerClient(client =>
    client.query(`CREATE DATABASE ${name} TEMPLATE ${templateName}`),
  );
  return {
    name,
    url: getDatabaseUrl(name),
    drop: () => withServerClient(client => client.query(`DROP DATABASE ${name} WITH (FORCE)`)),
  };
}

export function createEmptyDatabase() {
  return createDatabase('template0');
}

function hashMigrations() {
  const contents = readdirSync(MIGRATIONS_DIRECTORY).map(fileName =>
    readFileSync(path.join(MIGRATIONS_DIRECTORY, fileName)),
  );
  return hash('sha256', Buffer.concat(contents)).slice(0, 16);
}

/** Migrates one template per revision of the migrations; test files run in parallel and share it. */
async function ensureTemplate(client) {
  const templateName = `komora_template_${hashMigrations()}`;
  await client.query('SELECT pg_advisory_lock(hashtext($1))', [templateName]);
  const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [
    templateName,
  ]);
  if (rowCount === 0) {
    const database = await createEmptyDatabase();
    await migrateDatabase(database.url);
    await client.query(`ALTER DATABASE ${database.name} RENAME TO ${templateName}`);
  }
  return templateName;
}

/** Creates a migrated database on the server at DATABASE_URL and returns `{name, url, drop}`. */
export async function createTestDatabase() {
  return createDatabase(await withServerClient(ensureTemplate));
}
