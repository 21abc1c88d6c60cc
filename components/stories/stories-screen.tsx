import { Screen, TitleBar } from '@/components/ui';

export function StoriesScreen() {
  return <Screen header={<TitleBar title="Stories" exit="back" />}>{null}</Screen>;
}
