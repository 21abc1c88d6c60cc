import { setStringAsync } from 'expo-clipboard';

import { useAction } from '@/hooks/use-action';
import { useText } from '@/hooks/use-text';
import { showToast } from '@/services/toast';

export function useCopy(): (text: string) => void {
  const { lookup } = useText();
  return useAction((text: string) => setStringAsync(text), {
    onSuccess: (isCopied) =>
      showToast(
        isCopied
          ? { message: lookup.copied, tone: 'success' }
          : { message: lookup.notCopied, tone: 'error' },
      ),
  }).run;
}
