-- Answers of the DX callbook. A NULL record means that the callbook has no entry for the callsign.
CREATE TABLE dx_cache (
  callsign text COLLATE "C" PRIMARY KEY,
  record jsonb,
  expires_at timestamptz NOT NULL
);
