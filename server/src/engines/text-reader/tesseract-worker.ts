import { basename, dirname } from 'node:path';

import type { TextBlock } from '@wordwren/core';
import { createWorker, OEM, PSM, type Worker } from 'tesseract.js';

export type ReadLine = TextBlock & { confidence: number };

// Each language has a process of its own.
let engine: Worker | undefined;

async function startEngine(trainedData: string): Promise<Worker> {
  const started = await createWorker(basename(trainedData).split('.')[0], OEM.LSTM_ONLY, {
    // Without a path it would download the data, and without a handler a failure ends the process.
    langPath: dirname(trainedData),
    errorHandler: () => {},
    gzip: trainedData.endsWith('.gz'),
    cacheMethod: 'none',
  });
  // A sign or menu is scattered text, often tilted, rather than a page.
  await started.setParameters({ tessedit_pageseg_mode: PSM.SPARSE_TEXT, debug_file: '/dev/null' });
  return started;
}

export default async function readLines({
  png,
  trainedData,
}: {
  png: Uint8Array;
  trainedData: string;
}): Promise<ReadLine[]> {
  engine ??= await startEngine(trainedData);
  const { data } = await engine.recognize(Buffer.from(png), {}, { text: false, blocks: true });
  return (data.blocks ?? [])
    .flatMap(({ paragraphs }) => paragraphs.flatMap(({ lines }) => lines))
    .map(({ text, confidence, bbox: { x0, y0, x1, y1 } }) => ({
      text: text.trim(),
      confidence,
      box: { x: x0, y: y0, width: x1 - x0, height: y1 - y0 },
    }));
}
