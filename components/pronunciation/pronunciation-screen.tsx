import { Screen, TitleBar } from '@/components/ui';

export function PronunciationScreen() {
  return <Screen header={<TitleBar title="Pronunciation" exit="back" />}>{null}</Screen>;
}
