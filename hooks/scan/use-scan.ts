import { scanContract, type Language, type Scan } from '@wordwren/core';
import { useEffect, useEffectEvent } from 'react';

import { usePracticeAction } from '@/hooks/pro/use-practice-action';
import type { Action } from '@/hooks/use-action';
import { useServices } from '@/hooks/use-services';

/** Sends the photo to be read. */
export function useScan(uri: string, lang: Language): Action<void, Scan> {
  const { api, mediaFiles } = useServices();
  const scan = usePracticeAction(async () =>
    api.call(scanContract, { lang }, { bytes: await mediaFiles.read(uri) }),
  );
  const start = useEffectEvent(() => scan.run());
  useEffect(() => start(), []);
  return scan;
}
