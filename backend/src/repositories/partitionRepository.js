import { toIsoString } from '@komora/domain/time';

// A partition is named after its table and its first UTC day: telemetry_samples_2027_01_08.
function getPartitionName(table, startMs) {
  return `${table.name}_${toIsoString(startMs).slice(0, 10).replaceAll('-', '_')}`;
}

/**
 * Creating or dropping a partition locks the whole table. Behind a long reader such as pg_dump the
 * statement fails quickly, because every upload would queue behind its lock request. The timeout
 * exceeds the one second after which PostgreSQL cancels an autovacuum that holds the lock.
 */
async function alterPartitions(db, statement) {
  await db.query(`SET LOCAL lock_timeout = '3s'; ${statement}`);
}

/** Lists the start, in epoch ms, of each partition of `table` except the default one. */
export async function listPartitionStartsMs(db, { table }) {
  const { rows } = await db.query(
    `SELECT to_date(right(inhrelid::regclass::text, 10), 'YYYY_MM_DD') AS date
     FROM pg_inherits
     WHERE inhparent = $1::regclass AND inhrelid::regclass::text NOT LIKE '%default'`,
    [table.name],
  );
  return rows.map(row => Date.parse(row.date));
}

export function createPartition(db, { table, startMs }) {
  return alterPartitions(
    db,
    `CREATE TABLE IF NOT EXISTS ${getPartitionName(table, startMs)} PARTITION OF ${table.name}
     FOR VALUES FROM ('${toIsoString(startMs)}') TO ('${toIsoString(startMs + table.partitionMs)}')`,
  );
}

export function dropPartition(db, { table, startMs }) {
  return alterPartitions(db, `DROP TABLE IF EXISTS ${getPartitionName(table, startMs)}`);
}

export async function deleteDefaultPartitionRows(db, { table, beforeMs }) {
  await db.query(`DELETE FROM ${table.name}_default WHERE ts < $1`, [toIsoString(beforeMs)]);
}
