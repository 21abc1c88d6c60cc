import { SyncStatusLine } from '@/components/sync/sync-status-line';
import { AppText, Button, Column, Panel, Row, Wren } from '@/components/ui';
import { useAppNavigation } from '@/hooks/routes';
import { useText } from '@/hooks/use-text';
import { useSessionStore } from '@/stores/session-store';

/** Who is signed in, or the way to sign in. */
export function IdentityPanel() {
  const { common, profile: text } = useText();
  const navigation = useAppNavigation();
  const { user, token } = useSessionStore();

  return (
    <Panel fill="wash">
      <Row>
        <Wren size={56} />
        <Column grow gap="none">
          <AppText variant="button">{user ? (user.email ?? text.noEmail) : text.guest}</AppText>
          {user ? (
            <SyncStatusLine />
          ) : (
            <AppText variant="caption" colour="muted">
              {text.guestInvitation}
            </AppText>
          )}
        </Column>
      </Row>
      {!token && (
        <Button
          label={common.signIn}
          onPress={() => navigation.navigate('SignIn', user ? { reason: 'expired' } : undefined)}
        />
      )}
    </Panel>
  );
}
