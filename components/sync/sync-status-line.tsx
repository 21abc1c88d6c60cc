import { AppText, Column, Icon, ProgressBar, Row, type IconName } from '@/components/ui';
import { useSyncStatus, type SyncPhase } from '@/hooks/library/use-sync-status';
import { useText } from '@/hooks/use-text';

const ICONS: Record<SyncPhase, IconName> = {
  signedOut: 'cloud-offline-outline',
  offline: 'cloud-offline-outline',
  firstSync: 'cloud-download-outline',
  refused: 'alert-circle-outline',
  waiting: 'cloud-upload-outline',
  synced: 'cloud-done-outline',
};

/** It stays when all is synced, so that what is below it does not jump at every save. */
export function SyncStatusLine() {
  const { sync } = useText();
  const status = useSyncStatus();
  if (!status) return null;

  const { phase, refused, unsynced, firstSyncProgress } = status;
  const message = sync.phases[phase](phase === 'refused' ? refused : unsynced);
  const colour = phase === 'refused' ? 'again' : 'muted';

  return (
    <Column gap="sm">
      <Row gap="sm">
        <Icon name={ICONS[phase]} size={16} colour={colour} />
        <AppText variant="caption" colour={colour}>
          {message}
        </AppText>
      </Row>
      {firstSyncProgress ? (
        <ProgressBar fraction={firstSyncProgress} label={sync.phases.firstSync()} />
      ) : null}
    </Column>
  );
}
