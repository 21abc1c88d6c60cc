import { tally } from '../collections';
import type { Corpus, CorpusSentence } from './corpus';
import { canPlay, type EnglishUse } from './english-role';
import type { Pair } from './pair-table';
import type { Use, WordFinder } from './word-finder';

/** A word of a sentence, and the word of its English that may translate it. */
export type Link = { use: Use; englishUse: EnglishUse };

/** A sentence that has one word of a pair, and whose translation has the other. */
export type Meeting = Link & { pair: Pair; sentence: CorpusSentence };

/** The words of a sentence and of its English that are not yet known to translate anything. */
export type Unaligned = { sentence: CorpusSentence; uses: Use[]; englishUses: EnglishUse[] };

/** 1 if the two words always meet, and 0 if they never do. */
export function dice({ english, word }: Pick<Pair, 'english' | 'word'>, meetings: number): number {
  // The constant keeps one chance meeting of two rare words from looking certain.
  return (2 * meetings) / (english.occurrences + word.occurrences + 2);
}

/** Finds the dictionary's words in each sentence, and counts that on the words. */
export function countUses({ sentences }: Corpus, finder: WordFinder): Unaligned[] {
  return sentences.map((sentence) => {
    const { tokens, englishUses } = sentence;
    const uses = finder.usesIn(tokens);
    for (const { word } of [...uses, ...englishUses]) word.occurrences++;
    return { sentence, uses, englishUses };
  });
}

function isPartOf(part: Use, whole: Use): boolean {
  return overlap(part, whole) && part.end - part.start < whole.end - whole.start;
}

/** The fuller translation counts alone: "en el extranjero" for "abroad", "afeitarse" for "shave". */
function supersedes(a: Meeting, b: Meeting): boolean {
  if (a.englishUse !== b.englishUse) return false;
  return isPartOf(b.use, a.use) || a.pair.word.plainVerb === b.pair.word.text;
}

function meetingsIn({ sentence, uses, englishUses }: Unaligned): Meeting[] {
  const byEnglish = new Map(englishUses.map((use) => [use.word, use]));
  const meetings: Meeting[] = [];
  for (const use of uses) {
    for (const pair of use.word.pairs) {
      const englishUse = byEnglish.get(pair.english);
      if (englishUse && canPlay(pair, englishUse))
        meetings.push({ pair, sentence, use, englishUse });
    }
  }
  return meetings.filter((meeting) => !meetings.some((other) => supersedes(other, meeting)));
}

function overlap(a: Use, b: Use): boolean {
  return a.start < b.end && b.start < a.end;
}

/** The same two words, as another part of speech, do not compete. */
function compete(a: Link, b: Link): boolean {
  if (a.use === b.use && a.englishUse === b.englishUse) return false;
  return overlap(a.use, b.use) || overlap(a.englishUse, b.englishUse);
}

/** Of one sentence's links, keeps the strongest for each word. */
export function strongestLinks<L extends Link>(links: L[], strength: (link: L) => number): L[] {
  const kept: L[] = [];
  for (const link of links.sort((a, b) => strength(b) - strength(a))) {
    if (!kept.some((other) => compete(link, other))) kept.push(link);
  }
  return kept;
}

function leftOver({ sentence, uses, englishUses }: Unaligned, links: Link[]): Unaligned {
  return {
    sentence,
    uses: uses.filter((use) => !links.some((link) => overlap(link.use, use))),
    englishUses: englishUses.filter((use) => !links.some((link) => overlap(link.englishUse, use))),
  };
}

/**
 * Works out which words translate which in each sentence, and counts that on the pairs.
 * Where a word could go with several, it goes with the one that it meets most regularly.
 */
export function alignWords(sentences: Unaligned[]): { meetings: Meeting[]; left: Unaligned[] } {
  const possible = sentences.map(meetingsIn);
  const counts = tally(possible.flat().map(({ pair }) => pair));
  const kept = possible.map((ofSentence) =>
    strongestLinks(ofSentence, ({ pair }) => dice(pair, counts.get(pair) ?? 0)),
  );
  const meetings = kept.flat();
  for (const { pair } of meetings) pair.meetings++;
  return { meetings, left: sentences.map((open, place) => leftOver(open, kept[place] ?? [])) };
}
