import { signInMethodsContract, type ReplyOf } from '@wordwren/core';

import { useApiQuery } from '@/hooks/use-api-query';
import { useServices } from '@/hooks/use-services';

/** What both the server and this device can do besides a password. */
export function useSignInMethods(): ReplyOf<typeof signInMethodsContract> {
  const { platformSignIn } = useServices();
  const { data } = useApiQuery(signInMethodsContract, {}, { keepOffline: true });
  return {
    emailCode: data?.emailCode ?? false,
    providers: data?.providers.filter((provider) => platformSignIn[provider]) ?? [],
  };
}
