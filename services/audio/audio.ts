import type { Utterance } from '@wordwren/core';
import { setAudioModeAsync } from 'expo-audio';

import type { Services } from '@/services/services';

import { createClipStore } from './clip-store';
import { createClipSource } from './clips';
import { playFile } from './play-file';
import { createPrefetcher } from './prefetcher';
import { splitUtterance } from './utterance';

const SLOW_RATE = 0.7;

type PlayOptions = {
  /** Aborting it stops the audio. Playing something else aborts it. */
  controller: AbortController;
  slow?: boolean;
  onSound?: () => void;
};

export type Audio = {
  /** Resolves when the audio ends or is stopped. */
  play(utterance: Utterance, options: PlayOptions): Promise<void>;
  prefetch(utterances: Utterance[]): void;
  /** Call before and after a recording. */
  setRecording(isRecording: boolean): Promise<void>;
  clearCache(): Promise<void>;
};

export function createAudio({ api, audioFiles }: Pick<Services, 'api' | 'audioFiles'>): Audio {
  const store = createClipStore(audioFiles);
  const getClip = createClipSource(api, store);
  const prefetcher = createPrefetcher(getClip);
  let playing: AbortController | undefined;
  let allowsRecording = false;

  // iOS replaces the whole mode each time, so each call must name the silent switch.
  const applyMode = () =>
    setAudioModeAsync({
      playsInSilentMode: true,
      interruptionMode: 'mixWithOthers',
      allowsRecording,
    });

  return {
    async play(utterance, { controller, slow, onSound }) {
      playing?.abort();
      playing = controller;
      const { signal } = controller;
      const parts = splitUtterance(utterance);
      const fetchNext = () => {
        const part = parts.shift();
        return part && getClip(part, { signal });
      };

      let [clip] = await Promise.all([fetchNext(), applyMode()]);
      while (clip && !signal.aborted) {
        onSound?.();
        [clip] = await Promise.all([fetchNext(), playFile(clip.uri, slow ? SLOW_RATE : 1, signal)]);
      }
    },
    prefetch: (utterances) => utterances.flatMap(splitUtterance).forEach(prefetcher.add),
    setRecording(isRecording) {
      if (isRecording) playing?.abort();
      allowsRecording = isRecording;
      return applyMode();
    },
    clearCache() {
      playing?.abort();
      prefetcher.cancelAll();
      return store.clear();
    },
  };
}
