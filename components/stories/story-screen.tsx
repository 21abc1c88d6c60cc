import { Screen, TitleBar } from '@/components/ui';

export function StoryScreen() {
  return <Screen header={<TitleBar title="Story" exit="back" />}>{null}</Screen>;
}
