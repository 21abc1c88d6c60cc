import type { FormRow } from '../full/rows';
import type { LanguageSources } from '../sources/read-language';
import { alignWords } from './align';
import { chooseExamples, type Examples } from './choose-examples';
import { collectPairs } from './collect-pairs';
import { buildCorpus } from './corpus';
import { learnForms } from './learn-forms';
import { otherForms } from './listed-forms';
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

  const isTranslated = ({ base }: FormRow) => table.words.has(base);
  const inflections = await findInflections([...corpus.vocabulary.tokens.keys()]);
  const listed = otherForms(sources).filter(isTranslated);
  for (const { form, base, inflected } of [...inflections.filter(isTranslated), ...listed]) {
    if (inflected) corpus.vocabulary.addBase(form, base);
  }
  const learnt = learnForms(corpus, table);
  for (const { form, base } of learnt) corpus.vocabulary.addBase(form, base);

  const finder = new WordFinder(table.words.values(), corpus.vocabulary);
  const examples = chooseExamples(alignWords(corpus, finder), corpus, finder);
  return { pairs: table.pairs, forms: [...listed, ...learnt], examples };
}
