import type { Profile } from '@wordwren/core';

import { useSettingsStore } from '@/stores/settings-store';

export function useProfile(): Profile {
  return useSettingsStore((settings) => settings.profile);
}
