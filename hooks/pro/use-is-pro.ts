import { useEntitlement } from './use-entitlement';

/** While the server cannot be asked, its last word holds until the paid period ends. */
export function useIsPro(): boolean {
  const { data, isError, errorUpdatedAt } = useEntitlement();
  if (!data?.isPro || !data.proUntil) return false;
  return !isError || errorUpdatedAt < Date.parse(data.proUntil);
}
