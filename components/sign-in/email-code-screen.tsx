import { Screen, TitleBar } from '@/components/ui';

export function EmailCodeScreen() {
  return <Screen header={<TitleBar title="EmailCode" exit="back" />}>{null}</Screen>;
}
