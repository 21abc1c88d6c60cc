import { Screen, TitleBar } from '@/components/ui';

export function PaywallScreen() {
  return <Screen header={<TitleBar title="Paywall" exit="back" />}>{null}</Screen>;
}
