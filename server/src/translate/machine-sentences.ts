import { cleanText, hasSomethingToSay, warningsFor, type LanguagePair } from '@wordwren/core';
import { LRUCache } from 'lru-cache';

import type { SentenceEngine, Translator } from '../engines/translator/translator';
import { ApiError } from '../http/api-error';
import type { SentenceAnswer, SentenceAnswers } from './sentence-answer';

const BATCH_SIZE = 8;
const CACHE_MAX_SENTENCES = 50_000;
const CACHE_MAX_CHARACTERS = 8_000_000;

export type MachineSentences = (
  sentences: string[],
  pair: LanguagePair,
  signal: AbortSignal,
) => Promise<SentenceAnswers>;

/** A batch takes as long as its longest sentence, so like lengths go together. */
function toBatches(sentences: string[]): string[][] {
  const sorted = sentences.toSorted((a, b) => b.length - a.length);
  return Array.from({ length: Math.ceil(sorted.length / BATCH_SIZE) }, (_, index) =>
    sorted.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}

function checkedAnswer(engine: SentenceEngine, sentence: string, output = ''): SentenceAnswer {
  const translatedText = cleanText(output);
  if (!hasSomethingToSay(translatedText))
    throw new ApiError('engine_failed', 'The translator gave no words for this text.');
  const warnings = engine.warning ? [engine.warning] : warningsFor(sentence, translatedText);
  return { translatedText, origin: engine.origin, warnings };
}

/** A model's wording changes with its batch, so a sentence that stuck gets a second try alone. */
async function translateBatch(
  engine: SentenceEngine,
  batch: string[],
  signal: AbortSignal,
): Promise<SentenceAnswers> {
  const outputs = await engine.translate(batch, signal);
  const answers: SentenceAnswers = new Map();
  for (const [index, sentence] of batch.entries()) {
    let answer = checkedAnswer(engine, sentence, outputs[index]);
    if (batch.length > 1 && answer.warnings.includes('repetition')) {
      const [output] = await engine.translate([sentence], signal);
      answer = checkedAnswer(engine, sentence, output);
    }
    answers.set(sentence, answer);
  }
  return answers;
}

/** Translates sentences in batches, and remembers those that raised no warning. */
export function createMachineSentences(translator: Translator): MachineSentences {
  const cache = new LRUCache<string, SentenceAnswer>({
    max: CACHE_MAX_SENTENCES,
    maxSize: CACHE_MAX_CHARACTERS,
    sizeCalculation: (answer, key) => key.length + answer.translatedText.length,
  });

  return async (sentences, pair, signal) => {
    const keyOf = (sentence: string) => `${pair.sourceLang}-${pair.targetLang} ${sentence}`;
    const answers: SentenceAnswers = new Map();
    for (const sentence of sentences) {
      const cached = cache.get(keyOf(sentence));
      if (cached) answers.set(sentence, cached);
    }

    // One batch at a time, so a long text takes turns with other callers' short ones.
    for (const batch of toBatches(sentences.filter((sentence) => !answers.has(sentence)))) {
      signal.throwIfAborted();
      const engine = translator.engineFor(pair);
      for (const [sentence, answer] of await translateBatch(engine, batch, signal)) {
        answers.set(sentence, answer);
        if (answer.warnings.length === 0) cache.set(keyOf(sentence), answer);
      }
    }
    return answers;
  };
}
