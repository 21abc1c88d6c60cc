import { useEffect, useEffectEvent } from 'react';

import { useAppNavigation } from '@/hooks/routes';

/** Calls back when the component goes, or another screen covers its own. */
export function useOnLeave(callback: () => void): void {
  const navigation = useAppNavigation();
  const onLeave = useEffectEvent(callback);

  useEffect(() => navigation.addListener('blur', () => onLeave()), [navigation]);
  useEffect(() => () => onLeave(), []);
}
