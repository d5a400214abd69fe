import { SECOND_MS } from '@komora/domain/time';
import pg from 'pg';

const { DATE, INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;
const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ);

// Rows arrive in the API's representation: ISO instants, YYYY-MM-DD dates and plain numbers.
const types = new pg.TypeOverrides();
types.setTypeParser(TIMESTAMPTZ, text => parseTimestamp(text).toISOString());
types.setTypeParser(DATE, String);
types.setTypeParser(INT8, Number);
types.setTypeParser(NUMERIC, Number);

export function createPool({ databaseUrl, databasePoolSize }, logger) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: databasePoolSize,
    connectionTimeoutMillis: 5 * SECOND_MS,
    // Frees a connection whose server disappeared without a TCP reset.
    query_timeout: 60 * SECOND_MS,
    // Cost estimates over many partitions would trigger JIT compilation, which takes longer than
    // any query here.
    options: '-c jit=off',
    types,
  });
  // An 'error' event without a listener ends the process. The pool discards the broken client by
  // itself, and repeats the client's event if that client was idle.
  pool.on('connect', client => {
    client.on('error', error => logger.warn({ error }, 'Database connection lost'));
  });
  pool.on('error', () => {});
  return pool;
}
