import { Screen, TitleBar } from '@/components/ui';

export function CreditsScreen() {
  return <Screen header={<TitleBar title="Credits" exit="back" />}>{null}</Screen>;
}
