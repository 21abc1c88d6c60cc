import type { PartOfSpeech } from '@wordwren/core';

import type { Token } from './vocabulary';
import type { Use } from './word-finder';

// "t", "ll" and "d" are what is left of "don't", "I'll" and "I'd".
const BEFORE_VERB =
  /^(i|you|we|they|he|she|who|t|ll|d|will|would|can|could|should|must|may|might|cannot|please|never|always)$/;
const BEFORE_OTHER =
  /^(an?|the|my|your|his|our|their|its|no|some|any|much|many|every|of|in|on|at|for|with|from|very|too|good|new|big)$/;

type Role = 'verb' | 'other' | 'unclear';
export type EnglishUse = Use & { role: Role };

/** Tells "I doubt" from "no doubt", which English spells alike and most languages do not. */
export function roleOf({ word, start }: Use, tokens: Token[]): Role {
  const [before = '', text = ''] = [tokens[start - 1]?.text, tokens[start]?.text];
  if (/(ed|ing)$/.test(text) && !word.text.toLowerCase().startsWith(text)) return 'verb';
  if (BEFORE_OTHER.test(before)) return 'other';
  return BEFORE_VERB.test(before) ? 'verb' : 'unclear';
}

export function canPlay(partOfSpeech: PartOfSpeech, role: Role): boolean {
  if (role === 'verb') return partOfSpeech !== 'noun' && partOfSpeech !== 'name';
  return role === 'unclear' || partOfSpeech !== 'verb';
}
