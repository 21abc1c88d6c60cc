import { Screen, TitleBar } from '@/components/ui';

export function SignInScreen() {
  return <Screen header={<TitleBar title="SignIn" exit="back" />}>{null}</Screen>;
}
