import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/hooks/use-services';
import type { Offer } from '@/services/pro/billing';

export function useOffers(): UseQueryResult<Offer[]> {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['offers'],
    queryFn: billing ? () => billing.getOffers() : skipToken,
  });
}
