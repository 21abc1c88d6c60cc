import type { Language, PartOfSpeech, Term } from '@wordwren/core';

import type { Queryable } from '../../database/pool';
import { groupBy } from '../collections';
import type { Languages } from '../found-entry';
import { isWorthShowing, scoreThroughEnglish, scoreWays } from '../ranking';
import { findPairs } from './queries';
import type { PairRow } from './rows';

const MAX_ENGLISH_LINKS = 5;

/** One translation of a headword, in the direction that was asked for. */
export type Candidate = {
  head: Term;
  headSynonyms: string[];
  partOfSpeech: PartOfSpeech;
  translation: Term;
  /** Names the senses that it translates, its main one first. */
  senseNames: string[];
  gloss: string;
  viaEnglish?: string;
  exampleIds: number[];
  score: number;
};

function termOf({ word, gender, reading }: PairRow): Term {
  return { text: word, gender: gender ?? undefined, reading: reading ?? undefined };
}

/** The remark in "bank (edge of a river)". */
function remarkOf({ definition }: PairRow): string {
  return definition?.match(/\(([\p{Script=Latin} ,;'-]{8,})\)\.?$/u)?.[1] ?? '';
}

function fromEnglish(pair: PairRow): Candidate {
  const gloss = pair.senses[0] ?? (remarkOf(pair) || pair.englishSynonyms.join(', '));
  return {
    head: { text: pair.english },
    headSynonyms: pair.englishSynonyms,
    partOfSpeech: pair.partOfSpeech,
    translation: termOf(pair),
    senseNames: [gloss, ...pair.senses],
    gloss,
    exampleIds: pair.exampleIds,
    score: pair.fromEnglish,
  };
}

function intoEnglish(pair: PairRow): Candidate {
  return {
    head: termOf(pair),
    headSynonyms: pair.synonyms,
    partOfSpeech: pair.partOfSpeech,
    translation: { text: pair.english },
    senseNames: [pair.definition ?? pair.english],
    gloss: remarkOf(pair) || (pair.senses[0] ?? ''),
    exampleIds: pair.exampleIds,
    score: pair.intoEnglish,
  };
}

function sharedSenseOf(first: PairRow, second: PairRow): string | undefined {
  return first.senses.find((sense) => second.senses.includes(sense));
}

/** The English word's translations, best first, but for those known to be of another sense. */
function secondSteps(first: PairRow, onward: PairRow[]): PairRow[] {
  const sameWord = onward.filter(({ english }) => english === first.english);
  const samePart = sameWord.filter(({ partOfSpeech }) => partOfSpeech === first.partOfSpeech);
  const isNounOrVerb = ['noun', 'verb'].includes(first.partOfSpeech);
  const seconds = isNounOrVerb || samePart.length > 0 ? samePart : sameWord;
  if (!seconds.some((second) => sharedSenseOf(first, second))) return seconds;
  return seconds.filter((second) => sharedSenseOf(first, second) || second.senses.length === 0);
}

function throughEnglish(first: PairRow, onward: PairRow[]): Candidate[] {
  return secondSteps(first, onward).map((second, _, [bestSecond = second]) => {
    const sharedSense = sharedSenseOf(first, second);
    const start = intoEnglish(first);
    return {
      ...start,
      translation: termOf(second),
      senseNames: [`${first.english} ${sharedSense ?? ''}`],
      gloss: sharedSense ?? start.gloss,
      viaEnglish: sharedSense ? undefined : first.english,
      exampleIds: first.exampleIds.filter((id) => second.exampleIds.includes(id)),
      score: scoreThroughEnglish({ first, second, bestSecond }, sharedSense !== undefined),
    };
  });
}

function bestLinks(pairs: PairRow[]): PairRow[] {
  return [...groupBy(pairs, ({ word }) => word).values()].flatMap((ofWord) =>
    ofWord
      .filter((pair, _, [best = pair]) => isWorthShowing(pair.intoEnglish, best.intoEnglish))
      .slice(0, MAX_ENGLISH_LINKS),
  );
}

async function onwardCandidates(db: Queryable, pairs: PairRow[], targetLang: Language) {
  const links = bestLinks(pairs);
  const onward = await findPairs(
    db,
    targetLang,
    'english',
    links.map(({ english }) => english),
  );
  const ways = links.map((link) => throughEnglish(link, onward));
  const waysTo = ({ head, translation }: Candidate) =>
    ways.filter((candidates) =>
      candidates.some(
        (other) => other.head.text === head.text && other.translation.text === translation.text,
      ),
    ).length;

  return ways.flatMap((ofLink) => {
    const candidates = ofLink
      .map((candidate) => ({ ...candidate, score: scoreWays(candidate.score, waysTo(candidate)) }))
      .sort((a, b) => b.score - a.score);
    // The English word's other senses are not this word's.
    return candidates.filter(
      ({ gloss, viaEnglish }, _, [best]) => gloss === best?.gloss && viaEnglish === best.viaEnglish,
    );
  });
}

/** The translations of every headword that is spelt like one of `words`, accents aside. */
export async function findCandidates(
  db: Queryable,
  words: string[],
  { lang, targetLang }: Languages,
): Promise<Candidate[]> {
  if (lang === 'en') return (await findPairs(db, targetLang, 'english', words)).map(fromEnglish);
  const pairs = await findPairs(db, lang, 'word', words);
  return targetLang === 'en' ? pairs.map(intoEnglish) : onwardCandidates(db, pairs, targetLang);
}
