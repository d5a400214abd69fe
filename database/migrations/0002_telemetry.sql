-- Up Migration

-- Every upload updates one row. Free space in each page and no index on the updated columns keep
-- those updates heap-only.
CREATE TABLE latest_telemetry (
  site_id uuid PRIMARY KEY REFERENCES sites ON DELETE CASCADE,
  ts timestamptz NOT NULL,
  sample json NOT NULL,
  -- Time of the oldest sample that the rollups do not include yet.
  pending_rollup_from timestamptz,
  -- The SOC for which low-SOC alarms were last evaluated. It commits together with those alarms.
  evaluated_soc_pct double precision
) WITH (fillfactor = 50);

-- The partitioned tables have no foreign key, which would cost a lookup per inserted row. A job
-- creates their partitions ahead of time and drops expired ones. Each default partition takes the
-- rows that have no other, so an upload never depends on that job.
CREATE TABLE telemetry_samples (
  site_id uuid NOT NULL,
  ts timestamptz NOT NULL,
  soc_pct real,
  voltage_v real,
  current_a real,
  power_kw real,
  load_power_kw real,
  temp_c real,
  cell_temp_min_c real,
  cell_temp_max_c real,
  inverter_temp_c real,
  soh_pct real,
  grid_online boolean,
  PRIMARY KEY (site_id, ts)
) PARTITION BY RANGE (ts);

CREATE TABLE telemetry_samples_default PARTITION OF telemetry_samples DEFAULT;

-- A mean is stored as a sum and a count, so that buckets merge exactly when readings are missing.
CREATE TABLE telemetry_rollups_5m (
  site_id uuid NOT NULL,
  -- Start of the bucket.
  ts timestamptz NOT NULL,
  sample_count integer NOT NULL,
  temp_count integer NOT NULL,
  temp_sum_c real,
  temp_min_c real,
  temp_max_c real,
  soc_count integer NOT NULL,
  soc_sum_pct real,
  soc_min_pct real,
  soc_max_pct real,
  power_count integer NOT NULL,
  power_sum_kw real,
  power_min_kw real,
  power_max_kw real,
  load_count integer NOT NULL,
  load_sum_kw real,
  soh_min_pct real,
  charged_kwh real NOT NULL,
  discharged_kwh real NOT NULL,
  outage_seconds real NOT NULL,
  PRIMARY KEY (site_id, ts)
) PARTITION BY RANGE (ts);

CREATE TABLE telemetry_rollups_5m_default PARTITION OF telemetry_rollups_5m DEFAULT;

CREATE TABLE telemetry_rollups_1h (LIKE telemetry_rollups_5m INCLUDING ALL) PARTITION BY RANGE (ts);

CREATE TABLE telemetry_rollups_1h_default PARTITION OF telemetry_rollups_1h DEFAULT;
