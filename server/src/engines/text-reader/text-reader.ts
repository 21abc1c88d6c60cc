import { LANGUAGES, type Box, type Language, type Scan } from '@wordwren/core';

import { ApiError } from '../../http/api-error';
import type { Infrastructure } from '../../infrastructure';
import { createProcessPool } from '../process-pool';
import { toBlocks } from './blocks';
import { preparePhoto } from './photo';
import type readLines from './tesseract-worker';
import { findTrainedData } from './trained-data';

export type TextReader = {
  reads(lang: Language): boolean;
  read(photo: Uint8Array, lang: Language, signal: AbortSignal): Promise<Scan>;
};

function enlarge({ x, y, width, height }: Box, scale: number): Box {
  const scaled = (pixels: number) => Math.round(pixels * scale);
  return { x: scaled(x), y: scaled(y), width: scaled(width), height: scaled(height) };
}

export function createTextReader(infrastructure: Infrastructure): TextReader {
  const { TESSDATA_DIR } = infrastructure.settings;
  const dataFiles = new Map(LANGUAGES.map((lang) => [lang, findTrainedData(lang, TESSDATA_DIR)]));
  const pool = createProcessPool<typeof readLines>(infrastructure, {
    name: 'text reader',
    worker: new URL('./tesseract-worker.ts', import.meta.url),
    timeoutMs: 40_000,
    maxWaiting: 8,
    maxProcesses: 3,
  });

  return {
    reads: (lang) => dataFiles.get(lang) !== undefined,
    async read(photo, lang, signal) {
      const trainedData = dataFiles.get(lang);
      if (!trainedData)
        throw new ApiError('unsupported_language', 'Text in this language cannot be scanned.');
      const { png, width, height, scale } = await preparePhoto(photo);
      const lines = await pool.run({ png, trainedData }, { signal, model: lang });
      const blocks = toBlocks(lines, lang).map(({ text, box }) => ({
        text,
        box: enlarge(box, scale),
      }));
      return { width, height, blocks };
    },
  };
}
