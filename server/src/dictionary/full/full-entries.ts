import type { Language } from '@wordwren/core';

import type { Queryable } from '../../database/pool';
import { groupBy } from '../collections';
import type { FoundEntry, LookUp } from '../found-entry';
import { caseHandicap, isWorthShowing, pronounHandicap, scoreAsBase } from '../ranking';
import type { Base } from '../rule-bases';
import { exactKey, looseKey } from '../word-keys';
import { findCandidates, type Candidate } from './candidates';
import { groupSenses, type RankedSense } from './group-senses';
import { possibleBases } from './bases';
import { findPairs, isEnglishWord } from './queries';

export type RankedEntry = Omit<FoundEntry, 'senses'> & { senses: RankedSense[]; score: number };

/** How the typed text leads to the candidate's headword, if it does. */
function wayTo({ head, partOfSpeech }: Candidate, bases: Base[], { word, lang }: LookUp) {
  const ways = bases.filter((way) => {
    // A listed form names its base exactly; one that a rule found is in lower case.
    const isListed = way.inflected && !way.partOfSpeech;
    const isBase = way.base === head.text || (!isListed && way.base === exactKey(head.text, lang));
    return isBase && (way.partOfSpeech ?? partOfSpeech) === partOfSpeech;
  });
  if (looseKey(head.text) === looseKey(word)) {
    ways.unshift({ form: exactKey(head.text, lang), base: head.text, inflected: false });
  }
  return ways.find(({ form }) => form === exactKey(word, lang)) ?? ways[0];
}

/** One entry for each part of speech of a headword. */
function entriesOf(candidates: Candidate[], bases: Base[], lookUp: LookUp): RankedEntry[] {
  const worthShowing = candidates.filter((candidate, _, [best = candidate]) =>
    isWorthShowing(candidate.score, best.score),
  );

  return [...groupBy(worthShowing, ({ partOfSpeech }) => partOfSpeech).values()].flatMap(
    (ofPart) => {
      const [best] = ofPart;
      const way = best && wayTo(best, bases, lookUp);
      if (!way) return [];
      return {
        word: best.head.text,
        lang: lookUp.lang,
        partOfSpeech: best.partOfSpeech,
        gender: best.head.gender,
        reading: best.head.reading,
        inflectedForm: way.inflected ? way.form : undefined,
        origin: 'dictionary',
        senses: groupSenses(ofPart),
        synonyms: best.headSynonyms,
        foundAs: way.form,
        score: best.score,
      };
    },
  );
}

/** A word's own entry stays beside that of a base, unless the ranking is against it. */
function outclasses(other: RankedEntry, entry: RankedEntry): boolean {
  if (other.foundAs !== entry.foundAs || other.score <= entry.score) return false;
  // Lists of forms do not say which of a word's parts of speech a form belongs to.
  if (entry.inflectedForm && entry.lang !== 'en' && other.word === entry.word) return true;
  const competes = other.inflectedForm === entry.inflectedForm || entry.score < 0;
  return competes && !isWorthShowing(entry.score, other.score);
}

function likeliestFirst(entries: RankedEntry[], { word: typed, lang }: LookUp): RankedEntry[] {
  const ownEntryIsInUse = entries.some(
    ({ inflectedForm, senses }) => !inflectedForm && senses[0]?.exampleIds.length,
  );
  const rankOf = ({ word, partOfSpeech, foundAs, score, inflectedForm }: RankedEntry) => {
    const forPronoun = partOfSpeech === 'verb' ? pronounHandicap(foundAs, word, lang) : 0;
    const asTyped = score - caseHandicap(typed, word, lang) - forPronoun;
    return inflectedForm ? scoreAsBase(asTyped, ownEntryIsInUse) : asTyped;
  };
  return entries
    .filter((entry) => !entries.some((other) => outclasses(other, entry)))
    .sort((a, b) => rankOf(b) - rankOf(a));
}

/** The imported dictionary's entries, the likeliest first. */
export async function fullEntries(db: Queryable, lookUp: LookUp): Promise<RankedEntry[]> {
  const bases = await possibleBases(db, lookUp.word, lookUp.lang);
  const candidates = await findCandidates(
    db,
    [lookUp.word, ...bases.map(({ base }) => base)],
    lookUp,
  );
  candidates.sort((a, b) => b.score - a.score);
  const entries = [...groupBy(candidates, ({ head }) => head.text).values()].flatMap((ofHeadword) =>
    entriesOf(ofHeadword, bases, lookUp),
  );
  return likeliestFirst(entries, lookUp);
}

export async function isImportedWord(
  db: Queryable,
  text: string,
  lang: Language,
): Promise<boolean> {
  const words = [text, ...(await possibleBases(db, text, lang)).map(({ base }) => base)];
  if (lang === 'en') return isEnglishWord(db, words);
  return (await findPairs(db, lang, 'word', words)).length > 0;
}
