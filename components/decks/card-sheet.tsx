import type { Card } from '@wordwren/core';
import { useState } from 'react';

import { CardAnswer } from '@/components/review/card-answer';
import { Button, ConfirmSheet, Loaded, Panel, Sheet } from '@/components/ui';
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
        <CardAnswer card={card} />
      </Panel>
      <Button
        tone="plain"
        icon="pencil"
        label={text.edit}
        onPress={() => navigation.navigate('EditCard', { cardId: card.id })}
      />
      <Button
        tone="plain"
        icon="albums-outline"
        label={text.move}
        onPress={() => setTask('move')}
      />
      <Button
        tone="plain"
        icon="trash-outline"
        label={text.delete}
        onPress={() => setTask('delete')}
      />
    </Sheet>
  );
}
