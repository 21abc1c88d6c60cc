import type { CardDraft } from '@wordwren/core';

import { AppText, Icon, Row } from '@/components/ui';
import { useWhenDue } from '@/hooks/decks/use-when-due';
import { useSavedCard } from '@/hooks/save/use-saved-card';
import { useText } from '@/hooks/use-text';

type Props = { draft: CardDraft };

/** Says where the draft is already a card, before any tap. */
export function SavedLine({ draft }: Props) {
  const { decks, save } = useText();
  const saved = useSavedCard(draft);
  const whenDue = useWhenDue();
  if (!saved) return null;

  const deckName = decks.name(saved.deckName);
  return (
    <Row gap="xs">
      <Icon name="checkmark-circle" size={16} colour="good" />
      <AppText variant="caption" colour="muted">
        {saved.hasMeaning
          ? save.keptIn(deckName, whenDue(saved.card.dueDate))
          : save.keptWithOtherMeaning(deckName)}
      </AppText>
    </Row>
  );
}
