import { crc32 } from 'node:zlib';

import type { Language } from '@wordwren/core';

import { toSimplified } from './spelling';

const ENGLISH_LABEL = 'eng';

/** Translations of one English sentence have the same `id` in every language. */
export type Sentence = { id: number; english: string; text: string };

/** Reads `label, label, sentence, sentence`, separated by tabs, with English on either side. */
export function parseSentences(line: string, lang: Language, label: string): Sentence | undefined {
  const [firstLabel = '', secondLabel = '', first, second] = line.split('\t');
  const byLabel = { [firstLabel]: first?.trim(), [secondLabel]: second?.trim() };
  const { [ENGLISH_LABEL]: english, [label]: text } = byLabel;
  if (!english || !text) return undefined;
  const signedHash = crc32(english) | 0;
  return { id: signedHash, english, text: lang === 'zh' ? toSimplified(text) : text };
}
