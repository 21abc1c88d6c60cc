import { focusManager } from '@tanstack/react-query';
import { profileSchema } from '@wordwren/core';
import { getCalendars } from 'expo-localization';
import { useEffect, useEffectEvent } from 'react';

import { useSessionStore } from '@/stores/session-store';
import { useSettingsStore } from '@/stores/settings-store';

import { useOpenLibrary } from './use-database';
import { useUpdateProfile } from './use-update-profile';

/**
 * Gives the profile this device's zone on sign-in and on return to the app. A pulled zone is left
 * alone, or two open devices would overwrite each other for ever.
 */
export function useDeviceTimeZone(): void {
  const { userId } = useOpenLibrary();
  const token = useSessionStore((session) => session.token);
  const updateProfile = useUpdateProfile();

  const followDevice = useEffectEvent(() => {
    const { data: timezone } = profileSchema.shape.timezone.safeParse(getCalendars()[0].timeZone);
    if (timezone && timezone !== useSettingsStore.getState().profile.timezone) {
      updateProfile({ timezone });
    }
  });

  useEffect(() => {
    followDevice();
    return focusManager.subscribe((isFocused) => {
      if (isFocused) followDevice();
    });
  }, [userId, token]);
}
