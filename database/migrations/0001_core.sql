-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Both are stored in lower case. Only an email contains "@", so they share one sign-in field.
  login text NOT NULL UNIQUE CHECK (login NOT LIKE '%@%'),
  email text NOT NULL UNIQUE CHECK (email LIKE '%@%'),
  name text NOT NULL,
  password_hash text NOT NULL,
  created_at timestamptz NOT NULL,
  deletion_scheduled_for timestamptz
);

CREATE INDEX users_deletion_index ON users (deletion_scheduled_for)
  WHERE deletion_scheduled_for IS NOT NULL;

-- One row per signed-in device. Deleting the row revokes all of its tokens.
CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  device_name text,
  token_family_hash text NOT NULL UNIQUE,
  -- The newest refresh token that the device is known to hold.
  refresh_token_hash text NOT NULL,
  -- Tokens issued in exchange for it, whose replies may have been lost.
  successor_token_hashes text[] NOT NULL DEFAULT '{}',
  created_at timestamptz NOT NULL,
  last_used_at timestamptz NOT NULL
);

CREATE INDEX sessions_user_index ON sessions (user_id);

CREATE TABLE sites (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  capacity_kwh double precision NOT NULL CHECK (capacity_kwh > 0),
  max_power_kw double precision NOT NULL CHECK (max_power_kw > 0),
  timezone text NOT NULL DEFAULT 'Europe/Kyiv',
  region_id text,
  outage_group text,
  charge_before_outages boolean NOT NULL DEFAULT false,
  price_zone text NOT NULL DEFAULT 'fixed'
    CHECK (price_zone IN ('dayAhead', 'fixed', 'twoZone', 'threeZone')),
  auto_accept_plan boolean NOT NULL DEFAULT false,
  export_allowed boolean NOT NULL DEFAULT false,
  grid_import_limit_kw double precision CHECK (grid_import_limit_kw > 0),
  chemistry text NOT NULL DEFAULT 'lfp' CHECK (chemistry IN ('lfp', 'nmc')),
  -- {condition: {trigger, clear}}; replaces the chemistry's default for each listed condition.
  temperature_threshold_overrides jsonb NOT NULL DEFAULT '{}',
  gateway_config_version integer NOT NULL DEFAULT 1
);

CREATE TABLE site_members (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('owner', 'operator', 'viewer')),
  PRIMARY KEY (user_id, site_id)
);

CREATE INDEX site_members_site_index ON site_members (site_id);

CREATE TABLE gateway_keys (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
  key_hash text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL,
  expires_at timestamptz
);

CREATE INDEX gateway_keys_site_index ON gateway_keys (site_id);

CREATE TABLE commands (
  id uuid PRIMARY KEY,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
  created_by uuid REFERENCES users ON DELETE SET NULL,
  type text NOT NULL CHECK (type IN ('charge', 'discharge', 'idle', 'setMode', 'setLimits')),
  power_kw double precision,
  duration_min integer,
  mode text,
  soc_min integer,
  soc_max integer,
  status text NOT NULL DEFAULT 'pending'
    CHECK (status IN ('pending', 'confirmed', 'rejected', 'timedOut')),
  reason text,
  reason_params jsonb,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  resolved_at timestamptz
);

CREATE UNIQUE INDEX commands_one_pending_per_site ON commands (site_id) WHERE status = 'pending';
CREATE INDEX commands_history_index ON commands (site_id, sequence_number);
CREATE INDEX commands_author_index ON commands (created_by);

-- Counters of rate-limiter-flexible, which prescribes the columns. `expire` is in epoch ms.
CREATE TABLE password_attempts (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
