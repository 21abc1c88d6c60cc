import type { User } from '@wordwren/core';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { deviceStorage } from './device-storage';

type Session = {
  /** Null for a guest. It stays when the server refuses the token, so their cards stay in reach. */
  user: Pick<User, 'id' | 'email'> | null;
  token: string | null;
};

export const useSessionStore = create<Session>()(
  persist((): Session => ({ user: null, token: null }), {
    name: 'session',
    storage: deviceStorage(),
    // The token is kept in the device's secure storage instead.
    partialize: ({ user }) => ({ user }),
  }),
);
