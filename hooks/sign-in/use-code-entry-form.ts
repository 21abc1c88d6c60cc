import { codeLoginContract, newPasswordSchema, signInCodeSchema } from '@wordwren/core';
import { z } from 'zod';

import { useAccountForm, type AccountForm } from '@/hooks/account/use-account-form';
import { useServices } from '@/hooks/use-services';

import { useLeaveSignIn } from './use-leave-sign-in';

const codeEntrySchema = z.object({
  code: signInCodeSchema,
  newPassword: newPasswordSchema.or(z.literal('')),
});

type CodeEntry = z.infer<typeof codeEntrySchema>;

export function useCodeEntryForm(email: string): AccountForm<CodeEntry> {
  const { api } = useServices();
  const { enterAccount } = useLeaveSignIn();
  return useAccountForm<CodeEntry>({
    schema: codeEntrySchema,
    defaultValues: { code: '', newPassword: '' },
    send: ({ code, newPassword }) =>
      api
        .call(codeLoginContract, { email, code, newPassword: newPassword || undefined })
        .then(enterAccount),
    refusals: { invalid_code: 'code', rate_limited: 'code' },
  });
}
