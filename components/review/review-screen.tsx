import { Screen, TitleBar } from '@/components/ui';

export function ReviewScreen() {
  return <Screen header={<TitleBar title="Review" exit="back" />}>{null}</Screen>;
}
