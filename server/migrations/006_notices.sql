-- The sign-ins that the server can push to.
CREATE TABLE devices (
  sign_in_id uuid PRIMARY KEY REFERENCES sign_ins ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  platform text NOT NULL,
  token text NOT NULL UNIQUE,
  -- Until this moment the device scheduled its own streak reminders.
  registered_at timestamptz NOT NULL
);
CREATE INDEX ON devices (user_id);

-- One row for each notice and device, until it is sent. They wait here and not in a job's data,
-- which would outlive a deleted user.
CREATE TABLE queued_notices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  sign_in_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
  notice jsonb NOT NULL,
  tries integer NOT NULL DEFAULT 0,
  send_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON queued_notices (send_at);
CREATE INDEX ON queued_notices (user_id);
CREATE INDEX ON queued_notices (sign_in_id);

-- The last day of the user's calendar on which each daily kind was queued.
CREATE TABLE daily_notices (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL,
  date date NOT NULL,
  PRIMARY KEY (user_id, kind)
);
