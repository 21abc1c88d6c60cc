import type { Pair } from './pair-table';
import type { Token } from './vocabulary';
import type { Use } from './word-finder';

// "t", "ll" and "d" are what is left of "don't", "I'll" and "I'd".
const BEFORE_VERB =
  /^(i|you|we|they|he|she|who|t|ll|d|will|would|can|could|should|must|may|might|cannot|please|never|always)$/;
const BEFORE_OTHER =
  /^(an?|the|my|your|his|our|their|its|no|some|any|much|many|every|of|in|on|at|for|with|from|very|too|good|new|big)$/;
const PERSON_AS_OBJECT = /^(me|you|us|him|them)$/;

type Role = 'verb' | 'other' | 'unclear';
export type EnglishUse = Use & { role: Role; hasPersonAsObject: boolean };

/** Tells "I doubt" from "no doubt", which English spells alike and most languages do not. */
function roleOf({ word, start }: Use, tokens: Token[]): Role {
  const [before = '', text = ''] = [tokens[start - 1]?.text, tokens[start]?.text];
  if (/(ed|ing)$/.test(text) && !word.text.toLowerCase().startsWith(text)) return 'verb';
  if (BEFORE_OTHER.test(before)) return 'other';
  return BEFORE_VERB.test(before) ? 'verb' : 'unclear';
}

export function asEnglishUse(use: Use, tokens: Token[]): EnglishUse {
  const hasPersonAsObject = PERSON_AS_OBJECT.test(tokens[use.end]?.text ?? '');
  return Object.assign(use, { role: roleOf(use, tokens), hasPersonAsObject });
}

/** Whether a word could translate this use of an English one. */
export function canPlay(
  { word, partOfSpeech }: Pick<Pair, 'word' | 'partOfSpeech'>,
  { role, hasPersonAsObject }: EnglishUse,
): boolean {
  // The pronoun of "me dijo" is the object of "told me", and makes no reflexive verb.
  if (word.plainVerb && hasPersonAsObject) return false;
  if (role === 'verb') return partOfSpeech !== 'noun' && partOfSpeech !== 'name';
  return role === 'unclear' || partOfSpeech !== 'verb';
}
