import {
  LANGUAGES,
  languagesContract,
  transcribeContract,
  translateContract,
} from '@wordwren/core';

import type { Dependencies } from '../dependencies';
import { transcribe } from '../engines/recogniser/transcriber';
import { route, type Route } from '../http/route';
import { createMachineSentences } from './machine-sentences';
import { translateText } from './translate-text';

/** Enough for a class that types and speaks on one Wi-Fi network. */
const TRANSLATIONS_PER_MINUTE = 1200;
const RECORDINGS_PER_MINUTE = 120;

export function translateRoutes(dependencies: Dependencies): Route[] {
  const { dictionary, translator, speaker, recogniser, textReader } = dependencies;
  const sources = { dictionary, machineSentences: createMachineSentences(translator) };

  return [
    route(languagesContract, () => ({
      languages: LANGUAGES.map((code) => ({
        code,
        speech: speaker.speaks(code),
        voiceInput: recogniser.hears(code),
        scan: textReader.reads(code),
      })),
    })),
    route(translateContract, ({ input, signal }) => translateText(sources, input, signal), {
      perMinute: TRANSLATIONS_PER_MINUTE,
    }),
    route(
      transcribeContract,
      async ({ bytes, input, signal }) => ({
        text: await transcribe(dependencies, { ...input, bytes, signal }),
      }),
      { perMinute: RECORDINGS_PER_MINUTE },
    ),
  ];
}
