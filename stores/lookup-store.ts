import type { TranslationQuery } from '@wordwren/core';
import { create } from 'zustand';

import { resetWithAccount } from './session-store';

export type TappedWord = TranslationQuery & {
  /** The translation of the text that the word stands in. */
  counterpart?: string;
};

/** The word that the word sheet is open on. */
export const useLookupStore = create<{ word: TappedWord | null }>(() => ({ word: null }));
resetWithAccount(useLookupStore);

export function openWord(word: TappedWord): void {
  useLookupStore.setState({ word });
}

export function closeWord(): void {
  useLookupStore.setState({ word: null });
}
