import { readFile } from 'node:fs/promises';

import createFFmpegCore from '@ffmpeg/core';
import { MAX_RECORDING_SECONDS } from '@wordwren/core';

import { ApiError } from '../../http/api-error';
import { hasSpeech, SAMPLE_RATE } from './speech-check';

/** A recorder stops a moment after its timer does. */
const REFUSED_FROM_SECONDS = MAX_RECORDING_SECONDS + 2;
const CUT_SHORT = /ended prematurely|partial file/i;

// prettier-ignore
const FFMPEG_ARGUMENTS = [
  '-loglevel', 'error', '-xerror',
  '-format_whitelist', 'mov,matroska,wav', '-i', 'recording',
  '-vn', '-t', `${REFUSED_FROM_SECONDS + 1}`, '-ac', '1', '-ar', `${SAMPLE_RATE}`,
  '-f', 'f32le', 'samples',
];

// This build of FFmpeg expects a web worker's globals.
Object.assign(globalThis, { self: { location: { href: import.meta.url } } });
const wasmBinary = await readFile(new URL(import.meta.resolve('@ffmpeg/core/wasm')));

/** Each recording gets a new FFmpeg, so nothing of it stays and a broken one spoils no other. */
async function decode(bytes: Uint8Array): Promise<Float32Array> {
  const ffmpeg = await createFFmpegCore({ wasmBinary });
  const complaints: string[] = [];
  ffmpeg.setLogger(({ message }) => complaints.push(message));
  ffmpeg.FS.writeFile('recording', bytes);
  if (ffmpeg.exec(...FFMPEG_ARGUMENTS) !== 0 || CUT_SHORT.test(complaints.join()))
    throw new ApiError('unreadable_media', 'The recording is not a whole m4a, webm or wav file.');
  return new Float32Array(ffmpeg.FS.readFile('samples').buffer);
}

/** A recording's samples, or null if nobody speaks in it. */
export default async function decodeSpeech(bytes: Uint8Array): Promise<Float32Array | null> {
  const samples = await decode(bytes);
  if (samples.length >= REFUSED_FROM_SECONDS * SAMPLE_RATE)
    throw new ApiError('too_large', `The recording is over ${MAX_RECORDING_SECONDS} seconds long.`);
  return hasSpeech(samples) ? samples.slice(0, MAX_RECORDING_SECONDS * SAMPLE_RATE) : null;
}
