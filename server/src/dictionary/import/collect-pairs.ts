import { scriptOf, type PartOfSpeech } from '@wordwren/core';

import { groupBy, tally, uniqueBy } from '../collections';
import type { Definition } from '../sources/parse-glosses';
import type { EnglishSense, TranslatedSense } from '../sources/parse-translations';
import type { LanguageSources } from '../sources/read-language';
import { soundsLike } from '../sources/readings';
import { PairTable, type Pair, type Word } from './pair-table';

/** The two sets often file the other kinds of word under different parts of speech. */
const DISTINCT_PARTS: PartOfSpeech[] = ['noun', 'verb', 'adjective'];

function senseKey({ english, partOfSpeech, gloss }: EnglishSense): string {
  return `${english}\t${partOfSpeech}\t${gloss}`;
}

function addListings(table: PairTable, { senses, witnessed }: LanguageSources): void {
  const witnessCounts = tally(witnessed.map(senseKey));
  const commonestFirst = senses
    .map((sense) => ({ ...sense, witnesses: witnessCounts.get(senseKey(sense)) ?? 0 }))
    .sort((a, b) => b.witnesses - a.witnesses);
  const byEnglish = groupBy(commonestFirst, ({ english }) => english);
  const lenderOf = ({ see = '', partOfSpeech }: TranslatedSense) =>
    byEnglish.get(see)?.find((other) => other.partOfSpeech === partOfSpeech && !other.see);

  for (const sense of commonestFirst) {
    const { english, partOfSpeech, witnesses } = sense;
    const { terms, gloss } = lenderOf(sense) ?? sense;
    terms.forEach(({ text, gender, perfective, reading, usage }, position) => {
      const pair = table.findOrAdd(english, text, partOfSpeech);
      pair.listings.push({ gloss, position, usage, witnesses, borrowed: Boolean(sense.see) });
      pair.gender ??= gender;
      pair.perfective ||= perfective;
      pair.reading ??= reading;
      pair.word.reading ??= reading;
    });
  }
}

function listedAsOtherPart(pairs: Pair[], partOfSpeech: PartOfSpeech): Pair | undefined {
  if (pairs.some((pair) => pair.partOfSpeech === partOfSpeech)) return undefined;
  return pairs.find(
    (pair) => !DISTINCT_PARTS.includes(partOfSpeech) || !DISTINCT_PARTS.includes(pair.partOfSpeech),
  );
}

function addMentions(
  table: PairTable,
  word: Word,
  definitions: Definition[],
  onlyTransliterates: (term: string) => boolean,
): void {
  if (definitions.length > word.definitions.length) word.definitions = definitions;
  for (const [partOfSpeech, senses] of groupBy(definitions, (sense) => sense.partOfSpeech)) {
    senses.forEach((definition, sensePosition) => {
      definition.terms.forEach((term, termPosition) => {
        if (partOfSpeech !== 'name' && onlyTransliterates(term)) return;
        const pair =
          listedAsOtherPart(table.between(term, word.text), partOfSpeech) ??
          table.findOrAdd(term, word.text, partOfSpeech);
        pair.mention ??= { definition, sensePosition, termPosition };
      });
    });
  }
}

/** Joins what the two Wiktionary sets say about each pair of words. */
export function collectPairs(sources: LanguageSources): PairTable {
  const { lang, senses, witnessed, headwords } = sources;
  const englishWords = groupBy(
    uniqueBy([...senses, ...witnessed], senseKey),
    ({ english }) => english,
  );
  const spellings = new Set(headwords.map(({ word }) => word));
  const table = new PairTable(lang);
  for (const [text, ofWord] of englishWords) table.englishWord(text).senses = ofWord;
  addListings(table, sources);
  for (const headword of headwords) {
    const { word, reading = word } = headword;
    // "Sushi" is English, but "som tam" tells a learner nothing.
    const onlyTransliterates = (term: string) =>
      scriptOf(lang) !== 'Latn' &&
      !englishWords.has(term) &&
      (spellings.has(term) || soundsLike(term, reading));
    for (const [citedAs, definitions] of groupBy(headword.definitions, (sense) => sense.citedAs)) {
      const cited = table.word(citedAs);
      if (citedAs === word) cited.reading ??= headword.reading;
      addMentions(table, cited, definitions, onlyTransliterates);
    }
  }
  return table;
}
