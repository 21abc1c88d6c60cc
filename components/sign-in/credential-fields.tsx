import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@wordwren/core';
import { useState } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { TextInput } from 'react-native-paper';

import { FormField, Icon } from '@/components/ui';
import { useText } from '@/hooks/use-text';

type Props<Values extends FieldValues> = {
  control: Control<Values>;
  name: FieldPath<Values>;
  onSubmitEditing: () => void;
};

export function EmailField<Values extends FieldValues>(props: Props<Values>) {
  const text = useText().signIn;
  return (
    <FormField
      label={text.email}
      invalidMessage={text.emailInvalid}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="next"
      submitBehavior="submit"
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>({
  isNew,
  ...props
}: Props<Values> & { label: string; hint?: string; isNew: boolean }) {
  const text = useText().signIn;
  const [isShown, setShown] = useState(false);
  const lengthRule = text.passwordLength(MIN_PASSWORD_LENGTH, MAX_PASSWORD_LENGTH);
  return (
    <FormField
      invalidMessage={isNew ? lengthRule : text.passwordMissing}
      secureTextEntry={!isShown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="done"
      right={
        <TextInput.Icon
          icon={() => <Icon name={isShown ? 'eye-off-outline' : 'eye-outline'} colour="muted" />}
          accessibilityLabel={isShown ? text.hidePassword : text.showPassword}
          forceTextInputFocus={false}
          onPress={() => setShown(!isShown)}
        />
      }
      {...props}
    />
  );
}
