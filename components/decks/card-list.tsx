import { useState } from 'react';
import { FlatList } from 'react-native';

import {
  Column,
  EmptyState,
  ListRow,
  Loaded,
  screenContentStyle,
  TextField,
} from '@/components/ui';
import type { DeckSummary } from '@/db/deck-list';
import { useDeckCards } from '@/hooks/decks/use-deck-cards';
import { useAppNavigation } from '@/hooks/routes';
import { useText } from '@/hooks/use-text';

import { CardStanding } from './card-standing';
import { DuePanel } from './due-panel';

const SCREENS_KEPT_RENDERED = 5;

type Props = { deck: DeckSummary; onOpenCard: (cardId: string) => void };

export function CardList({ deck, onOpenCard }: Props) {
  const text = useText().decks;
  const navigation = useAppNavigation();
  const [search, setSearch] = useState('');
  const cards = useDeckCards(deck.id, search);
  const hasCards = deck.cardCount > 0;

  const header = (
    <Column>
      <DuePanel
        counts={deck}
        cardCount={deck.cardCount}
        reviewLabel={text.reviewDeck}
        onReview={() => navigation.navigate('Review', { deckId: deck.id })}
      />
      <TextField
        label={text.search}
        labelInside
        value={search}
        onChangeText={setSearch}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
      />
    </Column>
  );

  return (
    <FlatList
      data={cards.data}
      renderItem={({ item: card }) => (
        <ListRow
          title={card.front}
          titleLang={card.frontLang}
          subtitle={card.back}
          subtitleLang={card.backLang}
          numberOfLines={1}
          onPress={() => onOpenCard(card.id)}
        >
          <CardStanding card={card} />
        </ListRow>
      )}
      onEndReached={cards.loadMore}
      windowSize={SCREENS_KEPT_RENDERED}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={screenContentStyle}
      ListHeaderComponent={hasCards ? header : null}
      ListEmptyComponent={
        <Loaded query={cards}>
          {() => <EmptyState {...(hasCards ? text.noMatch : text.noCards)} />}
        </Loaded>
      }
    />
  );
}
