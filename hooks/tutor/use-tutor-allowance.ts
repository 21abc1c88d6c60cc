import { useEntitlement } from '@/hooks/pro/use-entitlement';
import { usePracticeStatus } from '@/hooks/pro/use-practice-status';

/** The free messages left today. Null for Pro users and guests, and until it is known. */
export function useTutorAllowance(): number | null {
  const isFree = useEntitlement().data?.isPro === false;
  const status = usePracticeStatus().data;
  return isFree && status?.hasModel ? status.freeMessagesLeft : null;
}
