-- Up Migration

-- Lets the exclusion constraint on slots compare site_id.
CREATE EXTENSION IF NOT EXISTS btree_gist;

-- An unpublished hour has no row.
CREATE TABLE day_ahead_prices (
  starts_at timestamptz PRIMARY KEY,
  price_uah_per_mwh numeric NOT NULL
);

CREATE TABLE tariff_rates (
  zone text NOT NULL,
  band text NOT NULL,
  rate_uah_per_kwh numeric NOT NULL CHECK (rate_uah_per_kwh >= 0),
  PRIMARY KEY (zone, band)
);

-- Household rates with VAT under Cabinet resolution 632, in force from 2024-06-01.
INSERT INTO tariff_rates (zone, band, rate_uah_per_kwh) VALUES
  ('fixed', 'day', 4.32),
  ('twoZone', 'night', 2.16),
  ('twoZone', 'day', 4.32),
  ('threeZone', 'night', 1.728),
  ('threeZone', 'day', 4.32),
  ('threeZone', 'peak', 6.48);

CREATE TABLE slots (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  action text NOT NULL CHECK (action IN ('charge', 'discharge', 'idle')),
  power_kw double precision NOT NULL CHECK (power_kw >= 0),
  origin text NOT NULL CHECK (origin IN ('user', 'optimiser')),
  plan_reason jsonb,
  -- [{start, end, energyKWh}] from the last forecast before the slot began.
  expected_flows jsonb,
  status text NOT NULL DEFAULT 'planned'
    CHECK (status IN ('planned', 'running', 'done', 'failed', 'skipped')),
  energy_kwh double precision CHECK (energy_kwh >= 0),
  result_code text,
  CHECK (ends_at > starts_at),
  CONSTRAINT slots_do_not_overlap
    EXCLUDE USING gist (site_id WITH =, tstzrange(starts_at, ends_at) WITH &&)
    WHERE (status IN ('planned', 'running'))
);

CREATE INDEX slots_by_site ON slots (site_id, ends_at);
CREATE INDEX active_slots_by_end ON slots (ends_at) WHERE status IN ('planned', 'running');

-- The latest output of the optimiser. A row can always be deleted and calculated again.
CREATE TABLE suggested_plans (
  site_id uuid PRIMARY KEY REFERENCES sites ON DELETE CASCADE,
  plan jsonb NOT NULL
);
