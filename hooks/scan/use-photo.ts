import type { CameraView } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useEffect, useState } from 'react';

import { useAction } from '@/hooks/use-action';
import { useServices } from '@/hooks/use-services';
import { useText } from '@/hooks/use-text';
import { shrinkPhoto } from '@/services/scan/shrink-photo';
import { showToast } from '@/services/toast';

export type Photo = {
  uri: string | undefined;
  isBusy: boolean;
  take(camera: CameraView | null): void;
  pick(): void;
  discard(): void;
};

/** The photo being scanned. Its files go as soon as it is discarded or the screen closes. */
export function usePhoto(): Photo {
  const { mediaFiles } = useServices();
  const { failures } = useText();
  const [uri, setUri] = useState<string>();

  useEffect(() => (uri ? () => mediaFiles.remove(uri) : undefined), [uri, mediaFiles]);

  const getting = useAction(
    async (getOriginal: () => Promise<{ uri: string } | undefined>) => {
      const original = await getOriginal();
      if (original)
        setUri(await shrinkPhoto(original.uri).finally(() => mediaFiles.remove(original.uri)));
    },
    {
      onFailure() {
        showToast({ tone: 'error', message: failures.unreadable_media });
        return true;
      },
    },
  );

  return {
    uri,
    isBusy: getting.isRunning,
    take: (camera) => getting.run(async () => camera?.takePictureAsync()),
    // The picker hands over a copy in the cache folder, never the library's own file.
    pick: () => getting.run(async () => (await launchImageLibraryAsync()).assets?.[0]),
    discard: () => setUri(undefined),
  };
}
