import {
  cleanText,
  historyDraftSchema,
  historyEntrySchema,
  typingStep,
  type HistoryDraft,
  type HistoryEntry,
  type TranslationQuery,
} from '@wordwren/core';

import type { Database, Turn } from './database';
import { nextStamp, queueChanges } from './outbox';
import { searchValues, toSearchText, type SearchPage } from './search';
import { deleteRows, putRows } from './statements';

const ENTRIES = `SELECT ${Object.keys(historyEntrySchema.shape).join()} FROM history`;
const NEWEST_FIRST = 'ORDER BY updatedAt DESC, rowid DESC';

export function putHistory(turn: Turn, entries: HistoryEntry[]): Promise<void> {
  const rows = entries.map((entry) => ({
    ...entry,
    searchText: toSearchText(entry.sourceText, entry.translatedText),
  }));
  return putRows(turn, 'history', rows);
}

async function selectEntry(turn: Turn, query: TranslationQuery): Promise<HistoryEntry | null> {
  const [entry] = await turn.query<HistoryEntry>(
    `${ENTRIES} WHERE sourceText = ? AND sourceLang = ? AND targetLang = ? ${NEWEST_FIRST}`,
    [cleanText(query.text), query.sourceLang, query.targetLang],
  );
  return entry ?? null;
}

async function saveEntries(turn: Turn, entries: HistoryEntry[]): Promise<void> {
  await putHistory(turn, entries);
  await queueChanges(
    turn,
    entries.map(({ id, ...entry }) => ({ kind: 'history.save', entryId: id, entry })),
  );
}

async function deleteEntries(turn: Turn, entries: { id: string }[]): Promise<void> {
  const ids = entries.map(({ id }) => id);
  await deleteRows(turn, 'history', ids);
  await queueChanges(
    turn,
    ids.map((entryId) => ({ kind: 'history.delete', entryId })),
  );
}

/** Keeps one row for each text, and none for the steps by which it was typed. */
export function recordTranslation(db: Database, translation: HistoryDraft): Promise<void> {
  return db.write(async (turn) => {
    const draft = historyDraftSchema.parse(translation);
    const [latest] = await turn.query<HistoryEntry>(`${ENTRIES} ${NEWEST_FIRST} LIMIT 1`);
    const same = await selectEntry(turn, { ...draft, text: draft.sourceText });
    const step = latest && latest.id !== same?.id ? typingStep(latest, draft, turn.now) : null;
    // Going back to a shorter text that is already a row is no sign that the longer was a slip.
    if (latest && same && step === 'longer') await deleteEntries(turn, [latest]);

    const replaced = same ?? (step ? latest : undefined);
    const updatedAt = turn.now.toISOString();
    const entry = {
      ...draft,
      id: replaced?.id ?? turn.newId(),
      createdAt: same?.createdAt ?? updatedAt,
      updatedAt,
      stamp: await nextStamp(turn, replaced?.stamp),
    };
    await saveEntries(turn, [entry]);
  });
}

/** The newest first. The search covers both texts, whatever the case or accents. */
export function listHistory(db: Database, page: SearchPage): Promise<HistoryEntry[]> {
  return db.read((turn) =>
    turn.query<HistoryEntry>(
      `${ENTRIES} WHERE instr(searchText, ?) ${NEWEST_FIRST} LIMIT ? OFFSET ?`,
      searchValues(page),
    ),
  );
}

export function findHistoryEntry(
  db: Database,
  query: TranslationQuery,
): Promise<HistoryEntry | null> {
  return db.read((turn) => selectEntry(turn, query));
}

export function deleteHistoryEntry(db: Database, id: string): Promise<void> {
  return db.write((turn) => deleteEntries(turn, [{ id }]));
}

export function clearHistory(db: Database): Promise<void> {
  return db.write(async (turn) => deleteEntries(turn, await turn.query('SELECT id FROM history')));
}

/** Entries keep their ids, so a move that was cut off half way is safe to repeat. */
export async function adoptHistory(account: Database, guest: Database): Promise<void> {
  const entries = await guest.read((turn) => turn.query<HistoryEntry>(ENTRIES));
  if (entries.length === 0) return;
  await account.write((turn) => saveEntries(turn, entries));
  await guest.write((turn) => deleteEntries(turn, entries));
}
