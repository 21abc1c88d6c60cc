import type { Profile } from '@wordwren/core';

import { updateProfile } from '@/db/profile';
import { useFailure } from '@/hooks/use-failure';
import { patchProfile } from '@/stores/settings-store';

import { useOpenLibrary } from './use-database';

/** Changes the guest's answers, or the account's profile on all of its devices. */
export function useUpdateProfile(): (fields: Partial<Profile>) => void {
  const { userId, db } = useOpenLibrary();
  const failure = useFailure();

  function updateAccount(fields: Partial<Profile>): void {
    updateProfile(db, fields).then(
      () => patchProfile(fields),
      (error: unknown) => failure.report(error, () => updateAccount(fields)),
    );
  }

  return userId === null ? patchProfile : updateAccount;
}
