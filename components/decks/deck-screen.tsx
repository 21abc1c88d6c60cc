import { Screen, TitleBar } from '@/components/ui';

export function DeckScreen() {
  return <Screen header={<TitleBar title="Deck" exit="back" />}>{null}</Screen>;
}
