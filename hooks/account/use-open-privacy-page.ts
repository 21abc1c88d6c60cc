import { privacyPageContract } from '@wordwren/core';
import { Linking } from 'react-native';

import { useAction } from '@/hooks/use-action';
import { useProfile } from '@/hooks/use-profile';
import { useServices } from '@/hooks/use-services';

export function useOpenPrivacyPage(): () => void {
  const { apiUrl } = useServices();
  const { nativeLang } = useProfile();
  return useAction(() => Linking.openURL(`${apiUrl}${privacyPageContract.path}?lang=${nativeLang}`))
    .run;
}
