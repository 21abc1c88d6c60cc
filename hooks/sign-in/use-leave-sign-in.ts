import type { SignedIn } from '@wordwren/core';

import { useAppNavigation } from '@/hooks/routes';
import { useServices } from '@/hooks/use-services';
import { useSessionStore } from '@/stores/session-store';
import { useSettingsStore } from '@/stores/settings-store';

type LeaveSignIn = {
  skip(): void;
  enterAccount(signedIn: SignedIn): Promise<void>;
};

/** Both ways out of Sign-in end onboarding, or else return to the screen that opened it. */
export function useLeaveSignIn(): LeaveSignIn {
  const { account } = useServices();
  const navigation = useAppNavigation();

  function leave(): void {
    if (!useSettingsStore.getState().hasOnboarded) {
      useSettingsStore.setState({ hasOnboarded: true });
      return;
    }
    const { routes } = navigation.getState();
    const signInIndex = routes.findIndex(({ name }) => name === 'SignIn');
    if (signInIndex > 0) navigation.pop(routes.length - signInIndex);
  }

  return {
    skip: leave,
    async enterAccount(signedIn) {
      const previous = useSessionStore.getState().user;
      await account.enter(signedIn);
      const coversAnotherAccount = previous !== null && previous.id !== signedIn.user.id;
      if (coversAnotherAccount) navigation.reset({ routes: [{ name: 'Tabs' }] });
      else leave();
    },
  };
}
