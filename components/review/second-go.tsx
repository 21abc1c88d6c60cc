import type { Card } from '@wordwren/core';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui';
import { SIZE } from '@/constants/tokens';
import { useText } from '@/hooks/use-text';

import { CardTurn } from './card-turn';
import { ReviewField } from './review-field';
import { ReviewHeader } from './review-header';

type Props = { cards: Card[]; onEnd: () => void };

/** Shows the missed cards once more. Nothing is graded. */
export function SecondGo({ cards, onEnd }: Props) {
  const text = useText().review;
  const [index, setIndex] = useState(0);
  const card = cards[index];
  const isLast = index === cards.length - 1;

  return (
    <ReviewField header={<ReviewHeader done={index} total={cards.length} onClose={onEnd} />}>
      {card && (
        <CardTurn key={card.id} card={card}>
          <Button
            tone="reward"
            label={isLast ? text.finish : text.next}
            onPress={isLast ? onEnd : () => setIndex(index + 1)}
            style={styles.next}
          />
        </CardTurn>
      )}
    </ReviewField>
  );
}

const styles = StyleSheet.create({
  next: { minHeight: SIZE.row },
});
