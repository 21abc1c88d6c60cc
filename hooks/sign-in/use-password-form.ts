import { loginContract, registerContract, type InputOf } from '@wordwren/core';

import { useAccountForm, type AccountForm } from '@/hooks/account/use-account-form';
import { useProfile } from '@/hooks/use-profile';
import { useServices } from '@/hooks/use-services';
import { useSessionStore } from '@/stores/session-store';

import { useLeaveSignIn } from './use-leave-sign-in';

export const SIGN_IN_MODES = ['register', 'login'] as const;

export type SignInMode = (typeof SIGN_IN_MODES)[number];

type Credentials = InputOf<typeof loginContract>;

const SCHEMAS = {
  register: registerContract.input.omit({ profile: true }),
  login: loginContract.input,
};

export function usePasswordForm(mode: SignInMode): AccountForm<Credentials> {
  const { api } = useServices();
  const profile = useProfile();
  const lastEmail = useSessionStore(({ user }) => user?.email);
  const { enterAccount } = useLeaveSignIn();

  const present = (credentials: Credentials) =>
    mode === 'register'
      ? api.call(registerContract, { ...credentials, profile })
      : api.call(loginContract, credentials);

  return useAccountForm<Credentials>({
    schema: SCHEMAS[mode],
    defaultValues: { email: lastEmail ?? '', password: '' },
    send: (credentials) => present(credentials).then(enterAccount),
    refusals: { email_taken: 'email', wrong_credentials: 'password', rate_limited: 'password' },
  });
}
