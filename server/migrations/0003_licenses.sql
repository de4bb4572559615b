-- A weekly ingest rebuilds the tables below, except fcc_ingests, from their columns and indexes in the catalog.
-- They must have no dependent views or foreign keys.

-- One row for each loaded archive. The newest row of a dataset describes the data that is served.
CREATE TABLE fcc_ingests (
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  dataset text NOT NULL CHECK (dataset IN ('licenses', 'applications')),
  period text NOT NULL CHECK (period IN ('weekly', 'daily')),
  archive_created_at timestamptz NOT NULL,
  record_count integer NOT NULL,
  malformed_count integer NOT NULL,
  loaded_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX fcc_ingests_dataset ON fcc_ingests (dataset, id);

-- Every amateur license, ended ones included. id is the FCC's unique_system_identifier. status, oper_class and
-- applicant_type hold the FCC's codes. Absent text is NULL where that is allowed, else the empty string.
CREATE TABLE licenses (
  id integer NOT NULL,
  grant_date date,
  expiry_date date,
  cancellation_date date,
  last_action_date date,
  status text COLLATE "C" NOT NULL,
  callsign text COLLATE "C" NOT NULL,
  previous_callsign text COLLATE "C",
  oper_class text COLLATE "C" NOT NULL,
  state text COLLATE "C" NOT NULL,
  zip text COLLATE "C" NOT NULL,
  -- Empty unless the license is active.
  city_key text COLLATE "C" NOT NULL,
  city text NOT NULL,
  name text NOT NULL,
  applicant_type text NOT NULL,
  street text NOT NULL,
  po_box text,
  attention_line text,
  frn text NOT NULL,
  trustee_callsign text,
  trustee_name text
);
CREATE UNIQUE INDEX licenses_id ON licenses (id);
CREATE INDEX licenses_callsign ON licenses (callsign text_pattern_ops)
  INCLUDE (status, id, grant_date, expiry_date, cancellation_date, last_action_date);
CREATE INDEX licenses_previous_callsign ON licenses (previous_callsign) WHERE previous_callsign IS NOT NULL;

-- A search without a name reads one of these in order, and visits the table only for the page that it returns.
-- A concatenated key is nearly unique in its first eight bytes, which PostgreSQL sorts up to three times faster.
CREATE INDEX licenses_zip ON licenses ((zip || callsign), city_key, state, oper_class)
  INCLUDE (id, zip, callsign) WHERE status = 'A' AND callsign <> '';
CREATE INDEX licenses_city ON licenses (city_key, callsign, state, oper_class)
  INCLUDE (id) WHERE status = 'A' AND callsign <> '';
CREATE INDEX licenses_state ON licenses ((state || callsign), oper_class)
  INCLUDE (id, state, callsign) WHERE status = 'A' AND callsign <> '';
CREATE INDEX licenses_oper_class ON licenses ((oper_class || callsign))
  INCLUDE (id, oper_class, callsign) WHERE status = 'A' AND callsign <> '';

-- A permuted index of the names of active licenses: "Sample, Pat Q" has the keys 'SAMPLE PAT Q' and
-- 'PAT SAMPLE Q'. A prefix longer than shared_prefix_length matches no earlier key of the same license.
CREATE TABLE license_names (
  id integer NOT NULL,
  shared_prefix_length integer NOT NULL,
  name_key text COLLATE "C" NOT NULL,
  oper_class text COLLATE "C" NOT NULL,
  state text COLLATE "C" NOT NULL,
  zip text COLLATE "C" NOT NULL,
  city_key text COLLATE "C" NOT NULL
);
CREATE INDEX license_names_key ON license_names
  (name_key, id, shared_prefix_length, oper_class, state, zip, city_key);

-- Active licenses whose callsign has a newer active license. Lists omit them.
CREATE TABLE superseded_licenses (
  id integer NOT NULL
);

-- The active callsigns grouped by all but their last two characters: W1AW and W1BC are ('W1', 'AW BC ').
CREATE TABLE callsign_stems (
  stem text COLLATE "C" NOT NULL,
  endings text COLLATE "C" NOT NULL
);
CREATE UNIQUE INDEX callsign_stems_stem ON callsign_stems (stem);
