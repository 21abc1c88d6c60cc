import { useState } from 'react';

import { Button, ConfirmSheet, Sheet } from '@/components/ui';
import type { DeckSummary } from '@/db/deck-list';
import { useDeleteDeck, useRenameDeck } from '@/hooks/decks/use-deck-actions';
import { useText } from '@/hooks/use-text';

import { DeckNameForm } from './deck-name-form';

type Props = { deck: DeckSummary; onDeleted: () => void; onClose: () => void };

export function DeckOptionsSheet({ deck, onDeleted, onClose }: Props) {
  const { common, decks: text } = useText();
  const [task, setTask] = useState<'rename' | 'delete'>();
  const rename = useRenameDeck(deck, onClose);
  const remove = useDeleteDeck(deck, onDeleted);
  const name = text.name(deck.name);

  if (task === 'delete') {
    return (
      <ConfirmSheet
        title={text.delete}
        message={text.deleteQuestion(name, deck.cardCount)}
        confirmLabel={common.delete}
        onConfirm={remove}
        onClose={onClose}
      />
    );
  }
  if (task === 'rename') {
    return (
      <Sheet title={text.rename} onClose={onClose}>
        <DeckNameForm name={name} submitLabel={common.save} onSubmit={rename} onCancel={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet title={text.options} onClose={onClose}>
      <Button tone="plain" icon="pencil" label={text.rename} onPress={() => setTask('rename')} />
      <Button
        tone="plain"
        icon="trash-outline"
        label={text.delete}
        onPress={() => setTask('delete')}
      />
    </Sheet>
  );
}
