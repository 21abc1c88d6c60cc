import type { Card } from '@wordwren/core';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { CardAnswer } from '@/components/review/card-answer';
import { Button, ConfirmSheet, Loaded, Panel, Row, Sheet } from '@/components/ui';
import { useCard } from '@/hooks/decks/use-card';
import { useDeleteCard, useMoveCard } from '@/hooks/decks/use-card-actions';
import { useDecks } from '@/hooks/decks/use-decks';
import { useAppNavigation } from '@/hooks/routes';
import { useText } from '@/hooks/use-text';

import { CardStanding } from './card-standing';
import { DeckChooser } from './deck-chooser';

type Props = { cardId: string; onClose: () => void };

export function CardSheet({ cardId, onClose }: Props) {
  const { data: card } = useCard(cardId);
  return card && <CardTasks card={card} onClose={onClose} />;
}

function CardTasks({ card, onClose }: { card: Card; onClose: () => void }) {
  const {
    common,
    decks: { card: text },
  } = useText();
  const navigation = useAppNavigation();
  const decks = useDecks();
  const [task, setTask] = useState<'move' | 'delete'>();
  const move = useMoveCard(card, onClose);
  const remove = useDeleteCard(card, onClose);

  if (task === 'delete') {
    return (
      <ConfirmSheet
        title={text.delete}
        message={text.deleteQuestion}
        confirmLabel={common.delete}
        onConfirm={remove}
        onClose={onClose}
      />
    );
  }
  if (task === 'move') {
    return (
      <Sheet title={text.move} onClose={onClose}>
        <Loaded query={decks}>
          {(all) => (
            <DeckChooser
              decks={all.filter(({ id }) => id !== card.deckId)}
              lang={card.lang}
              labels={text.chooser}
              onChoose={move}
              onCancel={onClose}
            />
          )}
        </Loaded>
      </Sheet>
    );
  }
  return (
    <Sheet title={text.title} onClose={onClose}>
      <Panel fill="wash">
        <CardStanding card={card} />
        <CardAnswer card={card} compact />
      </Panel>
      <Row wrap gap="sm">
        <Button
          tone="plain"
          label={common.edit}
          spokenLabel={text.edit}
          onPress={() => navigation.navigate('EditCard', { cardId: card.id })}
          style={styles.task}
        />
        <Button
          tone="plain"
          label={common.move}
          spokenLabel={text.move}
          onPress={() => setTask('move')}
          style={styles.task}
        />
        <Button
          tone="plain"
          label={common.delete}
          spokenLabel={text.delete}
          onPress={() => setTask('delete')}
          style={styles.task}
        />
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  task: { flexGrow: 1, minWidth: '30%' },
});
