import type { PartOfSpeech } from '@wordwren/core';

/** By the tags of both Wiktionary sets. Affixes, symbols and the like are left out. */
// prettier-ignore
export const TAGGED_PARTS: Partial<Record<string, PartOfSpeech>> = {
  n: 'noun', noun: 'noun', prop: 'name', name: 'name',
  v: 'verb', verb: 'verb', adj: 'adjective', adv: 'adverb',
  pron: 'pronoun', num: 'numeral', conj: 'conjunction', particle: 'particle',
  prep: 'preposition', postp: 'preposition', interj: 'interjection', intj: 'interjection',
  determiner: 'determiner', det: 'determiner', article: 'determiner',
  phrase: 'phrase', proverb: 'phrase', prep_phrase: 'phrase',
  initialism: 'other', acronym: 'other', abbr: 'other', abbrev: 'other', contraction: 'other',
};
