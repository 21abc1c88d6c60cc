import { Screen, TitleBar } from '@/components/ui';

export function ProfileScreen() {
  return <Screen header={<TitleBar title="Profile" />}>{null}</Screen>;
}
