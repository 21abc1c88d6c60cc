import type { Deck, Language } from '@wordwren/core';
import { useState } from 'react';

import { AppText, Button, ListRow, SheetChoices } from '@/components/ui';
import type { DeckSummary } from '@/db/deck-list';
import { useCreateDeck } from '@/hooks/decks/use-deck-actions';
import { useText } from '@/hooks/use-text';

import { DeckNameForm } from './deck-name-form';
import { DeckTile } from './deck-tile';

type Props = {
  decks: DeckSummary[];
  /** The card's studied language, which names its first deck. */
  lang: Language;
  labels: { confirm: (deckName: string) => string; noDeck: string; createAndConfirm: string };
  onChoose: (deck: Deck) => void;
  onCancel: () => void;
};

/** Picks the deck for a card, or asks for a new one where there is none. */
export function DeckChooser({ decks, lang, labels, onChoose, onCancel }: Props) {
  const { decks: text, languages } = useText();
  const first = decks.find((deck) => deck.isLastUsed) ?? decks.at(-1);
  const [chosenId, setChosenId] = useState(first?.id);
  const chosen = decks.find(({ id }) => id === chosenId);
  const createDeck = useCreateDeck(onChoose);

  if (!first || !chosen) {
    const hasLanguage = decks.some((deck) => deck.languages.includes(lang));
    return (
      <>
        {!first && <AppText colour="muted">{labels.noDeck}</AppText>}
        <DeckNameForm
          name={hasLanguage ? '' : languages[lang]}
          submitLabel={labels.createAndConfirm}
          onSubmit={createDeck}
          onCancel={first ? () => setChosenId(first.id) : onCancel}
        />
      </>
    );
  }

  return (
    <>
      <SheetChoices label={text.title}>
        {[first, ...decks.filter((deck) => deck !== first)].map((deck) => (
          <ListRow
            key={deck.id}
            title={text.name(deck.name)}
            subtitle={(deck.isLastUsed ? text.lastUsedCount : text.cardCount)(deck.cardCount)}
            leading={<DeckTile deck={deck} />}
            selected={deck === chosen}
            onPress={() => setChosenId(deck.id)}
          />
        ))}
      </SheetChoices>
      <Button tone="plain" icon="add" label={text.newDeck} onPress={() => setChosenId(undefined)} />
      <Button label={labels.confirm(text.name(chosen.name))} onPress={() => onChoose(chosen)} />
    </>
  );
}
