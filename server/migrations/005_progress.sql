-- One row for each activity that was paid for. All the reviews of a day share one row, whose
-- `activity_id` is the date.
CREATE TABLE xp_events (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  source text NOT NULL,
  activity_id text NOT NULL,
  -- The day on the user's calendar. It is never worked out again.
  date date NOT NULL,
  activities integer NOT NULL,
  amount integer NOT NULL,
  -- The week in which the XP counts, if any, and how much of it came too early for that week.
  league_week date,
  earlier_amount integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, source, activity_id)
);
CREATE INDEX ON xp_events (user_id, date);

CREATE TABLE leagues (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  week_start date NOT NULL,
  tier text NOT NULL,
  is_settled boolean NOT NULL DEFAULT false
);
CREATE INDEX ON leagues (week_start, tier, id) WHERE NOT is_settled;

CREATE TABLE league_members (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  week_start date NOT NULL,
  league_id bigint NOT NULL REFERENCES leagues,
  display_name text NOT NULL,
  weekly_xp integer NOT NULL,
  -- Drawn again whenever `weekly_xp` changes, so that a tie goes to who got there first.
  arrival bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  -- Null until the week is settled.
  next_tier text,
  PRIMARY KEY (user_id, week_start)
);
CREATE INDEX ON league_members (league_id);

CREATE TABLE achievements (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  key text NOT NULL,
  unlocked_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, key)
);
