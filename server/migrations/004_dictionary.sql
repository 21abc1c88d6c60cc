-- One row for each English word, part of speech and word of `lang` that translate each other.
CREATE TABLE dictionary_pairs (
  lang text COLLATE "C" NOT NULL,
  english text NOT NULL,
  english_key text COLLATE "C" NOT NULL,
  word text NOT NULL,
  word_key text COLLATE "C" NOT NULL,
  part_of_speech text NOT NULL,
  gender text,
  reading text,
  -- Wiktionary's names for the senses of `english` that list `word`: the same in every language.
  senses json NOT NULL,
  -- The definition of `word` that mentions `english`.
  definition text,
  synonyms json NOT NULL,
  english_synonyms json NOT NULL,
  example_ids json NOT NULL,
  from_english real NOT NULL,
  into_english real NOT NULL
);
CREATE INDEX ON dictionary_pairs (lang, english_key);
CREATE INDEX ON dictionary_pairs (lang, word_key);

-- Inflections and other spellings of a word.
CREATE TABLE dictionary_forms (
  lang text COLLATE "C" NOT NULL,
  form text NOT NULL,
  form_key text COLLATE "C" NOT NULL,
  base text NOT NULL,
  inflected boolean NOT NULL
);
CREATE INDEX ON dictionary_forms (lang, form_key);

CREATE TABLE dictionary_sentences (
  lang text COLLATE "C" NOT NULL,
  -- A hash of `english`, so that its translations share an id.
  id integer NOT NULL,
  english text NOT NULL,
  text text NOT NULL,
  -- How `text` inflects the words that it is an example of.
  forms json NOT NULL,
  PRIMARY KEY (lang, id)
);

CREATE TABLE dictionary_languages (lang text PRIMARY KEY);

-- The server that writes a row here imports the language; the others wait until `retry_at`.
CREATE TABLE dictionary_import_claims (
  lang text PRIMARY KEY,
  retry_at timestamptz NOT NULL
);
