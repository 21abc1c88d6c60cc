import type { Change, Deck, Profile } from '@wordwren/core';

import type { CardRecord, HistoryRecord, LogRecord } from './records';
import type { SyncState } from './sync-state';
import { readRecords, type Owner, type TableKey } from './tables';

/** A change named a row that this account does not have. */
export class UnknownRow extends Error {}

/** The rows of one table that a request names, as its changes leave them. */
class Rows<Row extends { id: string }> {
  private readonly stored: Map<string, Row>;
  private readonly written = new Map<string, Row>();

  constructor(rows: Row[]) {
    this.stored = new Map(rows.map((row) => [row.id, row]));
  }

  find(id: string): Row | undefined {
    return this.written.get(id) ?? this.stored.get(id);
  }

  get(id: string): Row {
    const row = this.find(id);
    if (!row) throw new UnknownRow(`${id} is not in this account`);
    return row;
  }

  put(row: Row): void {
    this.written.set(row.id, row);
  }

  changed(): Row[] {
    return [...this.written.values()];
  }

  created(): Row[] {
    return this.changed().filter((row) => !this.stored.has(row.id));
  }
}

/** A request's changes are merged here, so that it costs a few statements whatever its size. */
export type Batch = {
  decks: Rows<Deck>;
  cards: Rows<CardRecord>;
  history: Rows<HistoryRecord>;
  logs: Rows<LogRecord>;
  changedProfile: Partial<Profile>;
  profileStamps: SyncState['profileStamps'];
  stampCap: number;
  updatedAt: string;
};

export type RowIds = Record<TableKey, string[]>;

export function idsNamedBy(changes: Change[]): RowIds {
  return {
    decks: changes.flatMap((change) => ('deckId' in change ? change.deckId : [])),
    cards: changes.flatMap((change) => ('cardId' in change ? change.cardId : [])),
    history: changes.flatMap((change) => ('entryId' in change ? change.entryId : [])),
    logs: changes.flatMap((change) => ('logId' in change ? change.logId : [])),
  };
}

export async function loadBatch(
  owner: Owner,
  ids: RowIds,
  state: SyncState,
  now: Date,
): Promise<Batch> {
  return {
    decks: new Rows(await readRecords<Deck>(owner, 'decks', ids.decks)),
    cards: new Rows(await readRecords<CardRecord>(owner, 'cards', ids.cards)),
    history: new Rows(await readRecords<HistoryRecord>(owner, 'history', ids.history)),
    logs: new Rows(await readRecords<LogRecord>(owner, 'logs', ids.logs)),
    changedProfile: {},
    profileStamps: { ...state.profileStamps },
    // A server whose clock is behind another's must not cap an edit below the version it replaces.
    stampCap: Math.max(now.getTime(), state.stampCap),
    updatedAt: now.toISOString(),
  };
}

/** A device's clock may be far ahead, and its stamp would then beat every later edit. */
export function capStamp({ stampCap }: Batch, stamp: number): number {
  return Math.min(stamp, stampCap);
}
