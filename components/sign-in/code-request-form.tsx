import { Button } from '@/components/ui';
import { useCodeRequestForm } from '@/hooks/sign-in/use-code-request-form';
import { useText } from '@/hooks/use-text';

import { EmailField } from './credential-fields';
import { WrenGreeting } from './wren-greeting';

type Props = { email: string; onSent: (email: string) => void };

export function CodeRequestForm({ email, onSent }: Props) {
  const text = useText().signIn.code;
  const { control, submit, isSending } = useCodeRequestForm(email, onSent);
  return (
    <>
      <WrenGreeting compact title={text.askTitle} message={text.askMessage} />
      <EmailField control={control} name="email" onSubmitEditing={submit} />
      <Button label={text.send} busy={isSending} onPress={submit} />
    </>
  );
}
