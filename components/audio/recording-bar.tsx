import { MAX_RECORDING_SECONDS } from '@wordwren/core';
import { useEffect, useState } from 'react';

import { AppText, Column, ProgressBar, RoundButton, Row } from '@/components/ui';
import type { Recorder } from '@/hooks/audio/use-recorder';
import { useText } from '@/hooks/use-text';

function asClock(seconds: number): string {
  return `0:${String(seconds).padStart(2, '0')}`;
}

/** Counts from when it appears. */
export function RecordingTimer() {
  const { recording } = useText().audio;
  const [seconds, setSeconds] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setSeconds((passed) => passed + 1), 1000);
    return () => clearInterval(timer);
  }, []);

  return (
    <Column grow gap="xs">
      <AppText variant="label">{`${asClock(seconds)} / ${asClock(MAX_RECORDING_SECONDS)}`}</AppText>
      <ProgressBar fraction={seconds / MAX_RECORDING_SECONDS} label={recording} />
    </Column>
  );
}

type Props = { recorder: Recorder };

export function RecordingBar({ recorder }: Props) {
  const text = useText().audio;
  return (
    <Row>
      <RoundButton icon="close" label={text.cancelRecording} onPress={recorder.cancel} />
      <RecordingTimer />
      <RoundButton
        icon="stop"
        fill="red"
        colour="onFill"
        label={text.stopRecording}
        onPress={recorder.stop}
      />
    </Row>
  );
}
