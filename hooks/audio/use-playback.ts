import { hasSomethingToSay, type Language } from '@wordwren/core';
import { useEffect, useRef, useState } from 'react';

import { useFailure } from '@/hooks/use-failure';
import { useLanguageSupport } from '@/hooks/use-language-support';
import { useServices } from '@/hooks/use-services';

import { useOnLeave } from './use-on-leave';

type PlayOptions = {
  slow?: boolean;
  /** The user did not ask for it, so a failure gets no toast. */
  unasked?: boolean;
};

type Playback = {
  /** False where the language has no voice, or the text nothing to say. */
  canPlay: boolean;
  state: 'idle' | 'loading' | 'playing';
  play(options?: PlayOptions): void;
  stop(): void;
};

/** Speaks a text. Leaving the screen, or a change of text, stops it. */
export function usePlayback(text: string, lang: Language): Playback {
  const { audio } = useServices();
  const failure = useFailure();
  const canPlay = useLanguageSupport(lang).speech && hasSomethingToSay(text);
  const [state, setState] = useState<Playback['state']>('idle');
  const latest = useRef<AbortController>(null);
  const stop = () => latest.current?.abort();

  useOnLeave(stop);
  useEffect(() => () => latest.current?.abort(), [text, lang]);

  function play({ slow, unasked }: PlayOptions = {}): void {
    if (!canPlay) return;
    const controller = new AbortController();
    latest.current = controller;
    setState('loading');
    void audio
      .play({ text, lang }, { controller, slow, onSound: () => setState('playing') })
      .catch((error: unknown) => {
        controller.abort();
        if (!unasked) failure.report(error, () => play({ slow }));
      })
      .finally(() => {
        if (latest.current === controller) setState('idle');
      });
  }

  return { canPlay, state, play, stop };
}
