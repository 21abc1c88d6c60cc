import type { InputMode, TranslationQuery } from '@wordwren/core';
import { create } from 'zustand';

import { resetWithAccount } from './session-store';

type TranslateState = {
  /** What the field holds. */
  text: string;
  wasCut: boolean;
  inputMode: InputMode;
  /** The text as it stood at the last pause. */
  askedText: string;
  /** Its result stays on screen while the next one loads. */
  lastAnswered: TranslationQuery | null;
  /** A text that came with its translation, by a swap or from History, and so keeps that sense. */
  known: { text: string; translation: string } | null;
};

export const useTranslateStore = create<TranslateState>(() => ({
  text: '',
  wasCut: false,
  inputMode: 'text',
  askedText: '',
  lastAnswered: null,
  known: null,
}));
resetWithAccount(useTranslateStore);

export function expectTranslation(text: string, translation: string): void {
  useTranslateStore.setState({ known: { text, translation } });
}
