import { groupBy, uniqueBy } from '../collections';
import type { SentenceRow } from '../full/rows';
import { isCoarse, isGrim } from '../sources/decency';
import { dice, type Meeting } from './align';
import type { Corpus, CorpusSentence } from './corpus';
import type { Pair } from './pair-table';
import { isCoarseWord } from './pair-traits';
import { joinTokens } from './vocabulary';
import type { WordFinder } from './word-finder';

const IDEAL_LENGTH = 30;
/** Names, quotations and numbers. */
const DISTRACTION = / [A-Z][a-z]|^Tom|"|\d+/g;
const DISTRACTION_COST = 8;
const MIN_WORDS = 2;
const MAX_LENGTH = 100;
/** More than are shown, so that two languages have a chance of sharing one. */
const EXAMPLES_A_PAIR = 60;
/** Below this, two common words have only met by chance. */
const MIN_DICE = 0.004;

export type Examples = { idsByPair: Map<Pair, number[]>; sentences: SentenceRow[] };

function isSuitable({ english, tokens }: CorpusSentence, finder: WordFinder): boolean {
  if (english.length > MAX_LENGTH || english.split(' ').length < MIN_WORDS) return false;
  if (isCoarse(english) || isGrim(english)) return false;
  const uses = finder.usesIn(tokens);
  const coarse = uses.filter(({ word }) => isCoarseWord(word));
  // An everyday token can also be the form of some coarse word.
  return coarse.every(({ start, end }) =>
    uses.some((use) => use.start === start && use.end === end && !coarse.includes(use)),
  );
}

function awkwardnessOf({ english }: CorpusSentence): number {
  const distractions = english.match(DISTRACTION)?.length ?? 0;
  return Math.abs(english.length - IDEAL_LENGTH) + distractions * DISTRACTION_COST;
}

/** Picks short, clean sentences for each pair, the best first. */
export function chooseExamples(aligned: Meeting[], corpus: Corpus, finder: WordFinder): Examples {
  const suitable = corpus.sentences.filter((sentence) => isSuitable(sentence, finder));
  const awkwardness = new Map(suitable.map((sentence) => [sentence, awkwardnessOf(sentence)]));
  const sentences = new Map<number, SentenceRow>();
  const idsByPair = new Map<Pair, number[]>();

  for (const [pair, meetings] of groupBy(aligned, (meeting) => meeting.pair)) {
    if (dice(pair, meetings.length) < MIN_DICE) continue;
    const chosen = uniqueBy(meetings, ({ sentence }) => sentence.text)
      .filter(({ sentence }) => awkwardness.has(sentence))
      .sort((a, b) => (awkwardness.get(a.sentence) ?? 0) - (awkwardness.get(b.sentence) ?? 0))
      .slice(0, EXAMPLES_A_PAIR);
    for (const { sentence, use } of chosen) {
      const { id, english, text, tokens } = sentence;
      const example = sentences.get(id) ?? { id, english, text, forms: {} };
      const texts = tokens.slice(use.start, use.end).map((token) => token.text);
      example.forms[pair.word.text] = joinTokens(texts, corpus.lang);
      sentences.set(id, example);
    }
    idsByPair.set(
      pair,
      chosen.map(({ sentence }) => sentence.id),
    );
  }
  return { idsByPair, sentences: [...sentences.values()] };
}
