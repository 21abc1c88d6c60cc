import type { PlatformSignIn } from '@/services/account/platform-sign-in';

const returnNonce = async (nonce: string) => nonce;

/** Shows no sheet from Apple or Google: the dev server takes the nonce itself for a token. */
export function createDevPlatformSignIn(_apiUrl: string): PlatformSignIn {
  return { apple: returnNonce, google: returnNonce };
}
