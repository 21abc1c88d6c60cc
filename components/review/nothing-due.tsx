import { Button, EmptyState, Loaded } from '@/components/ui';
import { useWhenDue } from '@/hooks/decks/use-when-due';
import { useNextDueDate } from '@/hooks/review/use-next-due-date';
import { useOpenTab } from '@/hooks/routes';
import { useText } from '@/hooks/use-text';

type Props = { deckId: string | null };

export function NothingDue({ deckId }: Props) {
  const { decks, review } = useText();
  const whenDue = useWhenDue();
  const openTab = useOpenTab();
  return (
    <Loaded query={useNextDueDate(deckId)}>
      {(date) => (
        <EmptyState
          title={review.nothingDue}
          message={date ? review.nextDue(whenDue(date)) : review.noCards}
        >
          <Button
            icon="language"
            label={decks.translateSomething}
            onPress={() => openTab({ screen: 'Translate' })}
          />
        </EmptyState>
      )}
    </Loaded>
  );
}
