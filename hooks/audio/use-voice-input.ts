import { transcribeContract, type Language } from '@wordwren/core';

import { useAction } from '@/hooks/use-action';
import { useLanguageSupport } from '@/hooks/use-language-support';
import { useServices } from '@/hooks/use-services';
import { useText } from '@/hooks/use-text';
import { showToast } from '@/services/toast';

import { useRecorder, type Recorder } from './use-recorder';

export type VoiceInput = Recorder & {
  /** False where the microphone is denied, or the server cannot hear the language. */
  isOffered: boolean;
  isTranscribing: boolean;
  isWaitingForEngine: boolean;
};

/** Turns speech into text. Silence gives a notice, and no text. */
export function useVoiceInput(lang: Language, onText: (text: string) => void): VoiceInput {
  const { api } = useServices();
  const { failures } = useText();
  const { voiceInput } = useLanguageSupport(lang);
  const transcription = useAction(
    (bytes: Uint8Array) => api.call(transcribeContract, { lang }, { bytes }),
    {
      onSuccess: ({ text }) => (text ? onText(text) : showToast({ message: failures.no_speech })),
    },
  );
  const recorder = useRecorder(transcription.run);

  return {
    ...recorder,
    isOffered: voiceInput && !recorder.isDenied,
    isTranscribing: transcription.isRunning,
    isWaitingForEngine: transcription.isWaitingForEngine,
  };
}
