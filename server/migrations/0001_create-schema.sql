-- Up Migration

-- Timestamps have millisecond precision, like JavaScript dates, so keyset cursors are exact.

CREATE DOMAIN phone_number AS text CHECK (VALUE ~ '^\+233[1-9][0-9]{8}$');
CREATE DOMAIN latitude AS double precision CHECK (VALUE BETWEEN 4.5 AND 11.2);
CREATE DOMAIN longitude AS double precision CHECK (VALUE BETWEEN -3.3 AND 1.2);
CREATE DOMAIN amount AS numeric(14, 2) CHECK (VALUE >= 0);

CREATE TABLE cities (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  active boolean NOT NULL DEFAULT true,
  center_lat latitude NOT NULL,
  center_lng longitude NOT NULL,
  places_attribution text
);
CREATE UNIQUE INDEX cities_name_key ON cities (lower(name));

CREATE TABLE zones (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  city_id uuid NOT NULL REFERENCES cities,
  name text NOT NULL,
  -- The outer ring, as an array of { lat, lng }.
  polygon jsonb NOT NULL CHECK (jsonb_array_length(polygon) >= 3),
  active boolean NOT NULL DEFAULT true
);
CREATE UNIQUE INDEX zones_name_key ON zones (city_id, lower(name));

CREATE TABLE tariffs (
  city_id uuid PRIMARY KEY REFERENCES cities,
  base_fee amount NOT NULL,
  per_km_fee amount NOT NULL,
  min_fee amount NOT NULL,
  updated_at timestamptz(3) NOT NULL
);

CREATE TABLE places (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  city_id uuid NOT NULL REFERENCES cities,
  name text NOT NULL,
  category text NOT NULL,
  area text NOT NULL,
  lat latitude NOT NULL,
  lng longitude NOT NULL
);
CREATE INDEX places_city_index ON places (city_id, id);

-- A deleted account keeps its row, without personal data, because its batches refer to it.
CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text UNIQUE CHECK (email = lower(email)),
  password_hash text,
  created_at timestamptz(3) NOT NULL,
  erased_at timestamptz(3),
  CONSTRAINT accounts_have_credentials
    CHECK (erased_at IS NOT NULL OR num_nulls(email, password_hash) = 0)
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash bytea NOT NULL UNIQUE,
  account_id uuid NOT NULL REFERENCES accounts,
  last_used_at timestamptz(3) NOT NULL
);
CREATE INDEX sessions_account_index ON sessions (account_id);

-- An account has at most one code; requesting another replaces it.
CREATE TABLE password_resets (
  account_id uuid PRIMARY KEY REFERENCES accounts,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz(3) NOT NULL
);

-- rate-limiter-flexible requires these columns in this order. `expire` is in Unix milliseconds.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE vendors (
  id uuid PRIMARY KEY REFERENCES accounts,
  business_name text NOT NULL CHECK (char_length(business_name) BETWEEN 2 AND 80),
  vendor_type text NOT NULL
    CHECK (vendor_type IN ('restaurant', 'grocery', 'pharmacy', 'ecommerce', 'other')),
  contact_name text CHECK (char_length(contact_name) BETWEEN 2 AND 80),
  contact_phone phone_number,
  city_id uuid NOT NULL REFERENCES cities,
  pickup_lat latitude,
  pickup_lng longitude,
  pickup_address_text text CHECK (char_length(pickup_address_text) <= 200),
  photo_key text,
  approval_status text NOT NULL DEFAULT 'pending'
    CHECK (approval_status IN ('pending', 'approved', 'rejected', 'suspended')),
  rejection_note text CHECK (char_length(rejection_note) <= 500),
  created_at timestamptz(3) NOT NULL,
  erased_at timestamptz(3),
  CONSTRAINT vendors_have_contact_details CHECK (
    erased_at IS NOT NULL OR num_nulls(contact_name, contact_phone, pickup_lat, pickup_lng) = 0
  )
);

CREATE TABLE device_tokens (
  token text PRIMARY KEY,
  vendor_id uuid NOT NULL REFERENCES accounts,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  platform text NOT NULL CHECK (platform IN ('android', 'ios')),
  updated_at timestamptz(3) NOT NULL
);
CREATE INDEX device_tokens_vendor_index ON device_tokens (vendor_id);
CREATE INDEX device_tokens_session_index ON device_tokens (session_id);

CREATE TABLE heroes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  full_name text NOT NULL CHECK (char_length(full_name) BETWEEN 2 AND 80),
  hero_code text NOT NULL,
  phone phone_number NOT NULL,
  city_id uuid NOT NULL REFERENCES cities,
  availability text NOT NULL DEFAULT 'offline'
    CHECK (availability IN ('available', 'busy', 'offline')),
  active boolean NOT NULL DEFAULT true,
  token_hash bytea NOT NULL UNIQUE,
  last_seen_at timestamptz(3)
);
CREATE UNIQUE INDEX heroes_code_key ON heroes (lower(hero_code));
CREATE INDEX heroes_city_index ON heroes (city_id);

CREATE TABLE hero_zones (
  hero_id uuid NOT NULL REFERENCES heroes,
  zone_id uuid NOT NULL REFERENCES zones,
  PRIMARY KEY (hero_id, zone_id)
);

CREATE TABLE batch_reference_counters (
  accra_date date PRIMARY KEY,
  last_number integer NOT NULL
);

CREATE TABLE batches (
  id uuid PRIMARY KEY,
  reference text NOT NULL UNIQUE,
  vendor_id uuid NOT NULL REFERENCES vendors,
  hero_id uuid REFERENCES heroes,
  status text NOT NULL DEFAULT 'draft' CHECK (
    status IN ('draft', 'submitted', 'assigned', 'in_progress', 'completed', 'cancelled')
  ),
  version integer NOT NULL DEFAULT 1,
  pickup_lat latitude,
  pickup_lng longitude,
  pickup_address_text text CHECK (char_length(pickup_address_text) <= 200),
  note text CHECK (char_length(note) <= 500),

  -- Copies that each save of a draft refreshes and that submission freezes.
  city_id uuid NOT NULL REFERENCES cities,
  city_name text NOT NULL,
  base_fee amount NOT NULL,
  per_km_fee amount NOT NULL,
  min_fee amount NOT NULL,

  -- Sums over the batch's stops, updated in the transaction that changes a stop.
  stop_count integer NOT NULL,
  in_transit_count integer NOT NULL DEFAULT 0 CHECK (in_transit_count >= 0),
  delivered_count integer NOT NULL DEFAULT 0 CHECK (delivered_count >= 0),
  failed_count integer NOT NULL DEFAULT 0 CHECK (failed_count >= 0),
  total_cost amount NOT NULL,
  total_cod amount NOT NULL,
  cod_collected amount NOT NULL DEFAULT 0,

  -- The recipients' names and phone numbers, so that a search does not read the stops.
  search_text text NOT NULL DEFAULT '',

  created_at timestamptz(3) NOT NULL,
  submitted_at timestamptz(3),
  assigned_at timestamptz(3),
  accepted_at timestamptz(3),
  started_at timestamptz(3),
  completed_at timestamptz(3),
  cancelled_at timestamptz(3),
  updated_at timestamptz(3) NOT NULL,
  erased_at timestamptz(3),

  CONSTRAINT batches_have_pickup
    CHECK (erased_at IS NOT NULL OR num_nulls(pickup_lat, pickup_lng) = 0),
  CONSTRAINT batches_counters_fit_stop_count
    CHECK (in_transit_count + delivered_count + failed_count <= stop_count),
  CONSTRAINT submitted_batches_have_stops
    CHECK (status IN ('draft', 'cancelled') OR (stop_count > 0 AND submitted_at IS NOT NULL)),
  CONSTRAINT assigned_batches_have_hero CHECK (
    status NOT IN ('assigned', 'in_progress', 'completed') OR num_nulls(hero_id, assigned_at) = 0
  ),
  CONSTRAINT completed_batches_have_no_open_stops CHECK (
    status <> 'completed'
    OR (delivered_count + failed_count = stop_count AND completed_at IS NOT NULL)
  ),
  CONSTRAINT cancelled_batches_have_timestamp
    CHECK ((status = 'cancelled') = (cancelled_at IS NOT NULL))
);
CREATE INDEX batches_vendor_index ON batches (vendor_id, created_at DESC, id DESC);
CREATE INDEX batches_status_index ON batches (vendor_id, status, created_at DESC, id DESC)
  WHERE status <> 'completed';
-- Covers the Dashboard's sums, which would otherwise read a table page for almost every batch.
CREATE INDEX batches_totals_index ON batches (vendor_id, created_at)
  INCLUDE (delivered_count, failed_count, total_cod, cod_collected, total_cost)
  WHERE status NOT IN ('draft', 'cancelled');
-- Finds the batches that were open at some time in a range.
CREATE INDEX batches_completion_index
  ON batches (vendor_id, coalesce(completed_at, 'infinity'), created_at);
CREATE INDEX batches_active_hero_index ON batches (hero_id)
  WHERE status IN ('assigned', 'in_progress');

CREATE FUNCTION assert_vendor_approved() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- FOR SHARE makes a concurrent approval change wait for this transaction.
  PERFORM FROM vendors WHERE id = NEW.vendor_id AND approval_status = 'approved' FOR SHARE;
  IF NOT FOUND THEN
    RAISE check_violation USING
      MESSAGE = format('vendor %s is not approved', NEW.vendor_id),
      CONSTRAINT = 'batches_require_approved_vendor';
  END IF;
  RETURN NEW;
END $$;

CREATE TRIGGER batches_require_approved_vendor BEFORE INSERT ON batches
  FOR EACH ROW EXECUTE FUNCTION assert_vendor_approved();

CREATE TABLE stops (
  id uuid PRIMARY KEY,
  batch_id uuid NOT NULL REFERENCES batches ON DELETE CASCADE,
  sequence integer NOT NULL CHECK (sequence >= 1),
  recipient_name text CHECK (char_length(recipient_name) BETWEEN 2 AND 60),
  recipient_phone phone_number,
  address_text text CHECK (char_length(address_text) BETWEEN 1 AND 200),
  lat latitude,
  lng longitude,
  is_location_approximate boolean NOT NULL DEFAULT false,
  zone_id uuid NOT NULL REFERENCES zones,
  zone_name text NOT NULL,
  distance_km numeric(6, 1) NOT NULL CHECK (distance_km >= 0),
  cost amount NOT NULL,
  cod_amount amount NOT NULL CHECK (cod_amount <= 50000),
  cod_collected amount CHECK (cod_collected <= 50000),
  item_description text CHECK (char_length(item_description) <= 200),
  instructions text CHECK (char_length(instructions) <= 500),
  status text NOT NULL DEFAULT 'pending'
    CHECK (status IN ('pending', 'in_transit', 'delivered', 'failed')),
  failure_reason text CHECK (
    failure_reason IN ('recipient_absent', 'wrong_address', 'refused', 'unreachable', 'other')
  ),
  failure_note text CHECK (char_length(failure_note) <= 500),
  proof_photo_key text,
  status_updated_at timestamptz(3) NOT NULL,
  erased_at timestamptz(3),

  -- Checked at the end of a statement, so that one UPDATE can reorder the stops.
  UNIQUE (batch_id, sequence) DEFERRABLE,
  CONSTRAINT stops_have_recipient CHECK (
    erased_at IS NOT NULL OR num_nulls(recipient_name, recipient_phone, address_text, lat, lng) = 0
  ),
  CONSTRAINT failed_stops_have_reason CHECK ((status = 'failed') = (failure_reason IS NOT NULL)),
  CONSTRAINT delivered_stops_have_photo
    CHECK (status <> 'delivered' OR proof_photo_key IS NOT NULL OR erased_at IS NOT NULL),
  CONSTRAINT only_delivered_stops_collect_cash
    CHECK ((status = 'delivered') = (cod_collected IS NOT NULL))
);
CREATE INDEX stops_wrong_address_index ON stops (recipient_phone)
  WHERE failure_reason = 'wrong_address';

-- Changes after 'pending'. A stop is pending from its batch's submission, which needs no row.
CREATE TABLE stop_status_history (
  stop_id uuid NOT NULL REFERENCES stops ON DELETE CASCADE,
  status text NOT NULL CHECK (status IN ('in_transit', 'delivered', 'failed')),
  changed_at timestamptz(3) NOT NULL,
  PRIMARY KEY (stop_id, status)
);

-- Failed stops by the Accra date on which their batch was created, for the Dashboard.
CREATE TABLE daily_failure_counts (
  vendor_id uuid NOT NULL REFERENCES vendors,
  accra_date date NOT NULL,
  failure_reason text NOT NULL,
  stop_count integer NOT NULL CHECK (stop_count > 0),
  PRIMARY KEY (vendor_id, accra_date, failure_reason)
);

-- Every change to a vendor's recipients replaces `version` first, which also serializes them.
CREATE TABLE recipient_lists (
  vendor_id uuid PRIMARY KEY REFERENCES vendors,
  version uuid NOT NULL DEFAULT gen_random_uuid()
);

-- One row per phone number in the vendor's submitted batches that are not cancelled.
CREATE TABLE recipients (
  vendor_id uuid NOT NULL,
  phone phone_number NOT NULL,
  -- Submitted stops are never deleted, and a foreign key would slow the deletion of draft stops.
  last_stop_id uuid NOT NULL,
  last_used_at timestamptz(3) NOT NULL,
  delivery_count integer NOT NULL CHECK (delivery_count > 0),
  PRIMARY KEY (vendor_id, phone)
);
CREATE INDEX recipients_recency_index ON recipients (vendor_id, last_used_at DESC, last_stop_id);

-- Photos that no row refers to: discarded ones, and uploads whose transaction has not committed.
CREATE TABLE unused_photos (
  key text PRIMARY KEY,
  removable_at timestamptz(3) NOT NULL
);

-- The batch and stop ids of deleted drafts, so that a late request cannot recreate them.
CREATE TABLE tombstones (
  id uuid PRIMARY KEY,
  deleted_at timestamptz(3) NOT NULL
);

CREATE TABLE idempotency_keys (
  vendor_id uuid NOT NULL REFERENCES accounts,
  key text NOT NULL,
  request_hash bytea NOT NULL,
  response json,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (vendor_id, key)
);
CREATE INDEX idempotency_keys_age_index ON idempotency_keys (created_at);
