import type { Recogniser } from '../../server/src/engines/recogniser/recogniser';
import type { Translator } from '../../server/src/engines/translator/translator';

/** Answers from `replies`, and marks any other sentence with its target: "[es] Good luck." */
export function fixedTranslator(replies: Record<string, string> = {}): Translator {
  const known = new Map(Object.entries(replies));
  return {
    engineFor: ({ targetLang }) => ({
      origin: 'embedded-model',
      translate: async (sentences) =>
        sentences.map((sentence) => known.get(sentence) ?? `[${targetLang}] ${sentence}`),
    }),
  };
}

/** Hears the same words in every recording that has speech in it. */
export function fixedRecogniser(words = 'buenos días'): Recogniser {
  return { hears: () => true, recognise: async () => words };
}
