-- Up Migration

CREATE TABLE alarms (
  id uuid PRIMARY KEY,
  site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
  -- Set for low-SOC alarms, which only that user sees.
  user_id uuid REFERENCES users ON DELETE CASCADE,
  source text NOT NULL CHECK (source IN ('bms', 'pcs', 'schedule', 'outage', 'soc')),
  code text NOT NULL,
  severity text NOT NULL CHECK (severity IN ('info', 'warning', 'critical')),
  params jsonb NOT NULL,
  -- Millisecond precision, as in the page cursor.
  ts timestamptz(3) NOT NULL,
  cleared_at timestamptz(3),
  acknowledged_at timestamptz,
  acknowledged_by uuid REFERENCES users ON DELETE SET NULL
);

-- With user_id included, a page is chosen from the index alone.
CREATE INDEX alarms_page_index ON alarms (site_id, ts, id) INCLUDE (user_id);
CREATE INDEX alarms_source_page_index ON alarms (site_id, source, ts, id) INCLUDE (user_id);
CREATE INDEX alarms_active_index ON alarms (site_id) WHERE cleared_at IS NULL;
CREATE INDEX alarms_user_index ON alarms (user_id) WHERE user_id IS NOT NULL;
CREATE INDEX alarms_acknowledger_index ON alarms (acknowledged_by)
  WHERE acknowledged_by IS NOT NULL;

-- Episodes that the backend detects have no id from a gateway to deduplicate them.
CREATE UNIQUE INDEX alarms_one_active_episode ON alarms (site_id, code, coalesce(user_id, site_id))
  WHERE cleared_at IS NULL AND code IN ('LOW_SOC', 'SYSTEM_OFFLINE');

-- The predicate is the domain's isAlarmOpen.
CREATE INDEX alarms_open_index ON alarms (site_id)
  WHERE acknowledged_at IS NULL AND severity <> 'info' AND source <> 'outage';
CREATE VIEW open_alarms AS
  SELECT site_id, user_id FROM alarms
  WHERE acknowledged_at IS NULL AND severity <> 'info' AND source <> 'outage';

-- Only the values that the user has saved; the defaults depend on the user's roles.
CREATE TABLE user_preferences (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  overrides jsonb NOT NULL
);

CREATE TABLE installations (
  session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
  token uuid NOT NULL UNIQUE
);

-- The outbox: a row stays until its installation confirms receipt. A cursor would skip alarms
-- whose transactions commit out of order.
CREATE TABLE pending_notifications (
  session_id uuid NOT NULL REFERENCES installations ON DELETE CASCADE,
  alarm_id uuid NOT NULL REFERENCES alarms ON DELETE CASCADE,
  PRIMARY KEY (session_id, alarm_id)
);

CREATE INDEX pending_notifications_alarm_index ON pending_notifications (alarm_id);
