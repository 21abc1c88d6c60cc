import { Screen, TitleBar } from '@/components/ui';

export function ScanScreen() {
  return <Screen header={<TitleBar title="Scan" exit="back" />}>{null}</Screen>;
}
