import { EmptyState, Screen, TitleBar } from '@/components/ui';
import { useText } from '@/hooks/use-text';

/** Stands in place of a deck or card that another device has deleted. */
export function GoneScreen() {
  const { decks } = useText();
  return (
    <Screen header={<TitleBar title={decks.title} exit="back" />}>
      <EmptyState {...decks.gone} />
    </Screen>
  );
}
