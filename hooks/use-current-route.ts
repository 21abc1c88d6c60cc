import { NavigationContainerRefContext, type Route } from '@react-navigation/native';
import { use, useSyncExternalStore } from 'react';

/** A field of the route on top, for what is drawn outside the navigators. */
export function useCurrentRoute(field: 'key' | 'name'): string | undefined {
  const root = use(NavigationContainerRefContext);
  return useSyncExternalStore(
    (onChange) => root?.addListener('state', onChange) ?? (() => {}),
    () => (root?.getCurrentRoute() as Route<string> | undefined)?.[field],
  );
}
