import { useEffect } from 'react';

import { useAppNavigation } from '@/hooks/routes';
import { useSessionStore } from '@/stores/session-store';

/** Opens Sign-in at the moment that the token is lost, so once however many calls are refused. */
export function useSignInOnExpiry(): void {
  const navigation = useAppNavigation();
  useEffect(
    () =>
      useSessionStore.subscribe(({ user, token }, before) => {
        if (user && before.token && !token) navigation.navigate('SignIn', { reason: 'expired' });
      }),
    [navigation],
  );
}
