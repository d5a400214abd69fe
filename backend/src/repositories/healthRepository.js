export async function pingDatabase(db) {
  await db.query('SELECT 1');
}
