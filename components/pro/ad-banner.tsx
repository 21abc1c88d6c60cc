import { useEntitlement } from '@/hooks/pro/use-entitlement';
import { useIsPro } from '@/hooks/pro/use-is-pro';
import { useServices } from '@/hooks/use-services';

export function AdBanner() {
  const { AdSlot } = useServices();
  const { isLoading } = useEntitlement();
  const isPro = useIsPro();
  return AdSlot && !isLoading && !isPro ? <AdSlot /> : null;
}
