import { RecordingPresets, useAudioRecorder } from 'expo-audio';
import { useRef, useState } from 'react';

import { useServices } from '@/hooks/use-services';
import { useText } from '@/hooks/use-text';
import { record } from '@/services/audio/record';
import { showToast } from '@/services/toast';

import { useMicrophone } from './use-microphone';
import { useOnLeave } from './use-on-leave';

export type Recorder = {
  isDenied: boolean;
  isRecording: boolean;
  start(): void;
  /** Hands the recording over. It may be called before the microphone is open. */
  stop(): void;
  cancel(): void;
};

type Take = { ending: AbortController; cancelling: AbortController };

/** Records up to the time limit. Leaving the screen cancels it. */
export function useRecorder(onRecorded: (bytes: Uint8Array) => void): Recorder {
  const services = useServices();
  const text = useText().audio;
  const microphone = useMicrophone();
  const recorder = useAudioRecorder(RecordingPresets.HIGH_QUALITY);
  const [isRecording, setRecording] = useState(false);
  const current = useRef<Take>(null);

  async function run({ ending, cancelling }: Take): Promise<void> {
    if (!(await microphone.request()) || ending.signal.aborted) return;
    const bytes = await record(services, {
      recorder,
      until: ending.signal,
      onStart: () => setRecording(true),
    });
    if (!cancelling.signal.aborted) onRecorded(bytes);
  }

  function start(): void {
    if (current.current) return;
    const take = { ending: new AbortController(), cancelling: new AbortController() };
    current.current = take;
    void run(take)
      .catch(() => {
        if (!take.cancelling.signal.aborted)
          showToast({ tone: 'error', message: text.recordingFailed });
      })
      .finally(() => {
        current.current = null;
        setRecording(false);
      });
  }

  function stop(): void {
    current.current?.ending.abort();
  }

  function cancel(): void {
    current.current?.cancelling.abort();
    stop();
  }

  useOnLeave(cancel);
  return { isDenied: microphone.isDenied, isRecording, start, stop, cancel };
}
