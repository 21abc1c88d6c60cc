import type { IdentityProvider } from '@wordwren/core';

import { Button } from '@/components/ui';
import { usePlatformSignIn } from '@/hooks/sign-in/use-platform-sign-in';
import { useText } from '@/hooks/use-text';

type Props = { provider: IdentityProvider };

export function PlatformButton({ provider }: Props) {
  const { run, isRunning } = usePlatformSignIn(provider);
  return (
    <Button
      tone="plain"
      icon={provider === 'apple' ? 'logo-apple' : 'logo-google'}
      label={useText().signIn.continueWith[provider]}
      busy={isRunning}
      onPress={run}
    />
  );
}
