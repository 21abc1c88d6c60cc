import { MODEL_ROUTE_TIMEOUT_MS, userText, type Level, type Profile } from '@wordwren/core';
import type { z } from 'zod';

import type { ModelRequest, ModelServer } from '../engines/model-server/model-server';
import { languageName } from '../engines/model-server/prompt';
import { ApiError } from '../http/api-error';

const TEMPERATURE = 0.7;
const TRAVEL_MS = 5000;

/** The server gives up on the model just before the app would, so that the app hears why. */
export const PRACTICE_TIMEOUT_MS = MODEL_ROUTE_TIMEOUT_MS - TRAVEL_MS;

const LEVEL_GUIDES: Record<Level, string> = {
  A1: 'Use very short sentences, the present tense and only the commonest words.',
  A2: 'Use short sentences about everyday things, with simple past and future forms.',
  B1: 'Use connected sentences, all the common tenses and everyday vocabulary.',
  B2: 'Use natural sentences with subordinate clauses, and some abstract words.',
  C1: 'Use varied, precise language, with idioms and shifts of register.',
  C2: 'Write as you would for a well-read native speaker.',
};

export type Learner = Pick<Profile, 'targetLang' | 'nativeLang' | 'level'>;

/** Text from the model. Its limit also goes into the JSON Schema, for the model server to enforce. */
export function modelText(maxLength: number): z.ZodString {
  return userText(maxLength).max(maxLength);
}

export function requireModel(modelServer: ModelServer | null): ModelServer {
  if (modelServer) return modelServer;
  throw new ApiError(
    'not_configured',
    'The tutor, listening and stories are unavailable on this server.',
  );
}

/** Fills in the learner's languages and level, which every practice prompt names. */
export function askForLearner<Reply>(
  model: ModelServer,
  { targetLang, nativeLang, level }: Learner,
  request: Omit<ModelRequest<Reply>, 'values'> & Partial<ModelRequest<Reply>>,
): Promise<Reply> {
  return model.ask({
    ...request,
    values: {
      ...request.values,
      language: languageName(targetLang),
      nativeLanguage: languageName(nativeLang),
      level,
      levelGuide: LEVEL_GUIDES[level],
    },
    temperature: TEMPERATURE,
    timeoutMs: PRACTICE_TIMEOUT_MS,
  });
}
