import { addTo, tally } from '../collections';
import type { Corpus, CorpusSentence } from './corpus';
import { canPlay } from './english-role';
import type { Pair } from './pair-table';
import type { Use, WordFinder } from './word-finder';

/** A sentence that has one word of a pair, and whose translation has the other. */
export type Meeting = { pair: Pair; sentence: CorpusSentence; use: Use; englishUse: Use };

/** 1 if the two words always meet, and 0 if they never do. */
export function dice({ english, word }: Pair, meetings: number): number {
  // The constant keeps one chance meeting of two rare words from looking certain.
  return (2 * meetings) / (english.occurrences + word.occurrences + 2);
}

function meetingsIn(sentence: CorpusSentence, uses: Use[]): Meeting[] {
  const englishUses = new Map(sentence.englishUses.map((use) => [use.word, use]));
  const meetings: Meeting[] = [];
  for (const use of uses) {
    for (const pair of use.word.pairs) {
      const englishUse = englishUses.get(pair.english);
      if (englishUse && canPlay(pair.partOfSpeech, englishUse.role))
        meetings.push({ pair, sentence, use, englishUse });
    }
  }
  return meetings;
}

function overlap(a: Use, b: Use): boolean {
  return a.start < b.end && b.start < a.end;
}

/** The same two words, as another part of speech, do not compete. */
function compete(a: Meeting, b: Meeting): boolean {
  if (a.use === b.use && a.englishUse === b.englishUse) return false;
  return overlap(a.use, b.use) || overlap(a.englishUse, b.englishUse);
}

/**
 * Works out which words translate which in each sentence, and counts that on the words and pairs.
 * Where a word could go with several, it goes with the one that it meets most regularly.
 */
export function alignWords({ sentences }: Corpus, finder: WordFinder): Map<Pair, Meeting[]> {
  const possible = sentences.map((sentence) => {
    const uses = finder.usesIn(sentence.tokens);
    for (const { word } of [...uses, ...sentence.englishUses]) word.occurrences++;
    return meetingsIn(sentence, uses);
  });
  const counts = tally(possible.flat().map(({ pair }) => pair));
  const strength = ({ pair }: Meeting) => dice(pair, counts.get(pair) ?? 0);

  const aligned = new Map<Pair, Meeting[]>();
  for (const meetings of possible) {
    const kept: Meeting[] = [];
    for (const meeting of meetings.sort((a, b) => strength(b) - strength(a))) {
      if (kept.some((other) => compete(meeting, other))) continue;
      kept.push(meeting);
      meeting.pair.meetings++;
      addTo(aligned, meeting.pair, meeting);
    }
  }
  return aligned;
}
