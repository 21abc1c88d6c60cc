import { AppText, Button, Panel, Sheet } from '@/components/ui';
import { useDeck } from '@/hooks/decks/use-decks';
import { useOpenCard } from '@/hooks/decks/use-open-card';
import { useWhenDue } from '@/hooks/decks/use-when-due';
import { useAddMeaning } from '@/hooks/save/use-add-meaning';
import { useText } from '@/hooks/use-text';
import { endSave, type DuplicateChoice } from '@/stores/save-store';

import { CardPair } from './card-pair';

const MAX_QUOTED_LENGTH = 24;

type Props = { choice: DuplicateChoice };

export function DuplicateStep({ choice }: Props) {
  const { existing, newMeaning, saveAnyway } = choice;
  const { decks, save: text } = useText();
  const deck = useDeck(existing.deckId);
  const whenDue = useWhenDue();
  const openCard = useOpenCard();
  const addMeaning = useAddMeaning(choice);

  function openExisting() {
    endSave();
    openCard(existing);
  }

  if (!deck) return null;
  const title = saveAnyway ? text.similarIn : text.alreadyIn;
  return (
    <Sheet title={title(decks.name(deck.name))} onClose={endSave}>
      <Panel fill="wash">
        <CardPair text={existing} />
        <AppText variant="caption" colour="muted">
          {text.nextReview(whenDue(existing.dueDate))}
        </AppText>
      </Panel>
      <Button label={text.openExisting} onPress={openExisting} />
      {newMeaning ? (
        <Button
          tone="plain"
          label={
            newMeaning.length > MAX_QUOTED_LENGTH
              ? text.addThisMeaning
              : text.addMeaning(newMeaning)
          }
          onPress={() => addMeaning(newMeaning)}
        />
      ) : null}
      {saveAnyway && <Button tone="plain" label={text.saveAnyway} onPress={saveAnyway} />}
    </Sheet>
  );
}
