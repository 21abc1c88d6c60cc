import { Screen, TitleBar } from '@/components/ui';

export function HistoryScreen() {
  return <Screen header={<TitleBar title="History" exit="back" />}>{null}</Screen>;
}
