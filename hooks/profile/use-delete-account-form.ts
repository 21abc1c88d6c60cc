import { z } from 'zod';

import { useAccountForm, type AccountForm } from '@/hooks/account/use-account-form';
import { useServices } from '@/hooks/use-services';
import { useText } from '@/hooks/use-text';
import { showToast } from '@/services/toast';

export const DELETION_WORD = 'DELETE';

const confirmationSchema = z.object({
  word: z
    .string()
    .normalize('NFKC')
    .trim()
    .refine((word) => word.toUpperCase() === DELETION_WORD),
});

type Confirmation = z.infer<typeof confirmationSchema>;

export function useDeleteAccountForm(): AccountForm<Confirmation> {
  const { account } = useServices();
  const text = useText().profile;
  return useAccountForm<Confirmation>({
    schema: confirmationSchema,
    defaultValues: { word: '' },
    async send() {
      await account.delete();
      showToast({ message: text.deleted });
    },
    refusals: { unreachable: 'word' },
  });
}
