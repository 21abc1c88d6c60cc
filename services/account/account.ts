import { onlineManager } from '@tanstack/react-query';
import {
  deleteAccountContract,
  receivedProfileSchema,
  type Profile,
  type SignedIn,
} from '@wordwren/core';

import type { Services } from '@/services/services';
import { whenLoaded } from '@/stores/device-storage';
import { useSessionStore } from '@/stores/session-store';
import { useSettingsStore } from '@/stores/settings-store';

import { deviceProfile } from './device-profile';
import { createTokenKeeper, type TokenKeeper } from './token-keeper';

export type Account = {
  /** Brings back the last run's sign-in and opens its library. The first screen waits for it. */
  restore(): Promise<void>;
  /** Takes up a sign-in that the server has granted. */
  enter(signedIn: SignedIn): Promise<void>;
  /** The server has refused this token. */
  expire(token: string): Promise<void>;
  /** Keeps the account's library on the device only if it holds unsynced changes. */
  signOut(): Promise<void>;
  /** Touches nothing on the device until the server has deleted the account. */
  delete(): Promise<void>;
};

type OtherServices = Omit<Services, 'account'>;
type Parts = OtherServices & { tokens: TokenKeeper };
type Departure = { keepsLibrary: boolean; profile: Profile; hasOnboarded?: false };

async function restore({ library, tokens }: Parts): Promise<void> {
  await Promise.all([whenLoaded(useSessionStore), whenLoaded(useSettingsStore)]);
  const { user } = useSessionStore.getState();
  await library.open(user?.id ?? null);

  if (user) {
    useSessionStore.setState({ token: await tokens.load() });
  } else if (!useSettingsStore.getState().hasOnboarded) {
    useSettingsStore.setState({ profile: deviceProfile() });
    // The iOS keychain outlives the app, so it may hold the token of an earlier install.
    await tokens.retire();
  }
  void tokens.revokeRetired();
}

async function enter(parts: Parts, { user, token }: SignedIn): Promise<void> {
  const previous = useSessionStore.getState().user;
  if (previous?.id !== user.id) {
    if (previous) await signOut(parts);
    await parts.library.open(user.id);
    useSettingsStore.setState({ profile: receivedProfileSchema.parse(user) });
  }
  // The user is stored first, so that no crash leaves this token beside another's library.
  await useSessionStore.setState({ user: { id: user.id, email: user.email }, token });
  await parts.tokens.keep(token);
  void parts.tokens.revokeRetired();
}

async function expire({ tokens }: Parts, token: string): Promise<void> {
  if (useSessionStore.getState().token !== token) return;
  useSessionStore.setState({ token: null });
  await tokens.drop();
}

/**
 * The session ends straight after its library closes, and the clearing up comes last. A failure in
 * between would leave a signed-in user saving cards to the guest's library, which never syncs.
 */
async function becomeGuest(parts: Parts, { keepsLibrary, ...settings }: Departure): Promise<void> {
  const { library, tokens, queryClient, audio, notifications } = parts;
  const { userId } = library.current();
  await library.open(null);
  useSettingsStore.setState(settings);
  useSessionStore.setState({ user: null, token: null });

  queryClient.removeQueries({ type: 'inactive' });
  void queryClient.resetQueries();
  void tokens.revokeRetired();
  await Promise.all([
    userId !== null && !keepsLibrary && library.erase(userId),
    audio.clearCache(),
    notifications.clearReminders(),
  ]);
}

async function signOut(parts: Parts): Promise<void> {
  const { nativeLang, targetLang } = useSettingsStore.getState().profile;
  await parts.tokens.retire();
  await becomeGuest(parts, {
    keepsLibrary: (await parts.library.countUnsynced()) > 0,
    profile: { ...deviceProfile(), nativeLang, targetLang },
  });
}

async function deleteAccount(parts: Parts): Promise<void> {
  await parts.api.call(deleteAccountContract, {});
  await becomeGuest(parts, { keepsLibrary: false, profile: deviceProfile(), hasOnboarded: false });
  await parts.tokens.drop();
}

export function createAccount(services: OtherServices): Account {
  const parts = { ...services, tokens: createTokenKeeper(services) };
  onlineManager.subscribe((isOnline) => {
    if (isOnline) void parts.tokens.revokeRetired();
  });

  return {
    restore: () => restore(parts),
    enter: (signedIn) => enter(parts, signedIn),
    expire: (token) => expire(parts, token),
    signOut: () => signOut(parts),
    delete: () => deleteAccount(parts),
  };
}
