import { useAppNavigation } from '@/hooks/routes';

import { useEntitlement } from './use-entitlement';
import { useIsPro } from './use-is-pro';

/** Gives a function that runs its argument for a Pro user, and opens the Paywall for anyone else. */
export function useProGate(): (proceed: () => void) => void {
  const navigation = useAppNavigation();
  const { isLoading, refetch } = useEntitlement();
  const isPro = useIsPro();

  return (proceed) => {
    const decide = (isOpen?: boolean) => (isOpen ? proceed() : navigation.navigate('Paywall'));
    // Just after signing in, the first answer may still be on its way.
    if (isLoading) void refetch({ cancelRefetch: false }).then(({ data }) => decide(data?.isPro));
    else decide(isPro);
  };
}
