import type { Language } from '@wordwren/core';

import { RoundButton } from '@/components/ui';
import { usePlayback } from '@/hooks/audio/use-playback';
import { useText } from '@/hooks/use-text';

const ICONS = { play: 'volume-high', playSlowly: 'speedometer-outline', stop: 'stop' } as const;

type Props = { text: string; lang: Language; slow?: boolean; bare?: boolean; size?: number };

/** Shows nothing where there is nothing that can be spoken. */
export function PlayButton({ text, lang, slow, ...look }: Props) {
  const labels = useText().audio;
  const { canPlay, state, play, stop } = usePlayback(text, lang);
  if (!canPlay) return null;

  const idleTask = slow ? 'playSlowly' : 'play';
  const task = state === 'idle' ? idleTask : 'stop';
  return (
    <RoundButton
      {...look}
      icon={ICONS[task]}
      label={labels[task]}
      busy={state === 'loading'}
      onPress={task === 'stop' ? stop : () => play({ slow })}
    />
  );
}
