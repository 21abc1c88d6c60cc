import type { CardDraft, TranslationWarning } from '@wordwren/core';
import { StyleSheet } from 'react-native';

import { Button, Column, DoubleTapGuard, Row } from '@/components/ui';
import { useSaveDraft } from '@/hooks/save/use-save-draft';
import { useText } from '@/hooks/use-text';

import { SavedLine } from './saved-line';

type Props = { draft: CardDraft; warnings?: TranslationWarning[]; disabled?: boolean };

/** "Save as card", and beside it the bookmark that names a deck and saves there in one tap. */
export function SaveBar({ draft, warnings, disabled }: Props) {
  const { common, save: text } = useText();
  const { deckName, isSaved, tapCount, chooseDeck, saveInOneTap } = useSaveDraft(draft, warnings);

  return (
    <Column gap="sm">
      <Row gap="sm">
        <Button
          label={text.saveAsCard}
          disabled={disabled}
          onPress={chooseDeck}
          style={styles.choose}
        />
        <DoubleTapGuard after={tapCount} style={styles.bookmark}>
          <Button
            tone="plain"
            icon={isSaved ? 'bookmark' : 'bookmark-outline'}
            label={deckName ?? common.save}
            spokenLabel={deckName && text.chooser.confirm(deckName)}
            numberOfLines={1}
            disabled={disabled}
            onPress={saveInOneTap}
          />
        </DoubleTapGuard>
      </Row>
      <SavedLine draft={draft} />
    </Column>
  );
}

const styles = StyleSheet.create({
  choose: { flex: 1 },
  bookmark: { minWidth: '30%', maxWidth: '45%' },
});
