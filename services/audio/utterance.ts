import { hasSomethingToSay, type Utterance } from '@wordwren/core';

// Shorter text is made quickly enough, and sounds better in one breath.
const SPLIT_FROM_LENGTH = 120;
const SENTENCE_BREAK = /(?<=[.!?…])\s+(?=[^\s\p{Ll}])|(?<=[。！？؟।۔])|\n/u;

export function utteranceKey({ text, lang }: Utterance): string {
  return `${lang} ${text}`;
}

/** The pieces that are fetched and played in turn, so that long text starts after one sentence. */
export function splitUtterance({ text, lang }: Utterance): Utterance[] {
  const parts = text.length < SPLIT_FROM_LENGTH ? [text] : text.split(SENTENCE_BREAK);
  return parts.filter(hasSomethingToSay).map((part) => ({ text: part.trim(), lang }));
}
