import { Screen, TitleBar } from '@/components/ui';

export function TutorScreen() {
  return <Screen header={<TitleBar title="Tutor" exit="back" />}>{null}</Screen>;
}
