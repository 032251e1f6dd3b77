-- The counts expire within 15 minutes, so they are not carried over.
DROP TABLE password_failures;

-- No foreign key: unknown usernames are counted exactly like known ones.
CREATE TABLE password_failures (
  -- Hashed, because people type passwords into the username field.
  username_hash  text NOT NULL,
  -- A client's network, 'all_networks' or 'session'.
  source         text NOT NULL,
  failure_count  integer NOT NULL,
  window_ends_at timestamptz(3) NOT NULL,
  PRIMARY KEY (username_hash, source)
);
CREATE INDEX ON password_failures (window_ends_at);
