import { AppText, ListRow, RoundButton, Row } from '@/components/ui';
import type { DeckSummary } from '@/db/deck-list';
import { useToggleFavorite } from '@/hooks/decks/use-deck-actions';
import { useAppNavigation } from '@/hooks/routes';
import { useText } from '@/hooks/use-text';

import { DeckTile } from './deck-tile';

type Props = { deck: DeckSummary };

export function DeckRow({ deck }: Props) {
  const text = useText().decks;
  const navigation = useAppNavigation();
  const toggleFavorite = useToggleFavorite(deck);
  const name = text.name(deck.name);

  return (
    <ListRow
      title={name}
      numberOfLines={2}
      leading={<DeckTile deck={deck} />}
      actions={
        <RoundButton
          bare
          icon={deck.isFavorite ? 'star' : 'star-outline'}
          colour={deck.isFavorite ? 'flame' : 'muted'}
          label={deck.isFavorite ? text.unfavorite(name) : text.favorite(name)}
          onPress={toggleFavorite}
        />
      }
      onPress={() => navigation.navigate('Deck', { deckId: deck.id })}
    >
      <Row wrap gap="sm">
        <AppText variant="caption" colour="muted">
          {text.cardCount(deck.cardCount)}
        </AppText>
        {deck.dueCount > 0 && (
          <AppText variant="label" colour="accent">
            {text.dueBadge(deck.dueCount)}
          </AppText>
        )}
      </Row>
    </ListRow>
  );
}
