export async function upsertInstallation(db, { sessionId, token }) {
  await db.query('DELETE FROM installations WHERE token = $2 AND session_id <> $1', [
    sessionId,
    token,
  ]);
  await db.query(
    'INSERT INTO installations (session_id, token) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [sessionId, token],
  );
}

/** Queues each `{alarmId, userId}` for the user's installations and returns their session ids. */
export async function insertPendingNotifications(db, recipients) {
  // The lock makes a concurrent sign-out wait instead of failing the foreign key.
  const { rows } = await db.query(
    `INSERT INTO pending_notifications (session_id, alarm_id)
     SELECT session_id, alarm_id
     FROM unnest($1::uuid[], $2::uuid[]) AS recipients (alarm_id, user_id)
     JOIN sessions USING (user_id)
     JOIN installations ON session_id = sessions.id
     FOR KEY SHARE OF installations
     RETURNING session_id`,
    [recipients.map(({ alarmId }) => alarmId), recipients.map(({ userId }) => userId)],
  );
  return rows.map(row => row.session_id);
}

export async function deletePendingNotifications(db, { sessionId, alarmIds }) {
  await db.query('DELETE FROM pending_notifications WHERE session_id = $1 AND alarm_id = ANY($2)', [
    sessionId,
    alarmIds,
  ]);
}

export async function deletePendingNotificationsBefore(db, { beforeMs }) {
  await db.query(
    'DELETE FROM pending_notifications USING alarms WHERE alarms.id = alarm_id AND ts < $1',
    [new Date(beforeMs)],
  );
}
