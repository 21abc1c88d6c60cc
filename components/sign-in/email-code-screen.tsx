import { useState } from 'react';

import { Notice, Screen, TitleBar } from '@/components/ui';
import type { ScreenProps } from '@/hooks/routes';
import { useOnline } from '@/hooks/use-online';
import { useText } from '@/hooks/use-text';

import { CodeEntryForm } from './code-entry-form';
import { CodeRequestForm } from './code-request-form';

export function EmailCodeScreen({ route }: ScreenProps<'EmailCode'>) {
  const text = useText().signIn;
  const isOnline = useOnline();
  const [{ email, isSent }, setRequest] = useState({ email: route.params.email, isSent: false });

  return (
    <Screen header={<TitleBar title={text.code.title} exit="back" />}>
      {!isOnline && <Notice tone="offline" message={text.offline} />}
      {isSent ? (
        <CodeEntryForm email={email} onAskAgain={() => setRequest({ email, isSent: false })} />
      ) : (
        <CodeRequestForm email={email} onSent={(to) => setRequest({ email: to, isSent: true })} />
      )}
    </Screen>
  );
}
