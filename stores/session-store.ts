import type { User } from '@wordwren/core';
import { create, type StoreApi } from 'zustand';
import { persist } from 'zustand/middleware';

import { deviceStorage } from './device-storage';

export type Session = {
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

/** Whether this account has since left the device. A guest never does, even by signing in. */
export function hasLeft(user: Session['user']): boolean {
  return user !== null && user.id !== useSessionStore.getState().user?.id;
}

/** Empties the store whenever an account leaves the device. A guest who signs in keeps it. */
export function resetWithAccount<State>(store: StoreApi<State>): void {
  useSessionStore.subscribe((_session, before) => {
    if (hasLeft(before.user)) store.setState(store.getInitialState(), true);
  });
}
