import { MIN_PASSWORD_LENGTH } from '@wordwren/core';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { Button, TextLink } from '@/components/ui';
import { useAppNavigation } from '@/hooks/routes';
import { usePasswordForm, type SignInMode } from '@/hooks/sign-in/use-password-form';
import { useHasAccount } from '@/hooks/use-has-account';
import { useText } from '@/hooks/use-text';

import { EmailField, PasswordField } from './credential-fields';
import { ModeSwitch } from './mode-switch';

type Props = { offersCode: boolean };

export function PasswordForm({ offersCode }: Props) {
  const text = useText().signIn;
  const navigation = useAppNavigation();
  const [mode, setMode] = useState<SignInMode>(useHasAccount() ? 'login' : 'register');
  const { control, focus, clearErrors, submit, isSending } = usePasswordForm(mode);
  const email = useWatch({ control, name: 'email' });
  const isNew = mode === 'register';

  function changeMode(next: SignInMode) {
    clearErrors();
    setMode(next);
  }

  return (
    <>
      <ModeSwitch mode={mode} onChange={changeMode} />
      <EmailField control={control} name="email" onSubmitEditing={() => focus('password')} />
      <PasswordField
        control={control}
        name="password"
        label={text.password}
        hint={isNew ? text.passwordHint(MIN_PASSWORD_LENGTH) : undefined}
        isNew={isNew}
        onSubmitEditing={submit}
      />
      <Button label={text.modes[mode]} busy={isSending} onPress={submit} />
      {offersCode && !isNew && (
        <TextLink label={text.forgot} onPress={() => navigation.navigate('EmailCode', { email })} />
      )}
    </>
  );
}
