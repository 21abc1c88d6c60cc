import { Screen, TitleBar } from '@/components/ui';

export function HomeScreen() {
  return <Screen header={<TitleBar title="Home" />}>{null}</Screen>;
}
