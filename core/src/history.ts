import { z } from 'zod';

import { idSchema, momentSchema, stampSchema } from './fields';
import { languageSchema } from './languages';
import { MAX_TEXT_LENGTH, MAX_TRANSLATION_LENGTH, userText } from './text';
import { searchForm } from './text-keys';
import { warningSchema } from './translation';

const SAME_RUN_MS = 30_000;

export const historyDraftSchema = z.object({
  sourceLang: languageSchema,
  targetLang: languageSchema,
  sourceText: userText(MAX_TEXT_LENGTH),
  translatedText: userText(MAX_TRANSLATION_LENGTH),
  inputMode: z.enum(['text', 'voice', 'camera']),
  /** The translation's first warning, which must also be accepted to save it from History. */
  warning: warningSchema.nullable().default(null),
});
export type HistoryDraft = z.infer<typeof historyDraftSchema>;
export type InputMode = HistoryDraft['inputMode'];

export const historyEntrySchema = historyDraftSchema.extend({
  id: idSchema,
  createdAt: momentSchema,
  /** When the text was last translated. History is in this order. */
  updatedAt: momentSchema,
  stamp: stampSchema,
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

/** How the draft carries on from an entry that was typed just before it, if it does. */
export function typingStep(
  entry: HistoryEntry,
  draft: HistoryDraft,
  now: Date,
): 'longer' | 'shorter' | null {
  const isSameRun =
    entry.inputMode === 'text' &&
    draft.inputMode === 'text' &&
    entry.sourceLang === draft.sourceLang &&
    entry.targetLang === draft.targetLang &&
    Math.abs(now.getTime() - Date.parse(entry.createdAt)) <= SAME_RUN_MS;
  if (!isSameRun) return null;

  const before = searchForm(entry.sourceText);
  const after = searchForm(draft.sourceText);
  if (after.startsWith(before)) return 'longer';
  return before.startsWith(after) ? 'shorter' : null;
}
