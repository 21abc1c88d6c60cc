import { MAX_RECORDING_SECONDS } from '@wordwren/core';
import type { AudioRecorder } from 'expo-audio';

import type { Services } from '@/services/services';

type Take = { recorder: AudioRecorder; until: AbortSignal; onStart: () => void };

function whenOver(signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const limit = setTimeout(resolve, MAX_RECORDING_SECONDS * 1000);
    const end = () => {
      clearTimeout(limit);
      resolve();
    };
    if (signal.aborted) end();
    signal.addEventListener('abort', end);
  });
}

/** Records until the signal or the time limit. The file is gone by the time its bytes are returned. */
export async function record(
  { audio, mediaFiles }: Pick<Services, 'audio' | 'mediaFiles'>,
  { recorder, until, onStart }: Take,
): Promise<Uint8Array> {
  let uri: string | null = null;
  try {
    await audio.setRecording(true);
    await recorder.prepareToRecordAsync();
    // A phone names the file now, and a browser only once it is whole.
    uri = recorder.uri;
    recorder.record();
    onStart();
    await whenOver(until);
    await recorder.stop();
    uri = recorder.uri;
    if (!uri) throw new Error('The recorder made no file');
    return await mediaFiles.read(uri);
  } finally {
    await audio.setRecording(false);
    if (uri) mediaFiles.remove(uri);
  }
}
