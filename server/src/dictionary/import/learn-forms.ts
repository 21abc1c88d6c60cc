import type { Language } from '@wordwren/core';

import { addTo, groupBy, tally, uniqueBy } from '../collections';
import type { FormRow } from '../full/rows';
import { looseKey } from '../word-keys';
import type { Corpus, CorpusSentence } from './corpus';
import { canPlay } from './english-role';
import { patternOf } from './inflection-pattern';
import { UNINFLECTED_LANGUAGES } from './listed-forms';
import type { PairTable } from './pair-table';

const SENTENCES_A_TOKEN = 20;
/** The least share of a token's sentences whose English must have the base's meaning. */
const MIN_AGREEMENT = 0.3;
/** How many words must change in the same way. A headword is more likely derived than inflected. */
const MIN_SUPPORT = { longVerb: 2, unknownToken: 6, headword: 30 };
/** Verbs have too many endings for each to be common, so a stem this long vouches for them. */
const LONG_STEM_LENGTH = 5;

type Guess = { form: string; base: string; pattern: string; agreement: number };

function sentencesByBaselessToken({ sentences }: Corpus): Map<string, CorpusSentence[]> {
  const byToken = new Map<string, CorpusSentence[]>();
  for (const sentence of sentences) {
    for (const { text, bases } of sentence.tokens) {
      const isWanted = (byToken.get(text)?.length ?? 0) < SENTENCES_A_TOKEN;
      if (isWanted && bases.length === 0) addTo(byToken, text, sentence);
    }
  }
  return byToken;
}

function guessBases(form: string, sentences: CorpusSentence[], lang: Language): Guess[] {
  const formKey = looseKey(form);
  const meanings = groupBy(
    sentences.flatMap(({ englishUses }) => englishUses),
    ({ word }) => word,
  );
  const guesses: Guess[] = [];
  for (const [english, uses] of meanings) {
    if (uses.length < MIN_AGREEMENT * sentences.length) continue;
    for (const pair of english.pairs) {
      const { text, key, plainVerb } = pair.word;
      const [base, baseKey] = plainVerb ? [plainVerb, looseKey(plainVerb)] : [text, key];
      const pattern = patternOf(formKey, baseKey, pair.partOfSpeech, lang);
      if (!pattern || baseKey.includes(' ')) continue;
      const fitting = uses.filter((use) => canPlay(pair, use));
      const agreement = Math.min(1, fitting.length / sentences.length);
      if (agreement >= MIN_AGREEMENT) guesses.push({ form, base, pattern, agreement });
    }
  }
  return guesses;
}

function supportNeeded({ form, base, pattern }: Guess, headwords: Set<string>): number {
  if (headwords.has(form)) return MIN_SUPPORT.headword;
  const [formStem, baseStem] = [form, base].map((text) =>
    looseKey(text).slice(0, LONG_STEM_LENGTH),
  );
  const isLongVerb = pattern.startsWith('verb') && formStem === baseStem;
  return isLongVerb ? MIN_SUPPORT.longVerb : MIN_SUPPORT.unknownToken;
}

/**
 * Finds the inflections that the sources do not list. A token is a form of a word if it has the
 * word's stem, its sentences have the word's meaning, and several words change in the same way.
 */
export function learnForms(corpus: Corpus, { words }: PairTable): FormRow[] {
  const { lang } = corpus;
  if (lang === 'ja' || UNINFLECTED_LANGUAGES.includes(lang)) return [];

  const headwords = new Set(Array.from(words.keys(), (word) => word.toLowerCase()));
  const guesses = [...sentencesByBaselessToken(corpus)].flatMap(([form, sentences]) =>
    guessBases(form, sentences, lang),
  );
  const ofUnknownTokens = guesses.filter(({ form }) => !headwords.has(form));
  const wordCounts = tally(
    uniqueBy(ofUnknownTokens, ({ base, pattern }) => base + pattern).map(({ pattern }) => pattern),
  );
  const support = ({ pattern }: Guess) => wordCounts.get(pattern) ?? 0;
  const likeliestFirst = guesses
    .filter((guess) => support(guess) >= supportNeeded(guess, headwords))
    .sort((a, b) => b.agreement - a.agreement || support(b) - support(a));
  return uniqueBy(likeliestFirst, ({ form }) => form).map(({ form, base }) => ({
    form,
    base,
    inflected: true,
  }));
}
