import type { Connection } from './connection';

// Columns are named after the fields in core, so that rows need no renaming.
const FIRST_SCHEMA = `
  CREATE TABLE decks (
    id TEXT PRIMARY KEY,
    name TEXT,
    isFavorite INTEGER NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    nameStamp INTEGER NOT NULL,
    favoriteStamp INTEGER NOT NULL
  );

  CREATE TABLE cards (
    id TEXT PRIMARY KEY,
    deckId TEXT NOT NULL REFERENCES decks,
    front TEXT NOT NULL,
    back TEXT NOT NULL,
    frontLang TEXT NOT NULL,
    backLang TEXT NOT NULL,
    lang TEXT NOT NULL,
    reading TEXT,
    gender TEXT,
    exampleSource TEXT,
    exampleTarget TEXT,
    easeFactor REAL NOT NULL,
    intervalDays INTEGER NOT NULL,
    repetitions INTEGER NOT NULL,
    lapses INTEGER NOT NULL,
    dueAt TEXT NOT NULL,
    dueDate TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    textStamp INTEGER NOT NULL,
    deckStamp INTEGER NOT NULL,
    scheduleStamp INTEGER NOT NULL,
    matchKey TEXT NOT NULL,
    searchText TEXT NOT NULL
  );
  -- Not unique: two offline devices may save one word, and both cards must sync.
  CREATE INDEX cardsByMatchKey ON cards (matchKey);
  CREATE INDEX cardsByDeck ON cards (deckId, createdAt);
  CREATE INDEX cardsByLanguage ON cards (deckId, lang);
  CREATE INDEX gradedCards ON cards (dueDate, dueAt, deckId, intervalDays) WHERE intervalDays > 0;
  CREATE INDEX newCards ON cards (deckId, dueDate, createdAt, intervalDays) WHERE intervalDays = 0;

  -- Logs outlive their card. They never change, so the key can lead with the day, which keeps a
  -- first sync appending rather than writing all over the file.
  CREATE TABLE reviewLogs (
    reviewDate TEXT NOT NULL,
    cardId TEXT NOT NULL,
    id TEXT NOT NULL,
    grade TEXT NOT NULL,
    reviewedAt TEXT NOT NULL,
    prevInterval INTEGER NOT NULL,
    newInterval INTEGER NOT NULL,
    PRIMARY KEY (reviewDate, cardId, id)
  ) WITHOUT ROWID;

  CREATE TABLE reviewDays (date TEXT PRIMARY KEY, cardsReviewed INTEGER NOT NULL) WITHOUT ROWID;

  CREATE TABLE history (
    id TEXT PRIMARY KEY,
    sourceLang TEXT NOT NULL,
    targetLang TEXT NOT NULL,
    sourceText TEXT NOT NULL,
    translatedText TEXT NOT NULL,
    inputMode TEXT NOT NULL,
    warning TEXT,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    stamp INTEGER NOT NULL,
    searchText TEXT NOT NULL
  );
  CREATE INDEX historyByTime ON history (updatedAt);
  CREATE INDEX historyByText ON history (sourceText);

  CREATE TABLE profileFields (id TEXT PRIMARY KEY, json TEXT NOT NULL, stamp INTEGER NOT NULL);

  CREATE TABLE outbox (
    position INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    subjectId TEXT NOT NULL,
    logId TEXT,
    json TEXT NOT NULL,
    isRefused INTEGER NOT NULL DEFAULT 0
  );
  CREATE INDEX outboxBySubject ON outbox (subjectId);

  CREATE TABLE device (
    lastDeckId TEXT,
    clockOffsetMs INTEGER NOT NULL DEFAULT 0,
    cursorJson TEXT NOT NULL DEFAULT 'null',
    hasCaughtUp INTEGER NOT NULL DEFAULT 0,
    rowsExpected INTEGER NOT NULL DEFAULT 0,
    rowsReceived INTEGER NOT NULL DEFAULT 0
  );
  INSERT INTO device DEFAULT VALUES;
`;

/** A released step never changes: add another. */
const MIGRATIONS = [FIRST_SCHEMA];

export async function migrate(connection: Connection): Promise<void> {
  const [stored] = await connection.query<{ user_version: number }>('PRAGMA user_version', []);
  const version = stored?.user_version ?? 0;
  if (version === MIGRATIONS.length) return;
  if (version > MIGRATIONS.length) throw new Error('A newer Wordwren wrote this database');

  for (const step of MIGRATIONS.slice(version)) await connection.execute(step);
  await connection.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
}
