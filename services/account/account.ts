import type { Services } from '@/services/services';
import { whenLoaded } from '@/stores/device-storage';
import { useSessionStore } from '@/stores/session-store';
import { useSettingsStore } from '@/stores/settings-store';

export type Account = {
  /** Brings back the last run's sign-in and opens its library. The first screen waits for it. */
  restore(): Promise<void>;
  /** The server has refused this token. */
  expire(token: string): Promise<void>;
};

export function createAccount({ secrets, library }: Omit<Services, 'account'>): Account {
  return {
    async restore() {
      await Promise.all([whenLoaded(useSessionStore), whenLoaded(useSettingsStore)]);
      await library.open(useSessionStore.getState().user?.id ?? null);
      useSessionStore.setState({ token: await secrets.get('token') });
    },
    async expire() {
      useSessionStore.setState({ token: null });
    },
  };
}
