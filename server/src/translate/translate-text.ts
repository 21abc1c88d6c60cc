import { couldBeHeadword, type Translation, type TranslationQuery } from '@wordwren/core';

import { languageName } from '../engines/model-server/prompt';
import { ApiError } from '../http/api-error';
import { readingOf } from '../words/reading';
import { hasLetters, splitWords } from '../words/split-words';
import { translatePassage, type Sources } from './translate-passage';
import { isWrongDirection } from './wrong-direction';

const IMPORT_RETRY_SECONDS = 3;

type Answer = Omit<Translation, 'words'>;

/** A word must not be called unknown while the dictionary that may have it is on its way. */
function failOrAwaitImport(
  { dictionary }: Sources,
  query: TranslationQuery,
  cause: unknown,
): never {
  const isUnknown = cause instanceof ApiError && cause.code === 'no_translation';
  if (!isUnknown || ![query.sourceLang, query.targetLang].some(dictionary.isImporting)) throw cause;
  throw new ApiError('engine_loading', 'The dictionary is being imported. Try again shortly.', {
    retryAfterSeconds: IMPORT_RETRY_SECONDS,
  });
}

async function translateUnlisted(
  sources: Sources,
  query: TranslationQuery,
  signal: AbortSignal,
): Promise<Answer> {
  if (!(await isWrongDirection(sources.dictionary, query)))
    return translatePassage(sources, query, signal).catch((cause: unknown) =>
      failOrAwaitImport(sources, query, cause),
    );
  try {
    const answer = await translatePassage(sources, query, signal);
    return { ...answer, suggestedSourceLang: query.targetLang };
  } catch (cause) {
    if (!(cause instanceof ApiError) || cause.retryAfterSeconds) throw cause;
    const message = `This text looks like ${languageName(query.targetLang)}. Swap the languages.`;
    throw new ApiError('wrong_source_language', message, { cause });
  }
}

async function firstAnswer(
  sources: Sources,
  query: TranslationQuery,
  signal: AbortSignal,
): Promise<Answer> {
  const { text, sourceLang, targetLang } = query;
  if (sourceLang === targetLang || !hasLetters(text))
    return { translatedText: text, origin: 'unchanged', warnings: [] };

  const listed = couldBeHeadword(text) && (await sources.dictionary.translate(query));
  return listed ? { ...listed, warnings: [] } : translateUnlisted(sources, query, signal);
}

/** Asks the dictionaries first, since models are weakest on the single words that learners save. */
export async function translateText(
  sources: Sources,
  query: TranslationQuery,
  signal: AbortSignal,
): Promise<Translation> {
  const answer = await firstAnswer(sources, query, signal);
  return {
    ...answer,
    reading: answer.reading ?? (await readingOf(answer.translatedText, query.targetLang)),
    sourceReading: answer.sourceReading ?? (await readingOf(query.text, query.sourceLang)),
    words: await splitWords(answer.translatedText, query.targetLang),
  };
}
