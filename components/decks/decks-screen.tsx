import { Screen, TitleBar } from '@/components/ui';

export function DecksScreen() {
  return <Screen header={<TitleBar title="Decks" />}>{null}</Screen>;
}
