import type { Card } from '@wordwren/core';

import { GoneScreen } from '@/components/decks/gone-screen';
import { Loaded } from '@/components/ui';
import { useCardForm, withoutStaleGender } from '@/hooks/card-editor/use-card-form';
import { useLeaveGuard } from '@/hooks/card-editor/use-leave-guard';
import { useCard } from '@/hooks/decks/use-card';
import { useEditCard } from '@/hooks/decks/use-card-actions';
import type { ScreenProps } from '@/hooks/routes';
import { useText } from '@/hooks/use-text';

import { CardEditor } from './card-editor';

export function EditCardScreen({ route }: ScreenProps<'EditCard'>) {
  return (
    <Loaded query={useCard(route.params.cardId)}>
      {(card) => (card ? <ExistingCard card={card} /> : <GoneScreen />)}
    </Loaded>
  );
}

type Props = { card: Card };

function ExistingCard({ card }: Props) {
  const { editTitle } = useText().cardEditor;
  const form = useCardForm(card);
  const guard = useLeaveGuard(form);
  const edit = useEditCard(card.id, guard.leave);
  return (
    <CardEditor
      title={editTitle}
      form={form}
      guard={guard}
      onSave={(text) => edit(withoutStaleGender(text, card))}
    />
  );
}
