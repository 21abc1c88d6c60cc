import { Screen, TitleBar } from '@/components/ui';

export function LeaguesScreen() {
  return <Screen header={<TitleBar title="Leagues" />}>{null}</Screen>;
}
