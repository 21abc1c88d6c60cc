import { Screen, TitleBar } from '@/components/ui';

export function OnboardingScreen() {
  return <Screen header={<TitleBar title="Onboarding" exit="back" />}>{null}</Screen>;
}
