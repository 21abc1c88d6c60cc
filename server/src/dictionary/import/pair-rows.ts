import type { PairRow } from '../full/rows';
import { isWorthShowing, scorePair, type Scores } from '../ranking';
import type { Evidence } from './gather-evidence';
import type { Pair } from './pair-table';
import { genderOf } from './pair-traits';

const MAX_SYNONYMS = 4;

function ofSameSense({ english, partOfSpeech, listings: [main] }: Pair): Pair[] {
  if (!main) return [];
  return english.pairs.filter(
    (other) =>
      other.partOfSpeech === partOfSpeech &&
      other.listings.some(({ gloss }) => gloss === main.gloss),
  );
}

function ofSameDefinition({ word, mention }: Pair): Pair[] {
  return mention
    ? word.pairs.filter((other) => other.mention?.definition === mention.definition)
    : [];
}

function bestBeside(pair: Pair, peers: Pair[], direction: keyof Scores): Pair[] {
  return peers
    .filter((other) => other !== pair && isWorthShowing(other[direction], pair[direction]))
    .sort((a, b) => b[direction] - a[direction])
    .slice(0, MAX_SYNONYMS);
}

/** Scores each pair, and gives it its synonyms and examples. */
export function* pairRows({ pairs, examples }: Evidence): Generator<PairRow> {
  for (const pair of pairs) Object.assign(pair, scorePair(pair));

  for (const pair of pairs) {
    const { english, word, listings, mention } = pair;
    const synonyms = bestBeside(pair, ofSameSense(pair), 'fromEnglish');
    const englishSynonyms = bestBeside(pair, ofSameDefinition(pair), 'intoEnglish');
    yield {
      english: english.text,
      word: word.text,
      partOfSpeech: pair.partOfSpeech,
      gender: genderOf(pair) ?? null,
      reading: pair.reading ?? word.reading ?? null,
      senses: [...listings.map(({ gloss }) => gloss), pair.learntSense ?? ''].filter(Boolean),
      definition: mention?.definition.text ?? null,
      synonyms: synonyms.map((other) => other.word.text),
      englishSynonyms: englishSynonyms.map((other) => other.english.text),
      exampleIds: examples.idsByPair.get(pair) ?? [],
      fromEnglish: pair.fromEnglish,
      intoEnglish: pair.intoEnglish,
    };
  }
}
