import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, type PersistStorage } from 'zustand/middleware';

type PersistedStore = {
  persist: { hasHydrated(): boolean; onFinishHydration(listener: () => void): unknown };
};

/** The `storage` option of a store that outlives the app. */
export function deviceStorage<State>(): PersistStorage<State> | undefined {
  return createJSONStorage<State>(() => AsyncStorage);
}

export function whenLoaded({ persist }: PersistedStore): Promise<void> {
  return new Promise((resolve) =>
    persist.hasHydrated() ? resolve() : persist.onFinishHydration(() => resolve()),
  );
}
