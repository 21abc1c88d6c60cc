import type { CardText } from '@wordwren/core';

import { DeckChooser } from '@/components/decks/deck-chooser';
import { Loaded, Sheet } from '@/components/ui';
import { useDecks } from '@/hooks/decks/use-decks';
import { useSaveToDeck } from '@/hooks/save/use-save-to-deck';
import { useText } from '@/hooks/use-text';
import { endSave } from '@/stores/save-store';

import { CardPair } from './card-pair';

type Props = { text: CardText };

export function DeckStep({ text }: Props) {
  const { save } = useText();
  const saveToDeck = useSaveToDeck();
  const query = useDecks();
  // A sheet that grows after opening moves its button from under the thumb.
  if (query.isPending) return null;

  return (
    <Sheet title={save.saveAsCard} onClose={endSave}>
      <CardPair text={text} />
      <Loaded query={query}>
        {(decks) => (
          <DeckChooser
            decks={decks}
            lang={text.lang}
            labels={save.chooser}
            onChoose={(deck) => saveToDeck(text, deck)}
            onCancel={endSave}
          />
        )}
      </Loaded>
    </Sheet>
  );
}
