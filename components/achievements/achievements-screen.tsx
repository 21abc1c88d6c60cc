import { Screen, TitleBar } from '@/components/ui';

export function AchievementsScreen() {
  return <Screen header={<TitleBar title="Achievements" exit="back" />}>{null}</Screen>;
}
