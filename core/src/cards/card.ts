import { z } from 'zod';

import { genderSchema } from '../dictionary';
import { idSchema, momentSchema, stampSchema } from '../fields';
import { languageSchema } from '../languages';
import type { LocalDate } from '../local-date';
import { MAX_TEXT_LENGTH, MAX_TRANSLATION_LENGTH, userText } from '../text';
import { dueSchema } from './due';
import { NEW_SCHEDULE, scheduleSchema, type CardStatus } from './schedule';

export const MAX_FRONT_LENGTH = MAX_TEXT_LENGTH;
export const MAX_BACK_LENGTH = MAX_TRANSLATION_LENGTH;

/** What a card says. It is edited and synced as one field. */
export const cardTextSchema = z.object({
  front: userText(MAX_FRONT_LENGTH),
  back: userText(MAX_BACK_LENGTH),
  frontLang: languageSchema,
  backLang: languageSchema,
  /** The language being studied. The reading, gender and `exampleSource` belong to that side. */
  lang: languageSchema,
  reading: userText(MAX_BACK_LENGTH).nullable(),
  gender: genderSchema.nullable(),
  exampleSource: userText(MAX_TEXT_LENGTH).nullable(),
  exampleTarget: userText(MAX_TEXT_LENGTH).nullable(),
});
export type CardText = z.infer<typeof cardTextSchema>;

/** Where a grade leaves a card. */
export const reviewStateSchema = z.object({
  ...scheduleSchema.shape,
  ...dueSchema.shape,
  /** The stamp of the log that holds the schedule, or 0 for a new card. */
  scheduleStamp: stampSchema,
});
export type ReviewState = z.infer<typeof reviewStateSchema>;

/** A card that has never been graded is due from when it was saved. */
export function newReviewState(createdAt: string, createdDate: LocalDate): ReviewState {
  return { ...NEW_SCHEDULE, dueAt: createdAt, dueDate: createdDate, scheduleStamp: 0 };
}

export const storedCardSchema = z.object({
  id: idSchema,
  deckId: idSchema,
  ...cardTextSchema.shape,
  ...reviewStateSchema.shape,
  createdAt: momentSchema,
  updatedAt: momentSchema,
  textStamp: stampSchema,
  deckStamp: stampSchema,
});
export type StoredCard = z.infer<typeof storedCardSchema>;

export type Card = StoredCard & { status: CardStatus };
