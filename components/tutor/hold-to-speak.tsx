import { useRef } from 'react';

import { RoundButton } from '@/components/ui';
import { DURATION } from '@/constants/tokens';
import type { VoiceInput } from '@/hooks/audio/use-voice-input';
import { useText } from '@/hooks/use-text';

type Props = { voice: VoiceInput; disabled: boolean };

/** Records while it is held. One tap to start and one to stop also work, as a screen reader needs. */
export function HoldToSpeak({ voice, disabled }: Props) {
  const { tutor, audio } = useText();
  const isHeld = useRef(false);

  function hold() {
    isHeld.current = true;
    voice.start();
  }

  function release() {
    if (isHeld.current) voice.stop();
    isHeld.current = false;
  }

  return (
    <RoundButton
      icon="mic"
      label={tutor.holdToSpeak}
      onPress={voice.start}
      {...(voice.isRecording && {
        label: audio.stopRecording,
        fill: 'red',
        colour: 'onFill',
        onPress: voice.stop,
      })}
      busy={voice.isTranscribing}
      disabled={disabled || voice.isTranscribing}
      delayLongPress={DURATION.normal}
      onLongPress={hold}
      onPressOut={release}
    />
  );
}
