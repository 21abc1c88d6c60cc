import { useState } from 'react';

import { Button, ConfirmSheet, IconTile, ListRow } from '@/components/ui';
import { useSignOut } from '@/hooks/profile/use-sign-out';
import { useAppNavigation } from '@/hooks/routes';
import { useText } from '@/hooks/use-text';
import { useSessionStore } from '@/stores/session-store';

import { DeleteAccountSheet } from './delete-account-sheet';
import { Section } from './section';

export function AccountSection() {
  const text = useText().profile;
  const navigation = useAppNavigation();
  const hasToken = useSessionStore(({ token }) => token !== null);
  const signOut = useSignOut();
  const [isDeleting, setDeleting] = useState(false);

  function askToDelete() {
    if (hasToken) setDeleting(true);
    else navigation.navigate('SignIn', { reason: 'expired' });
  }

  return (
    <Section title={text.account}>
      <Button
        tone="plain"
        icon="log-out-outline"
        label={text.signOut}
        busy={signOut.isRunning}
        onPress={signOut.begin}
      />
      <ListRow
        leading={<IconTile icon="trash" colour="red" />}
        title={text.deleteAccount}
        onPress={askToDelete}
      />
      {signOut.unsyncedCount > 0 && (
        <ConfirmSheet
          title={text.unsyncedTitle}
          message={text.unsyncedWarning(signOut.unsyncedCount)}
          confirmLabel={text.signOutAnyway}
          busy={signOut.isRunning}
          onConfirm={signOut.confirm}
          onClose={signOut.cancel}
        />
      )}
      {isDeleting && hasToken && <DeleteAccountSheet onClose={() => setDeleting(false)} />}
    </Section>
  );
}
