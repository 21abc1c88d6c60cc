import { SPEAKER_HEADER, STOPGAP_HEADER, ttsContract, type Utterance } from '@wordwren/core';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import { ApiFailure, type Api } from '@/services/api/api';

import type { ClipStore } from './clip-store';
import { utteranceKey } from './utterance';

// With stopgap audio at hand, a tap does not wait long for a better voice.
const BETTER_VOICE_WAIT_MS = 1500;

type Clip = { uri: string; isStopgap: boolean };
export type GetClip = (
  part: Utterance,
  options: { signal: AbortSignal; background?: boolean },
) => Promise<Clip>;

/** Gets audio from the device, or else from the server. Stopgap audio is asked for again each time. */
export function createClipSource(api: Api, store: ClipStore): GetClip {
  return async (part, { signal, background }) => {
    const key = await digestStringAsync(CryptoDigestAlgorithm.SHA256, utteranceKey(part));
    const nameOf = (isStopgap: boolean) => `${key}${isStopgap ? '-stopgap' : ''}.wav`;

    async function find(isStopgap: boolean): Promise<Clip | null> {
      const uri = await store.find(nameOf(isStopgap));
      return uri === null ? null : { uri, isStopgap };
    }

    async function download(timeoutMs?: number): Promise<Clip> {
      const { bytes, headers } = await api.call(
        ttsContract,
        { ...part, background },
        { signal, timeoutMs },
      );
      // A Wi-Fi login page must not be kept as this text's audio.
      if (!headers[SPEAKER_HEADER]) throw new ApiFailure('unreachable');
      const isStopgap = headers[STOPGAP_HEADER] === 'true';
      await store.put(nameOf(isStopgap), bytes);
      if (!isStopgap) await store.remove(nameOf(true));
      const clip = await find(isStopgap);
      if (!clip) throw new Error('The audio could not be stored');
      return clip;
    }

    const lasting = await find(false);
    if (lasting) return lasting;
    const stopgap = await find(true);
    if (!stopgap) return download();
    return download(background ? undefined : BETTER_VOICE_WAIT_MS).catch(() => stopgap);
  };
}
