-- The recording itself is never stored.
CREATE TABLE pronunciation_attempts (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  phrase text NOT NULL,
  transcript text NOT NULL,
  score integer NOT NULL,
  mismatches jsonb NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);
