import type {
  Deck,
  HistoryEntry,
  PulledRows,
  ReviewLog,
  StoredCard,
  SyncCursor,
  SyncReply,
} from '@wordwren/core';

import type { RowIds } from './batch';
import { countRows, withRecentFirstGradings } from './first-sync';
import { queryOwned, selectList, TABLES, type Owner, type TableKey } from './tables';

/**
 * A table is read only once those before it are used up. So a device always has a row's parents,
 * and a new device can review long before its logs have all come.
 */
const PULL_ORDER: TableKey[] = ['decks', 'cards', 'history', 'logs'];
/** Rows that hold users' text can be long. */
const MAX_ROWS_A_PAGE = { decks: Infinity, cards: 1000, history: 500, logs: Infinity };
const START: SyncCursor = { decks: 0, cards: 0, history: 0, logs: 0 };

type PageRequest = { cursor: SyncCursor | null; pageRows: number };

/** The rows after `from`, up to and including `to`. */
type Page = { from: SyncCursor; to: SyncCursor; hasMore: boolean };

async function planPage(
  owner: Owner,
  { cursor, pageRows }: PageRequest,
  lastSeq: number,
): Promise<Page> {
  const from = cursor ?? START;
  const to = { ...from };
  let room = pageRows;

  for (const key of PULL_ORDER.filter((table) => from[table] < lastSeq)) {
    const limit = Math.min(room, MAX_ROWS_A_PAGE[key]);
    const [found = { rows: 0, seq: 0 }] = await queryOwned<{ rows: number; seq: number }>(
      owner,
      `SELECT count(*) AS rows, max(seq) AS seq FROM (
         SELECT seq FROM ${TABLES[key].name} WHERE user_id = $1 AND seq > $2 ORDER BY seq LIMIT $3
       ) AS page`,
      [from[key], limit],
    );
    if (found.rows === limit) return { from, to: { ...to, [key]: found.seq }, hasMore: true };
    to[key] = lastSeq;
    room -= found.rows;
  }
  return { from, to, hasMore: false };
}

async function readTable<Row extends { id: string }>(
  owner: Owner,
  key: TableKey,
  { from, to }: Page,
  namedIds: string[],
): Promise<{ kept: Row[]; gone: Row[] }> {
  const kept: Row[] = [];
  const gone: Row[] = [];
  if (from[key] === to[key] && namedIds.length === 0) return { kept, gone };

  const { name, fields, goneWhen } = TABLES[key];
  const owned = `SELECT ${selectList(fields)}, ${goneWhen} AS "isGone" FROM ${name} WHERE user_id = $1`;
  const rows = await queryOwned(
    owner,
    `${owned} AND seq > $2 AND seq <= $3
     UNION ALL ${owned} AND id = ANY($4) AND NOT (seq > $2 AND seq <= $3)`,
    [from[key], to[key], [...new Set(namedIds)]],
  );
  for (const { isGone, ...row } of rows) (isGone ? gone : kept).push(row as Row);
  return { kept, gone };
}

/** The page, with the rows that the request named and the decks of all their cards. */
async function readRows(owner: Owner, page: Page, named: RowIds): Promise<PulledRows> {
  const cards = await readTable<StoredCard>(owner, 'cards', page, named.cards);
  const deckIds = [...named.decks, ...cards.kept.map((card) => card.deckId)];
  const decks = await readTable<Deck>(owner, 'decks', page, deckIds);
  const history = await readTable<HistoryEntry>(owner, 'history', page, named.history);
  const logs = await readTable<ReviewLog>(owner, 'logs', page, named.logs);
  return {
    decks: decks.kept,
    cards: cards.kept,
    deletedCardIds: cards.gone.map(({ id }) => id),
    history: history.kept,
    deletedHistoryIds: history.gone.map(({ id }) => id),
    logs: logs.kept,
    undoneLogs: logs.gone,
  };
}

export async function pullRows(
  owner: Owner,
  request: PageRequest,
  { lastSeq, namedIds, now }: { lastSeq: number; namedIds: RowIds; now: Date },
): Promise<Pick<SyncReply, 'rows' | 'cursor' | 'hasMore' | 'totalRows'>> {
  const isNewDevice = request.cursor === null;
  const extraIds = isNewDevice ? await withRecentFirstGradings(owner, namedIds, now) : namedIds;
  const page = await planPage(owner, request, lastSeq);
  return {
    rows: await readRows(owner, page, extraIds),
    cursor: page.to,
    hasMore: page.hasMore,
    totalRows: isNewDevice ? await countRows(owner) : null,
  };
}
