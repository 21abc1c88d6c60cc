import type { Language, LanguagePair } from '@wordwren/core';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { deviceStorage } from './device-storage';
import { resetWithAccount } from './session-store';

type LanguagePairState = {
  /** The pair last picked on Translate, and the profile's own pair at that time. */
  picked: { pair: LanguagePair; insteadOf: LanguagePair } | null;
  recent: Language[];
};

export const useLanguagePairStore = create<LanguagePairState>()(
  persist((): LanguagePairState => ({ picked: null, recent: [] }), {
    name: 'language-pair',
    storage: deviceStorage(),
  }),
);
resetWithAccount(useLanguagePairStore);
