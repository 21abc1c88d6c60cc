import type { LanguagePair, Translation, TranslationWarning } from '@wordwren/core';

import type { Infrastructure } from '../../infrastructure';
import type { ModelServer } from '../model-server/model-server';
import type { ModelStore } from '../models/model-store';
import { createEmbeddedTranslator } from './embedded-translator';
import { createModelServerTranslator } from './model-server-translator';

/** Machine translation for one pair of languages. */
export type SentenceEngine = {
  origin: Translation['origin'];
  /** Holds for all that it translates. */
  warning?: TranslationWarning;
  /** Gives one translation for each sentence, in order. */
  translate(sentences: string[], signal: AbortSignal): Promise<string[]>;
};

export type Translator = {
  /** Throws an `ApiError` that says why, if no engine is ready for the pair. */
  engineFor(pair: LanguagePair): SentenceEngine;
};

export function createTranslator(
  infrastructure: Infrastructure,
  models: ModelStore,
  modelServer: ModelServer | null,
): Translator {
  return modelServer
    ? createModelServerTranslator(modelServer)
    : createEmbeddedTranslator(infrastructure, models);
}
