CREATE TABLE users (
  id                   uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Stored trimmed and in lower case.
  username             text NOT NULL UNIQUE,
  full_name            text NOT NULL,
  role                 text NOT NULL CHECK (role IN ('promoter', 'supervisor')),
  supervisor_id        uuid REFERENCES users,
  active               boolean NOT NULL DEFAULT true,
  email                text,
  password_hash        text NOT NULL,
  must_change_password boolean NOT NULL DEFAULT false,
  last_sync_at         timestamptz(3)
);
CREATE INDEX ON users (supervisor_id);

CREATE TABLE sessions (
  id                 uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id            uuid NOT NULL REFERENCES users,
  refresh_token_hash text NOT NULL UNIQUE,
  expires_at         timestamptz(3) NOT NULL
);
CREATE INDEX ON sessions (user_id);
