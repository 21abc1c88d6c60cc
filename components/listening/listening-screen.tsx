import { Screen, TitleBar } from '@/components/ui';

export function ListeningScreen() {
  return <Screen header={<TitleBar title="Listening" exit="back" />}>{null}</Screen>;
}
