import { useState } from 'react';

import { Button, RoundButton, Screen, TitleBar } from '@/components/ui';
import { useDeck } from '@/hooks/decks/use-decks';
import type { ScreenProps } from '@/hooks/routes';
import { useText } from '@/hooks/use-text';

import { CardList } from './card-list';
import { CardSheet } from './card-sheet';
import { DeckOptionsSheet } from './deck-options-sheet';
import { GoneScreen } from './gone-screen';

export function DeckScreen({ route, navigation }: ScreenProps<'Deck'>) {
  const { deckId, cardId } = route.params;
  const text = useText().decks;
  const deck = useDeck(deckId);
  const [showsOptions, setShowsOptions] = useState(false);
  const showCard = (id?: string) => navigation.setParams({ cardId: id });

  if (deck === undefined) return null;
  if (deck === null) return <GoneScreen />;

  const options = (
    <RoundButton
      icon="ellipsis-horizontal"
      label={text.options}
      onPress={() => setShowsOptions(true)}
    />
  );
  return (
    <Screen
      scrolls={false}
      header={<TitleBar title={text.name(deck.name)} exit="back" action={options} />}
      footer={
        <Button
          tone="plain"
          icon="add"
          label={text.addCard}
          onPress={() => navigation.navigate('AddCard', { deckId })}
        />
      }
    >
      <CardList key={deckId} deck={deck} onOpenCard={showCard} />
      {showsOptions && (
        <DeckOptionsSheet
          deck={deck}
          onDeleted={navigation.goBack}
          onClose={() => setShowsOptions(false)}
        />
      )}
      {cardId && <CardSheet key={cardId} cardId={cardId} onClose={() => showCard()} />}
    </Screen>
  );
}
