import { useAppNavigation } from '@/hooks/routes';
import { useAction } from '@/hooks/use-action';
import { useServices } from '@/hooks/use-services';
import { useText } from '@/hooks/use-text';
import { showToast } from '@/services/toast';

type SignOut = {
  /** Syncs, then signs out unless changes are left to warn of. */
  begin(): void;
  /** Above zero while the warning shows. */
  unsyncedCount: number;
  confirm(): void;
  cancel(): void;
  isRunning: boolean;
};

export function useSignOut(): SignOut {
  const { account, library, sync } = useServices();
  const navigation = useAppNavigation();
  const text = useText().profile;

  const leaving = useAction(async () => {
    await account.signOut();
    // New screens, so that none keeps what the account typed or saw.
    navigation.reset({ routes: [{ name: 'Tabs' }] });
    showToast({ message: text.signedOut });
  });
  const syncing = useAction(() => sync.flush().then(library.countUnsynced), {
    onSuccess(unsyncedCount) {
      if (unsyncedCount === 0) leaving.run();
    },
  });

  return {
    begin: syncing.run,
    unsyncedCount: syncing.result ?? 0,
    confirm: leaving.run,
    cancel: syncing.reset,
    isRunning: syncing.isRunning || leaving.isRunning,
  };
}
