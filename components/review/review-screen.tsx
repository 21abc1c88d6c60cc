import type { Card } from '@wordwren/core';
import { useState } from 'react';

import { Loaded, RoundButton, Screen, TitleBar } from '@/components/ui';
import { useReview } from '@/hooks/review/use-review';
import type { ScreenProps } from '@/hooks/routes';
import { useText } from '@/hooks/use-text';

import { CardTurn } from './card-turn';
import { GradeBar } from './grade-bar';
import { NothingDue } from './nothing-due';
import { ReviewField } from './review-field';
import { ReviewHeader } from './review-header';
import { ReviewSummary } from './review-summary';
import { SecondGo } from './second-go';

export function ReviewScreen({ route, navigation }: ScreenProps<'Review'>) {
  const deckId = route.params?.deckId ?? null;
  const { review: text, decks } = useText();
  const { remaining, gradings, grade, undo } = useReview(deckId);
  const [secondGo, setSecondGo] = useState<Card[] | null>(null);
  const { card, count = 0 } = remaining.data ?? {};
  const undoButton = (
    <RoundButton icon="arrow-undo" label={text.undo} disabled={!undo} onPress={undo} />
  );

  if (secondGo) return <SecondGo cards={secondGo} onEnd={() => setSecondGo(null)} />;

  if (card) {
    return (
      <ReviewField
        header={
          <ReviewHeader
            done={gradings.length}
            total={gradings.length + count}
            onClose={navigation.goBack}
            action={undoButton}
          />
        }
      >
        <CardTurn
          key={card.id}
          card={card}
          corner={
            <RoundButton
              bare
              icon="pencil"
              colour="muted"
              label={decks.card.edit}
              onPress={() => navigation.navigate('EditCard', { cardId: card.id })}
            />
          }
        >
          <GradeBar schedule={card} onGrade={(given) => grade(card, given)} />
        </CardTurn>
      </ReviewField>
    );
  }

  if (gradings.length > 0) {
    return (
      <ReviewSummary
        deckId={deckId}
        gradings={gradings}
        corner={undoButton}
        onPractise={setSecondGo}
        onDone={navigation.goBack}
      />
    );
  }

  return (
    <Screen header={<TitleBar title={text.title} exit="close" />}>
      <Loaded query={remaining}>{() => <NothingDue deckId={deckId} />}</Loaded>
    </Screen>
  );
}
