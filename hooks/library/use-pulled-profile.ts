import { useEffect } from 'react';

import { readProfile } from '@/db/profile';
import { patchProfile } from '@/stores/settings-store';

import { useLibraryQuery } from './use-library-query';

/** Brings what other devices changed into the profile that screens read. */
export function usePulledProfile(): void {
  const { data: stored } = useLibraryQuery(['profile'], readProfile);
  useEffect(() => {
    if (stored) patchProfile(stored);
  }, [stored]);
}
