import { Screen, TitleBar } from '@/components/ui';

export function TranslateScreen() {
  return <Screen header={<TitleBar title="Translate" />}>{null}</Screen>;
}
