import type { User } from '@wordwren/core';
import { create, type StoreApi } from 'zustand';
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

/** Empties the store whenever an account leaves the device. A guest who signs in keeps it. */
export function resetWithAccount<State>(store: StoreApi<State>): void {
  useSessionStore.subscribe((session, before) => {
    if (before.user && before.user.id !== session.user?.id)
      store.setState(store.getInitialState(), true);
  });
}
