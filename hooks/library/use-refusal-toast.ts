import { useEffect } from 'react';

import { useServices } from '@/hooks/use-services';
import { useText } from '@/hooks/use-text';
import { showToast } from '@/services/toast';

export function useRefusalToast(): void {
  const { sync } = useServices();
  const text = useText();

  useEffect(
    () =>
      sync.on('refused', () =>
        showToast({
          message: text.sync.refusal,
          detail: text.sync.refusalDetail,
          tone: 'error',
          action: { label: text.common.retry, onPress: () => void sync.restart() },
        }),
      ),
    [sync, text],
  );
}
