import { cleanText, type InputMode } from '@wordwren/core';
import { useEffect } from 'react';

import { useTranslateStore } from '@/stores/translate-store';

import { cutToLimit } from './text-limit';

export const TYPING_PAUSE_MS = 600;

export type SourceText = {
  text: string;
  wasCut: boolean;
  askedText: string;
  /** The field has changed since the last pause. */
  isTyping: boolean;
  /** Translates after a pause. */
  type(text: string): void;
  /** Translates at once. */
  enter(text: string, inputMode: InputMode): void;
  askNow(): void;
};

function write(given: string, inputMode: InputMode): void {
  const text = cutToLimit(given);
  useTranslateStore.setState({
    text,
    inputMode,
    wasCut: text !== given,
    ...(cleanText(text) === '' && { askedText: '', lastAnswered: null }),
  });
}

function askNow(): void {
  useTranslateStore.setState(({ text }) => ({ askedText: cleanText(text) }));
}

function enter(text: string, inputMode: InputMode): void {
  write(text, inputMode);
  askNow();
}

export function useSourceText(): SourceText {
  const { text, wasCut, askedText } = useTranslateStore();

  useEffect(() => {
    const pause = setTimeout(askNow, TYPING_PAUSE_MS);
    return () => clearTimeout(pause);
  }, [text]);

  return {
    text,
    wasCut,
    askedText,
    isTyping: cleanText(text) !== askedText,
    type: (typed) => write(typed, 'text'),
    enter,
    askNow,
  };
}
