import { useAppNavigation } from '@/hooks/routes';
import { useText } from '@/hooks/use-text';

import { Button } from './button';
import { EmptyState } from './empty-state';

type Props = { title: string; message: string };

/** What a guest sees in place of something that needs an account. */
export function SignInInvitation({ title, message }: Props) {
  const navigation = useAppNavigation();
  return (
    <EmptyState title={title} message={message}>
      <Button label={useText().common.signIn} onPress={() => navigation.navigate('SignIn')} />
    </EmptyState>
  );
}
