import type { Language, PartOfSpeech } from '@wordwren/core';

import { addTo, groupBy, tally, uniqueBy } from '../collections';
import type { FormRow } from '../full/rows';
import { looseKey } from '../word-keys';
import type { Corpus, CorpusSentence } from './corpus';
import { canPlay } from './english-role';
import { UNINFLECTED_LANGUAGES } from './listed-forms';
import type { PairTable } from './pair-table';

const PREFIXING_LANGUAGES: Language[] = ['ar', 'he', 'fa', 'de', 'nl', 'id', 'ms', 'sw', 'tl'];
const MAX_PREFIX_LENGTH = 3;
const MIN_STEM_LENGTH = 3;
/** How many letters an inflection may take off a word's end, and how many it may add. */
const ENDINGS: Partial<Record<PartOfSpeech, { dropped: number; added: number }>> = {
  verb: { dropped: 4, added: 6 },
  noun: { dropped: 1, added: 4 },
  adjective: { dropped: 2, added: 3 },
};
const SENTENCES_A_TOKEN = 20;
/** The least share of a token's sentences whose English must have the base's meaning. */
const MIN_AGREEMENT = 0.3;
/** How many words must change in the same way. A headword is more likely derived than inflected. */
const MIN_SUPPORT = { longVerb: 2, unknownToken: 6, headword: 30 };
/** Verbs have too many endings for each to be common, so a stem this long vouches for them. */
const LONG_STEM_LENGTH = 5;

type Guess = { form: string; base: string; pattern: string; agreement: number };

/** Describes the change from a word to a token, as in `verb - -ar +aba`. */
function patternOf(form: string, base: string, part: PartOfSpeech, lang: Language) {
  const limits = ENDINGS[part];
  const start = form.indexOf(base.slice(0, lang === 'ko' ? 1 : MIN_STEM_LENGTH));
  const maxStart = PREFIXING_LANGUAGES.includes(lang) ? MAX_PREFIX_LENGTH : 0;
  if (!limits || form === base || start < 0 || start > maxStart) return undefined;

  let stemLength = 0;
  while (stemLength < base.length && base[stemLength] === form[start + stemLength]) stemLength++;
  const [dropped, added] = [base.slice(stemLength), form.slice(start + stemLength)];
  if (dropped.length > limits.dropped || added.length > limits.added) return undefined;
  return `${part} ${form.slice(0, start)}- -${dropped} +${added}`;
}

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
    for (const { word, partOfSpeech } of english.pairs) {
      const pattern = patternOf(formKey, word.key, partOfSpeech, lang);
      if (!pattern || word.key.includes(' ')) continue;
      const fitting = uses.filter(({ role }) => canPlay(partOfSpeech, role));
      const agreement = Math.min(1, fitting.length / sentences.length);
      if (agreement >= MIN_AGREEMENT) guesses.push({ form, base: word.text, pattern, agreement });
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
