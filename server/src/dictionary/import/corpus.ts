import type { Language } from '@wordwren/core';

import { englishBases } from '../english-bases';
import type { Sentence } from '../sources/parse-sentences';
import type { LanguageSources } from '../sources/read-language';
import { asEnglishUse, type EnglishUse } from './english-role';
import type { PairTable } from './pair-table';
import { Vocabulary, type Token } from './vocabulary';
import { WordFinder } from './word-finder';

export type CorpusSentence = Sentence & { tokens: Token[]; englishUses: EnglishUse[] };

/** The sentence pairs, ready to be searched for the dictionary's words. */
export type Corpus = {
  lang: Language;
  sentences: CorpusSentence[];
  vocabulary: Vocabulary;
};

export async function buildCorpus(sources: LanguageSources, table: PairTable): Promise<Corpus> {
  const { lang } = sources;
  const vocabulary = new Vocabulary(lang);
  const englishVocabulary = new Vocabulary('en');
  const tokenised = [];
  for (const sentence of sources.sentences) {
    const englishTokens = await englishVocabulary.tokenise(sentence.english);
    tokenised.push({ sentence, englishTokens, tokens: await vocabulary.tokenise(sentence.text) });
  }
  for (const text of englishVocabulary.tokens.keys()) {
    const bases = englishBases(text).map(({ base }) => base);
    for (const base of bases) englishVocabulary.addBase(text, base);
    // A word that Wiktionary leaves out may yet be learnt from the sentences.
    table.englishWord(bases[0] ?? text);
  }

  const englishFinder = new WordFinder(table.englishWords.values(), englishVocabulary);
  const sentences = tokenised.map(({ sentence: { id, english, text }, tokens, englishTokens }) => ({
    id,
    english,
    text,
    tokens,
    englishUses: englishFinder.usesIn(englishTokens).map((use) => asEnglishUse(use, englishTokens)),
  }));
  return { lang, sentences, vocabulary };
}
