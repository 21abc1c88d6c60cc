import { useEffect } from 'react';

import { useAppNavigation } from '@/hooks/routes';
import { closeWord, useLookupStore, type TappedWord } from '@/stores/lookup-store';

/** The tapped word, until another screen opens, as Sign-in does when a guest saves it. */
export function useOpenWord(): TappedWord | null {
  const navigation = useAppNavigation();
  useEffect(() => navigation.addListener('state', closeWord), [navigation]);
  return useLookupStore(({ word }) => word);
}
