CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text UNIQUE,
  email_proven boolean NOT NULL DEFAULT false,
  password_hash text,
  native_lang text NOT NULL,
  target_lang text NOT NULL,
  level text NOT NULL,
  daily_goal_xp integer NOT NULL,
  timezone text NOT NULL,
  notify_streak boolean NOT NULL,
  notify_word_of_day boolean NOT NULL,
  notify_achievements boolean NOT NULL,
  notify_leagues boolean NOT NULL,
  notify_favorite_decks boolean NOT NULL,
  reminder_time text NOT NULL,
  pro_until timestamptz,
  created_at timestamptz NOT NULL
);

-- One row for each device that is signed in.
CREATE TABLE sign_ins (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token_hash bytea NOT NULL UNIQUE,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON sign_ins (user_id);

-- The shape that rate-limiter-flexible expects. Unlogged, since a crash may forget counters.
CREATE UNLOGGED TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
