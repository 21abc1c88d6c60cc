import { useEffect, useEffectEvent } from 'react';

import { useCurrentRoute } from '@/hooks/use-current-route';
import { useHasAccount } from '@/hooks/use-has-account';
import { useServices } from '@/hooks/use-services';
import { endSave, useSaveStore } from '@/stores/save-store';

import { useSavePath } from './use-save-path';

/** Completes a guest's save once they have signed in, and drops it if they turn back. */
export function useSaveAfterSignIn(): void {
  const { sync } = useServices();
  const hasAccount = useHasAccount();
  const save = useSavePath();
  const screen = useCurrentRoute('name');
  const isSigningIn = screen === 'SignIn' || screen === 'EmailCode';

  const resume = useEffectEvent(async () => {
    const { step } = useSaveStore.getState();
    if (step?.name !== 'signIn') return;
    endSave();
    if (!hasAccount) return;
    // The choice of deck and the duplicate check need all of an existing account's cards.
    await sync.pullCards();
    save(step.request);
  });

  useEffect(() => {
    if (!isSigningIn) void resume();
  }, [isSigningIn]);
}
