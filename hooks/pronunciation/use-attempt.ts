import {
  progressContract,
  pronunciationContract,
  type Attempt,
  type Language,
} from '@wordwren/core';
import { randomUUID } from 'expo-crypto';

import { useRecorder, type Recorder } from '@/hooks/audio/use-recorder';
import { usePracticeAction } from '@/hooks/pro/use-practice-action';
import type { Action } from '@/hooks/use-action';
import { useRefresh } from '@/hooks/use-refresh';
import { useServices } from '@/hooks/use-services';

/** The id stays with the recording, so that a retry is paid once. */
type Take = { id: string; bytes: Uint8Array };

export function useAttempt(
  phrase: string,
  lang: Language,
): { recorder: Recorder; scoring: Action<Take, Attempt> } {
  const { api } = useServices();
  const refresh = useRefresh();
  const scoring = usePracticeAction(
    ({ id, bytes }: Take) => api.call(pronunciationContract, { id, lang, phrase }, { bytes }),
    { onSuccess: () => refresh(progressContract) },
  );
  return { scoring, recorder: useRecorder((bytes) => scoring.run({ id: randomUUID(), bytes })) };
}
