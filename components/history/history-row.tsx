import type { HistoryEntry, InputMode } from '@wordwren/core';
import { StyleSheet } from 'react-native';

import { SaveButton } from '@/components/save/save-button';
import {
  AppText,
  DoubleTapGuard,
  Icon,
  ListRow,
  RoundButton,
  Row,
  type IconName,
} from '@/components/ui';
import { SPACE } from '@/constants/tokens';
import { resultOfHistoryEntry } from '@/hooks/history/history-result';
import { useEntryActions } from '@/hooks/history/use-entry-actions';
import { useText } from '@/hooks/use-text';

const INPUT_ICONS: Record<InputMode, IconName | null> = {
  text: null,
  voice: 'mic',
  camera: 'camera',
};

type Props = { entry: HistoryEntry; position: number };

export function HistoryRow({ entry, position }: Props) {
  const { history, languages } = useText();
  const { reopen, remove } = useEntryActions(entry);
  const { draft, warnings } = resultOfHistoryEntry(entry);
  const icon = INPUT_ICONS[entry.inputMode];

  const actions = (
    <>
      <SaveButton bare draft={draft} warnings={warnings} />
      {/* The next row moves up under the finger that deleted this one. */}
      <DoubleTapGuard after={position}>
        <RoundButton
          bare
          icon="close"
          colour="muted"
          label={history.remove(entry.sourceText)}
          onPress={remove}
        />
      </DoubleTapGuard>
    </>
  );

  return (
    <ListRow
      title={entry.sourceText}
      titleLang={entry.sourceLang}
      subtitle={entry.translatedText}
      subtitleLang={entry.targetLang}
      numberOfLines={2}
      actions={actions}
      onPress={reopen}
    >
      <Row gap="xs" style={styles.details}>
        {icon && <Icon name={icon} size={12} colour="muted" />}
        <AppText variant="small" colour="muted">
          {history.details(
            languages[entry.sourceLang],
            languages[entry.targetLang],
            new Date(entry.updatedAt),
          )}
        </AppText>
      </Row>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  details: { marginTop: SPACE.xs },
});
