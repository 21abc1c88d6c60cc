import { DEFAULT_PROFILE, type Profile } from '@wordwren/core';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { deviceStorage } from './device-storage';

type Settings = {
  /** Set once the user has signed in or chosen to go on as a guest. */
  hasOnboarded: boolean;
  /** The guest's answers, or the copy of the account's profile that screens read. */
  profile: Profile;
};

export const useSettingsStore = create<Settings>()(
  persist((): Settings => ({ hasOnboarded: false, profile: DEFAULT_PROFILE }), {
    name: 'settings',
    storage: deviceStorage(),
  }),
);

export function patchProfile(fields: Partial<Profile>): void {
  useSettingsStore.setState(({ profile }) => ({ profile: { ...profile, ...fields } }));
}
