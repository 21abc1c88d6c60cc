import type { FormRow } from '../full/rows';
import type { LanguageSources } from '../sources/read-language';
import { alignWords, countUses } from './align';
import { chooseExamples, type Examples } from './choose-examples';
import { collectPairs } from './collect-pairs';
import { buildCorpus } from './corpus';
import { learnForms } from './learn-forms';
import { learnPairs } from './learn-pairs';
import { otherForms } from './listed-forms';
import { overlookedMeetings } from './overlooked-meetings';
import type { Pair } from './pair-table';
import { WordFinder } from './word-finder';

export type Evidence = { pairs: Pair[]; forms: FormRow[]; examples: Examples };

/** Turns a language's three sources into pairs of words, with their forms and examples. */
export async function gatherEvidence(
  sources: LanguageSources,
  findInflections: (texts: string[]) => Promise<FormRow[]>,
): Promise<Evidence> {
  const table = collectPairs(sources);
  const corpus = await buildCorpus(sources, table);

  const plainVerbs = new Set(table.pairs.map(({ word }) => word.plainVerb));
  const isTranslated = ({ base }: FormRow) => table.words.has(base) || plainVerbs.has(base);
  const inflections = await findInflections([...corpus.vocabulary.tokens.keys()]);
  const listed = otherForms(sources).filter(isTranslated);
  for (const { form, base, inflected } of [...inflections.filter(isTranslated), ...listed]) {
    if (inflected) corpus.vocabulary.addBase(form, base);
  }
  const learnt = learnForms(corpus, table);
  for (const { form, base } of learnt) corpus.vocabulary.addBase(form, base);

  const finder = new WordFinder(table.words.values(), corpus.vocabulary);
  const { meetings, left } = alignWords(countUses(corpus, finder));
  learnPairs(left, table);
  const ofLearntPairs = alignWords(left).meetings;
  const overlooked = overlookedMeetings(corpus, table);
  const examples = chooseExamples([...meetings, ...ofLearntPairs, ...overlooked], corpus, finder);
  return { pairs: table.pairs, forms: [...listed, ...learnt], examples };
}
