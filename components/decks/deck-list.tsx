import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { SyncStatusLine } from '@/components/sync/sync-status-line';
import { Column, screenContentStyle } from '@/components/ui';
import type { DeckSummary } from '@/db/deck-list';
import { useDueCounts } from '@/hooks/decks/use-due-counts';
import { useSyncStatus } from '@/hooks/library/use-sync-status';
import { useAppNavigation } from '@/hooks/routes';
import { useText } from '@/hooks/use-text';

import { DeckRow } from './deck-row';
import { DuePanel } from './due-panel';

type Props = { decks: DeckSummary[]; empty: ReactElement };

export function DeckList({ decks, empty }: Props) {
  const { reviewAll } = useText().decks;
  const navigation = useAppNavigation();
  const { data: counts } = useDueCounts();
  const isFirstSync = useSyncStatus()?.phase === 'firstSync';
  const cardCount = decks.reduce((sum, deck) => sum + deck.cardCount, 0);
  const favoritesFirst = [...decks].sort((a, b) => Number(b.isFavorite) - Number(a.isFavorite));

  return (
    <FlatList
      data={favoritesFirst}
      renderItem={({ item }) => <DeckRow deck={item} />}
      contentContainerStyle={screenContentStyle}
      ListHeaderComponent={
        <Column>
          {counts && cardCount > 0 && (
            <DuePanel
              counts={counts}
              cardCount={cardCount}
              reviewLabel={reviewAll}
              onReview={() => navigation.navigate('Review')}
            />
          )}
          <SyncStatusLine />
        </Column>
      }
      ListEmptyComponent={isFirstSync ? null : empty}
    />
  );
}
