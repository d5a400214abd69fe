import { NOTIFY_CHANNEL } from '../db/notifier.js';

/** Wakes the long polls on `topics` in every API process, once the transaction of `db` commits. */
export async function publishTopics(db, topics) {
  await db.query('SELECT pg_notify($1, topic) FROM unnest($2::text[]) AS topic', [
    NOTIFY_CHANNEL,
    topics,
  ]);
}
