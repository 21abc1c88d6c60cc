import { useEntitlement } from './use-entitlement';
import { useIsPro } from './use-is-pro';

/** False until the plan is known, so that no ad flashes at a subscriber. */
export function useShowsAds(): boolean {
  const { isLoading } = useEntitlement();
  const isPro = useIsPro();
  return !isLoading && !isPro;
}
