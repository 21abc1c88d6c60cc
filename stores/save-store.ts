import type { Card, CardDraft, CardText, TranslationWarning } from '@wordwren/core';
import { create } from 'zustand';

import { resetWithAccount } from './session-store';

export type SaveRequest = {
  draft: CardDraft;
  /** Those that the user has yet to accept. */
  warnings: TranslationWarning[];
  /** Skips the deck picker where a deck fits. */
  oneTap: boolean;
};

/** A card that stands in the way, and the ways past it that are open. */
export type DuplicateChoice = {
  existing: Card;
  newMeaning?: string;
  onMeaningAdded?: () => void;
  saveAnyway?: () => void;
};

type SaveStep =
  | { name: 'warnings'; request: SaveRequest }
  | { name: 'signIn'; request: SaveRequest }
  | { name: 'deck'; text: CardText }
  | { name: 'duplicate'; choice: DuplicateChoice };

/** What a save is waiting for the user to answer. */
export const useSaveStore = create<{ step: SaveStep | null }>(() => ({ step: null }));
resetWithAccount(useSaveStore);

export function goToSaveStep(step: SaveStep): void {
  useSaveStore.setState({ step });
}

export function endSave(): void {
  useSaveStore.setState({ step: null });
}
