import { writesSpaces, type LanguagePair } from '@wordwren/core';

import type { Dictionary } from '../../server/src/dictionary/dictionary';
import type { SentenceEngine } from '../../server/src/engines/translator/translator';
import { ApiError } from '../../server/src/http/api-error';
import { capitaliseLike } from '../../server/src/words/capitals';
import { splitWords } from '../../server/src/words/split-words';

/** Swaps each word for its first dictionary translation, and leaves the unknown ones. */
export function wordByWordEngine(dictionary: Dictionary, pair: LanguagePair): SentenceEngine {
  const { sourceLang, targetLang } = pair;
  const wordGap = writesSpaces(targetLang) ? ' ' : '';

  async function translateSentence(sentence: string) {
    let text = '';
    let knownWords = 0;
    let position = 0;
    for (const [start, end] of await splitWords(sentence, sourceLang)) {
      const word = sentence.slice(start, end);
      const [entry] = await dictionary.entries({ word, lang: sourceLang, targetLang });
      const translation = entry?.senses[0]?.translations[0]?.text;
      if (translation) knownWords += 1;
      const gap = sentence.slice(position, start) || (position > 0 ? wordGap : '');
      text += gap + (translation ?? word);
      position = end;
    }
    text = capitaliseLike(sentence, text + sentence.slice(position), targetLang);
    return { text, knownWords };
  }

  return {
    origin: 'stand-in',
    warning: 'stand-in',
    async translate(sentences) {
      const results = await Promise.all(sentences.map(translateSentence));
      if (results.every(({ knownWords }) => knownWords === 0))
        throw new ApiError(
          'no_translation',
          'No dictionary has these words, and no translation model is available.',
        );
      return results.map(({ text }) => text);
    },
  };
}
