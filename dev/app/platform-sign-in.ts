import type { PlatformSignIn } from '@/services/account/platform-sign-in';

const returnNonce = async (nonce: string) => nonce;

/** Shows no sheet from Apple or Google: the dev server takes the nonce itself for a token. */
export const devPlatformSignIn: PlatformSignIn = { apple: returnNonce, google: returnNonce };
