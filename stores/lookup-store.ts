import type { TranslationQuery } from '@wordwren/core';
import { create } from 'zustand';

import { resetWithAccount } from './session-store';

/** The tapped word that the word sheet is open on. */
export const useLookupStore = create<{ word: TranslationQuery | null }>(() => ({ word: null }));
resetWithAccount(useLookupStore);

export function openWord(word: TranslationQuery): void {
  useLookupStore.setState({ word });
}

export function closeWord(): void {
  useLookupStore.setState({ word: null });
}
