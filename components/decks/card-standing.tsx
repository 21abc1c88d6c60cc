import type { Card, CardStatus } from '@wordwren/core';
import { Text } from 'react-native';

import { AppText } from '@/components/ui';
import type { Colour } from '@/constants/palette';
import { useWhenDue } from '@/hooks/decks/use-when-due';
import { usePalette } from '@/hooks/use-palette';
import { useText } from '@/hooks/use-text';

const STATUS_COLOURS: Record<CardStatus, Colour> = {
  new: 'accent',
  learning: 'hard',
  review: 'text',
  mastered: 'good',
};

type Props = { card: Card };

/** A card's status and its next review. */
export function CardStanding({ card: { status, dueDate } }: Props) {
  const { statuses, due } = useText().decks.card;
  const palette = usePalette();
  const whenDue = useWhenDue();
  return (
    <AppText variant="small" colour="muted">
      <Text style={{ color: palette[STATUS_COLOURS[status]] }}>{statuses[status]}</Text> ·{' '}
      {due(whenDue(dueDate))}
    </AppText>
  );
}
