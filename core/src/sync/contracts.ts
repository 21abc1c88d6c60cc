import { z } from 'zod';

import { deckSchema, reviewLogSchema, storedCardSchema } from '../cards';
import type { Contract } from '../contract';
import { idSchema, stampSchema } from '../fields';
import { historyEntrySchema } from '../history';
import { receivedProfileSchema } from '../profile';

export const MAX_SYNC_CHANGES = 500;
export const MAX_SYNC_BYTES = 2 * 1024 * 1024;

const MAX_PAGE_ROWS = 2500;

const position = z.int().min(0);

/** How far a device has read each table, in the server's sequence for its user. */
const cursorSchema = z.object({
  decks: position,
  cards: position,
  history: position,
  logs: position,
});
export type SyncCursor = z.infer<typeof cursorSchema>;

const pulledRowsSchema = z.object({
  decks: z.array(deckSchema),
  cards: z.array(storedCardSchema),
  deletedCardIds: z.array(idSchema),
  history: z.array(historyEntrySchema),
  deletedHistoryIds: z.array(idSchema),
  logs: z.array(reviewLogSchema),
  undoneLogs: z.array(reviewLogSchema),
});
export type PulledRows = z.infer<typeof pulledRowsSchema>;

export const syncContract = {
  method: 'post',
  path: '/sync',
  access: 'user',
  maxBodyBytes: MAX_SYNC_BYTES,
  input: z.object({
    /** Null on a device's first request. */
    cursor: cursorSchema.nullable(),
    /** Each is checked against `changeSchema` on its own, so that a bad one blocks no other. */
    changes: z.array(z.looseObject({ id: idSchema })).max(MAX_SYNC_CHANGES),
    pageRows: z.int().min(1).max(MAX_PAGE_ROWS).default(MAX_PAGE_ROWS),
  }),
  reply: z.object({
    serverTime: stampSchema,
    /** Every other change of the request is stored. */
    refused: z.array(z.object({ id: idSchema, reason: z.string() })),
    /** The next page, and every row that the changes named. */
    rows: pulledRowsSchema,
    profile: receivedProfileSchema,
    profileStamp: stampSchema,
    cursor: cursorSchema,
    hasMore: z.boolean(),
    /** The rows of all pages, counted only for a device's first request. */
    totalRows: z.int().nullable(),
  }),
} satisfies Contract;

export type SyncRequest = z.input<typeof syncContract.input>;
export type SyncReply = z.output<typeof syncContract.reply>;
