import { SPEAKER_HEADER, STOPGAP_HEADER, ttsContract } from '@wordwren/core';

import type { Dependencies } from '../dependencies';
import { route, type Route } from '../http/route';

// A device fetches a whole review's audio at once, and must still be free to play.
const SPEECH_PER_MINUTE = 1200;

export function speechRoutes({ speaker }: Dependencies): Route[] {
  return [
    route(
      ttsContract,
      async ({ input, signal }) => {
        const { wav, spokenBy, isStopgap } = await speaker.speak({ ...input, signal });
        const headers = {
          'content-type': 'audio/wav',
          [SPEAKER_HEADER]: spokenBy,
          [STOPGAP_HEADER]: String(isStopgap),
        };
        return { bytes: wav, headers };
      },
      { perMinute: SPEECH_PER_MINUTE },
    ),
  ];
}
