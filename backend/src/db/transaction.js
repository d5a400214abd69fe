/** Runs `operation(db)` in a transaction, which commits if it resolves and rolls back otherwise. */
export async function withTransaction(pool, operation) {
  const client = await pool.connect();
  let rollbackError;
  try {
    await client.query('BEGIN');
    const result = await operation(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(cause => {
      rollbackError = cause;
    });
    throw error;
  } finally {
    // Given an error, the pool destroys the client instead of reusing it.
    client.release(rollbackError);
  }
}
