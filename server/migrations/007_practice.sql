-- `id` is the store's own, so one subscription has one holder.
CREATE TABLE subscriptions (
  id text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  receipt text NOT NULL,
  expires_at timestamptz NOT NULL,
  checked_at timestamptz NOT NULL
);
CREATE INDEX ON subscriptions (user_id);

-- The app makes up the ids below, so each is a key only together with its user.
CREATE TABLE tutor_conversations (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  scenario text NOT NULL,
  lang text NOT NULL,
  native_lang text NOT NULL,
  started_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);

CREATE TABLE tutor_turns (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  conversation_id uuid NOT NULL,
  position bigint GENERATED ALWAYS AS IDENTITY,
  text text NOT NULL,
  reply jsonb NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id),
  FOREIGN KEY (user_id, conversation_id) REFERENCES tutor_conversations ON DELETE CASCADE
);
CREATE INDEX ON tutor_turns (user_id, conversation_id, position);

-- The latest day on which a free user wrote to the tutor.
CREATE TABLE tutor_days (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  date date NOT NULL,
  ends_at timestamptz NOT NULL
);

-- A free message counts until `held_until`: briefly while it waits, to the day's end once answered.
CREATE TABLE tutor_reservations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  turn_id uuid NOT NULL,
  held_until timestamptz NOT NULL
);
CREATE INDEX ON tutor_reservations (user_id);

CREATE TABLE listening_sets (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  lang text NOT NULL,
  native_lang text NOT NULL,
  level text NOT NULL,
  passage text NOT NULL,
  words jsonb NOT NULL,
  questions jsonb NOT NULL,
  right_answers integer[] NOT NULL,
  answers integer[],
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);

CREATE TABLE stories (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  lang text NOT NULL,
  level text NOT NULL,
  title text NOT NULL,
  nodes jsonb NOT NULL,
  current_node_id text NOT NULL,
  completed boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);
