import type {
  PreTrainedTokenizer,
  TextStreamer,
  TranslationPipeline,
} from '@huggingface/transformers';
import { LOST_CHARACTER } from '@wordwren/core';

import { loadPipeline } from '../models/load-pipeline';
import { modelLanguageCode } from '../models/transformer-model';
import type { Step } from './model-route';

/** No translation grows more than this. The limit stops a stuck model from holding up its batch. */
const MAX_GROWTH = 4;
const SPARE_TOKENS = 16;
const MODEL_MAX_TOKENS = 500;

type Job = Step & { folder: string; texts: string[] };

let model: TranslationPipeline | undefined;

/** The pipeline's own text leaves out what the model cannot spell, so Österreich loses its Ö. */
function decodeShowingLosses(tokenizer: PreTrainedTokenizer, tokens: number[]): string {
  const kept = tokens.filter(
    (token) => token === tokenizer.unk_token_id || !tokenizer.all_special_ids.includes(token),
  );
  if (kept.length === 0) return '';
  return tokenizer.decode(kept).replaceAll(tokenizer.unk_token, LOST_CHARACTER);
}

export default async function translateBatch(job: Job): Promise<string[]> {
  model ??= await loadPipeline('translation', job.folder);
  const { tokenizer } = model;
  const longest = Math.max(...job.texts.map((text) => tokenizer.encode(text).length));
  const outputs = job.texts.map((): number[] => []);
  const collect = (rows: bigint[][]) =>
    rows.forEach((tokens, row) => outputs[row]?.push(...tokens.map(Number)));

  await model(
    job.texts.map((text) => job.prefix + text),
    {
      src_lang: modelLanguageCode(job.sourceLang),
      tgt_lang: modelLanguageCode(job.targetLang),
      max_new_tokens: Math.min(MODEL_MAX_TOKENS, longest * MAX_GROWTH + SPARE_TOKENS),
      // Transformers.js keeps only the best beam, so more of them cost time and change nothing.
      num_beams: 1,
      // Only these two methods are called, though the option's type asks for the whole class.
      streamer: { put: collect, end() {} } as TextStreamer,
    },
  );
  return outputs.map((tokens) => decodeShowingLosses(tokenizer, tokens));
}
