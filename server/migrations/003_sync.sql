-- Devices choose the ids, so every key includes the user: an id names nothing in another account.
-- `seq` is a row's place in its user's sequence of writes, and a stamp is a time in milliseconds.

CREATE TABLE sync_states (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  last_seq bigint NOT NULL,
  stamp_cap bigint NOT NULL,
  profile_stamps jsonb NOT NULL
);

CREATE TABLE applied_changes (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  PRIMARY KEY (user_id, id)
);

CREATE TABLE decks (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  seq bigint NOT NULL,
  -- Null once deleted.
  name text,
  is_favorite boolean NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  name_stamp bigint NOT NULL,
  favorite_stamp bigint NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON decks (user_id, seq);

-- A deleted card keeps none of its text.
CREATE TABLE cards (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  seq bigint NOT NULL,
  deck_id uuid NOT NULL,
  front text,
  back text,
  front_lang text,
  back_lang text,
  lang text,
  reading text,
  gender text,
  example_source text,
  example_target text,
  ease_factor double precision NOT NULL,
  interval_days integer NOT NULL,
  repetitions integer NOT NULL,
  lapses integer NOT NULL,
  due_at timestamptz NOT NULL,
  due_date date NOT NULL,
  created_at timestamptz NOT NULL,
  created_date date NOT NULL,
  updated_at timestamptz NOT NULL,
  text_stamp bigint NOT NULL,
  deck_stamp bigint NOT NULL,
  schedule_stamp bigint NOT NULL,
  is_deleted boolean NOT NULL CHECK (is_deleted = (front IS NULL)),
  went_with_deck boolean NOT NULL,
  PRIMARY KEY (user_id, id),
  FOREIGN KEY (user_id, deck_id) REFERENCES decks DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX ON cards (user_id, seq);
CREATE INDEX ON cards (deck_id, user_id);
CREATE INDEX ON cards (user_id, interval_days) WHERE NOT is_deleted;

-- Each log holds the schedule that it gave, so that undoing one can fall back to another.
CREATE TABLE review_logs (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  seq bigint NOT NULL,
  card_id uuid NOT NULL,
  grade text NOT NULL,
  reviewed_at timestamptz NOT NULL,
  review_date date NOT NULL,
  prev_interval integer NOT NULL,
  new_interval integer NOT NULL,
  ease_factor double precision NOT NULL,
  repetitions integer NOT NULL,
  lapses integer NOT NULL,
  due_at timestamptz NOT NULL,
  due_date date NOT NULL,
  schedule_stamp bigint NOT NULL,
  is_undone boolean NOT NULL,
  PRIMARY KEY (user_id, id),
  FOREIGN KEY (user_id, card_id) REFERENCES cards DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX ON review_logs (user_id, seq);
CREATE INDEX ON review_logs (card_id, user_id, schedule_stamp, seq);
CREATE INDEX ON review_logs (review_date, user_id, card_id) WHERE NOT is_undone;

-- A deleted entry keeps none of its text.
CREATE TABLE history_entries (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  seq bigint NOT NULL,
  source_lang text NOT NULL,
  target_lang text NOT NULL,
  source_text text,
  translated_text text,
  input_mode text NOT NULL,
  warning text,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  stamp bigint NOT NULL,
  is_deleted boolean NOT NULL CHECK (is_deleted = (source_text IS NULL)),
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON history_entries (user_id, seq);
