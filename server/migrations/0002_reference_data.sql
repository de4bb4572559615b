CREATE TABLE lotw_activity (
  callsign text COLLATE "C" PRIMARY KEY,
  last_upload_date date NOT NULL
);
