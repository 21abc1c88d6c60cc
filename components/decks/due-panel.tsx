import type { DueCounts } from '@wordwren/core';

import { AppText, Button, Column, Panel } from '@/components/ui';
import { useText } from '@/hooks/use-text';

type Props = { counts: DueCounts; cardCount: number; reviewLabel: string; onReview: () => void };

export function DuePanel({
  counts: { dueCount, newWaiting },
  cardCount,
  reviewLabel,
  onReview,
}: Props) {
  const text = useText().decks;
  const facts = [text.cardCount(cardCount), newWaiting > 0 && text.newWaiting(newWaiting)];

  return (
    <Panel fill="wash">
      <Column gap="none">
        <AppText variant="title">
          {dueCount > 0 ? text.dueToday(dueCount) : text.nothingDue}
        </AppText>
        <AppText variant="caption" colour="muted">
          {facts.filter(Boolean).join(' · ')}
        </AppText>
      </Column>
      <Button
        tone={dueCount > 0 ? 'primary' : 'plain'}
        icon="play"
        label={reviewLabel}
        onPress={onReview}
      />
    </Panel>
  );
}
