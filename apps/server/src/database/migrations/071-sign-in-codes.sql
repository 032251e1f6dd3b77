-- While must_change_password is true, password_hash is the hash of a sign-in code.
ALTER TABLE users
  ADD COLUMN sign_in_code_expires_at timestamptz(3),
  ADD CHECK (must_change_password = (sign_in_code_expires_at IS NOT NULL));

-- No foreign key: unknown usernames are counted exactly like known ones.
CREATE TABLE password_failures (
  -- Hashed, because people type passwords into the username field.
  username_hash  text PRIMARY KEY,
  failure_count  integer NOT NULL,
  window_ends_at timestamptz(3) NOT NULL
);
CREATE INDEX ON password_failures (window_ends_at);
