import { CODE_DIGITS, CODE_MINUTES } from '@wordwren/core';

import { Button, FormField, TextLink } from '@/components/ui';
import { useCodeEntryForm } from '@/hooks/sign-in/use-code-entry-form';
import { useText } from '@/hooks/use-text';

import { PasswordField } from './credential-fields';
import { WrenGreeting } from './wren-greeting';

type Props = { email: string; onAskAgain: () => void };

export function CodeEntryForm({ email, onAskAgain }: Props) {
  const { common, signIn } = useText();
  const text = signIn.code;
  const { control, submit, isSending } = useCodeEntryForm(email);
  return (
    <>
      <WrenGreeting
        compact
        title={text.sentTitle}
        message={text.sentMessage(email, CODE_MINUTES)}
      />
      <FormField
        control={control}
        name="code"
        label={text.label}
        invalidMessage={text.invalid(CODE_DIGITS)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={submit}
      />
      <PasswordField
        control={control}
        name="newPassword"
        label={text.newPassword}
        hint={text.newPasswordHint}
        isNew
        onSubmitEditing={submit}
      />
      <Button label={common.signIn} busy={isSending} onPress={submit} />
      <TextLink label={text.askAgain} onPress={onAskAgain} />
    </>
  );
}
