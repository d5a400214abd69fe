-- Up Migration

-- One row per official outage or price source.
CREATE TABLE source_statuses (
  source_id text PRIMARY KEY,
  last_success_at timestamptz,
  last_error_at timestamptz,
  last_error text,
  -- Failures since the last success.
  failure_count integer NOT NULL DEFAULT 0
);

-- The result of the last successful fetch for a region.
CREATE TABLE outage_regions (
  region_id text PRIMARY KEY,
  outage_groups text[] NOT NULL,
  notice text,
  -- What the source's parser keeps between fetches.
  parser_state jsonb,
  fetched_at timestamptz NOT NULL
);

CREATE TABLE outage_days (
  region_id text NOT NULL REFERENCES outage_regions ON DELETE CASCADE,
  outage_group text NOT NULL,
  -- The calendar date in Kyiv.
  date date NOT NULL,
  status text NOT NULL CHECK (status IN ('scheduled', 'noOutages', 'unpublished', 'emergency')),
  -- [{start, end, kind}] with UTC instants; parts on both sides of midnight are merged on reading.
  windows jsonb NOT NULL,
  PRIMARY KEY (region_id, outage_group, date)
);

-- Windows that an owner enters where no source is connected.
CREATE TABLE marked_outage_windows (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
  start_at timestamptz NOT NULL,
  end_at timestamptz NOT NULL CHECK (end_at > start_at)
);
CREATE INDEX ON marked_outage_windows (site_id, start_at);

-- Sites whose operator changed its list of groups after their group was chosen.
CREATE TABLE unconfirmed_outage_groups (
  site_id uuid PRIMARY KEY REFERENCES sites ON DELETE CASCADE
);

CREATE INDEX ON sites (region_id, outage_group);
