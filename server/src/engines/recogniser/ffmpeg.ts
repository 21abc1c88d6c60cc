import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import createFFmpegCore from '@ffmpeg/core';

/** FFmpeg says this of a file that is cut short, and still ends well. */
const CUT_SHORT = /ended prematurely|partial file/i;

// This build expects a web worker's globals.
Object.assign(globalThis, { self: { location: { href: import.meta.url } } });
const wasmFile = createRequire(import.meta.url).resolve('@ffmpeg/core/wasm');
const compiled = new WebAssembly.Module(readFileSync(wasmFile));

/** A wav that was written to a pipe states no true length, so it always seems to end early. */
function isStreamedWav(bytes: Uint8Array): boolean {
  const header = Buffer.from(bytes.subarray(0, 12));
  if (header.toString('latin1', 8) !== 'WAVE') return false;
  const statedLength = header.readUInt32LE(4);
  return statedLength === 0 || statedLength > 2 ** 30;
}

/**
 * Converts an m4a, webm or wav file, or gives null if it is broken.
 * Each file gets a new FFmpeg, so nothing of it stays and a bad one spoils no other.
 */
export async function convertAudio(
  bytes: Uint8Array,
  outputOptions: string[],
): Promise<Uint8Array | null> {
  const ffmpeg = await createFFmpegCore({
    instantiateWasm: (imports, receive) => receive(new WebAssembly.Instance(compiled, imports)),
  });
  let isCutShort = false;
  ffmpeg.setLogger(({ message }) => (isCutShort ||= CUT_SHORT.test(message)));
  ffmpeg.FS.writeFile('input', bytes);
  const strictness = isStreamedWav(bytes) ? [] : ['-xerror'];
  // prettier-ignore
  const exitCode = ffmpeg.exec(
    '-loglevel', 'error', ...strictness, '-format_whitelist', 'mov,matroska,wav', '-i', 'input',
    '-vn', ...outputOptions, 'output',
  );
  return exitCode === 0 && !isCutShort ? ffmpeg.FS.readFile('output') : null;
}
