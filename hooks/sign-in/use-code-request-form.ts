import { requestCodeContract, type InputOf } from '@wordwren/core';

import { useAccountForm, type AccountForm } from '@/hooks/account/use-account-form';
import { useServices } from '@/hooks/use-services';

type CodeRequest = InputOf<typeof requestCodeContract>;

export function useCodeRequestForm(
  email: string,
  onSent: (email: string) => void,
): AccountForm<CodeRequest> {
  const { api } = useServices();
  return useAccountForm<CodeRequest>({
    schema: requestCodeContract.input,
    defaultValues: { email },
    async send(request) {
      await api.call(requestCodeContract, request);
      onSent(request.email);
    },
    refusals: { rate_limited: 'email' },
  });
}
