import { useEffect } from 'react';

import { useServices } from '@/hooks/use-services';
import { useToday } from '@/hooks/use-today';
import { libraryKey } from '@/services/library/library';

import { useDeviceTimeZone } from './use-device-time-zone';
import { usePulledProfile } from './use-pulled-profile';
import { useRefusalToast } from './use-refusal-toast';
import { useSyncTriggers } from './use-sync-triggers';

function useRefreshOnNewDay(): void {
  const { library, queryClient } = useServices();
  const today = useToday();

  useEffect(() => {
    void queryClient.invalidateQueries({ queryKey: libraryKey(library.current().userId) });
  }, [library, queryClient, today]);
}

/** Keeps the library in step with the server, the calendar and the time zone. */
export function useLibraryUpkeep(): void {
  useSyncTriggers();
  useRefusalToast();
  useRefreshOnNewDay();
  usePulledProfile();
  useDeviceTimeZone();
}
