import type {
  CardText,
  Change,
  HistoryEntry,
  LocalDate,
  ReviewLog,
  ReviewState,
  StoredCard,
} from '@wordwren/core';

/** The row with these fields null once it is deleted. */
type Erasable<Row, Field extends keyof Row> = Omit<Row, Field> & {
  [Name in Field]: Row[Name] | null;
} & { isDeleted: boolean };

export type CardRecord = Erasable<StoredCard, keyof CardText> & {
  createdDate: LocalDate;
  /** It was deleted only as part of its deck, so a move out of that deck still keeps it. */
  wentWithDeck: boolean;
};

export type LogRecord = ReviewLog & Omit<ReviewState, 'intervalDays'> & { isUndone: boolean };

export type HistoryRecord = Erasable<HistoryEntry, 'sourceText' | 'translatedText'>;

export type ChangeOf<Kind extends Change['kind']> = Extract<Change, { kind: Kind }>;
