-- The HTTP validators of the last download of each file that was loaded.
CREATE TABLE reference_downloads (
  file_name text PRIMARY KEY,
  etag text,
  last_modified text
);

-- Holds the newest Big CTY release only. version is the release date as YYYY-MM-DD.
CREATE TABLE country_files (
  version text PRIMARY KEY,
  body text NOT NULL
);

CREATE TABLE lotw_activity (
  callsign text COLLATE "C" PRIMARY KEY,
  last_upload_date date NOT NULL
);
