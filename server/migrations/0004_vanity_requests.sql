-- One row for each callsign that a pending vanity application requests. An amendment or a withdrawal keeps the
-- file number of the application that it replaces, but not its system identifier.
CREATE TABLE vanity_requests (
  file_number text NOT NULL,
  callsign text COLLATE "C" NOT NULL,
  receipt_date date NOT NULL,
  PRIMARY KEY (file_number, callsign)
);

CREATE INDEX vanity_requests_callsign ON vanity_requests (callsign);
