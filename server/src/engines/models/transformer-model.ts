import type { Language } from '@wordwren/core';

/** What Transformers.js reads of an 8-bit encoder-decoder model. */
export const TRANSFORMER_FILES = [
  'config.json',
  'generation_config.json',
  'tokenizer.json',
  'tokenizer_config.json',
  'onnx/encoder_model_quantized.onnx',
  'onnx/decoder_model_merged_quantized.onnx',
];

/** The code by which Whisper and M2M100 know a language. */
export function modelLanguageCode(lang: Language): string {
  return lang === 'nb' ? 'no' : lang;
}
