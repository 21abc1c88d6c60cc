import type { TranslationPipeline } from '@huggingface/transformers';

import { loadPipeline } from '../models/load-pipeline';
import { modelLanguageCode } from '../models/transformer-model';
import type { Step } from './model-route';

/** No translation grows more than this. The limit stops a stuck model from holding up its batch. */
const MAX_GROWTH = 4;
const SPARE_TOKENS = 16;
const MODEL_MAX_TOKENS = 500;

type Job = Step & { folder: string; texts: string[] };

let model: TranslationPipeline | undefined;

export default async function translateBatch(job: Job): Promise<string[]> {
  model ??= await loadPipeline('translation', job.folder);
  const { tokenizer } = model;
  const longest = Math.max(...job.texts.map((text) => tokenizer.encode(text).length));
  const results = await model(
    job.texts.map((text) => job.prefix + text),
    {
      src_lang: modelLanguageCode(job.sourceLang),
      tgt_lang: modelLanguageCode(job.targetLang),
      max_new_tokens: Math.min(MODEL_MAX_TOKENS, longest * MAX_GROWTH + SPARE_TOKENS),
      // Transformers.js keeps only the best beam, so more of them cost time and change nothing.
      num_beams: 1,
    },
  );
  return results.map((result) => result.translation_text);
}
