import {
  platformLoginContract,
  platformNonceContract,
  type IdentityProvider,
} from '@wordwren/core';

import { useAction, type Action } from '@/hooks/use-action';
import { useProfile } from '@/hooks/use-profile';
import { useServices } from '@/hooks/use-services';
import { useText } from '@/hooks/use-text';
import { failedWith } from '@/services/api/api';
import { showToast } from '@/services/toast';

import { useLeaveSignIn } from './use-leave-sign-in';

export function usePlatformSignIn(provider: IdentityProvider): Action<void, void> {
  const { api, platformSignIn } = useServices();
  const profile = useProfile();
  const text = useText().signIn;
  const { enterAccount } = useLeaveSignIn();

  async function signIn(): Promise<void> {
    const { nonce } = await api.call(platformNonceContract, {});
    const identityToken = await platformSignIn[provider]?.(nonce);
    if (!identityToken) return;
    await enterAccount(await api.call(platformLoginContract, { provider, identityToken, profile }));
  }

  function explainRefusal(error: Error): boolean {
    if (!failedWith(error, 'wrong_credentials')) return false;
    showToast({ message: text.platformRefused, tone: 'error' });
    return true;
  }

  return useAction(signIn, { onFailure: explainRefusal });
}
