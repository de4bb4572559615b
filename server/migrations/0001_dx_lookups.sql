-- Answers of the DX callbook. A NULL record means that the callbook has no entry for the callsign.
CREATE TABLE dx_cache (
  callsign text COLLATE "C" PRIMARY KEY,
  record jsonb,
  expires_at timestamptz NOT NULL
);

-- Uncached lookups per client in the current window. client_bucket is 16 bits of a hash of the client's
-- address, so the table identifies nobody and never exceeds 65,536 rows.
CREATE UNLOGGED TABLE dx_quotas (
  client_bucket smallint PRIMARY KEY,
  window_end timestamptz NOT NULL,
  lookup_count integer NOT NULL
);
