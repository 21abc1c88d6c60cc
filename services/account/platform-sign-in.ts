import type { IdentityProvider } from '@wordwren/core';
import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

const GOOGLE_ENDPOINTS = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

const GOOGLE_CLIENT_ID = Platform.select<string | undefined>({
  ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
});

/** Resolves to an identity token that carries the nonce, or to null if the user backs out. */
type AskForIdentity = (nonce: string) => Promise<string | null>;

/** The providers that this device and this build can use. */
export type PlatformSignIn = Partial<Record<IdentityProvider, AskForIdentity>>;

async function askApple(nonce: string): Promise<string | null> {
  try {
    const requestedScopes = [AppleAuthenticationScope.EMAIL];
    return (await signInAsync({ nonce, requestedScopes })).identityToken;
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

async function askGoogle(clientId: string, nonce: string): Promise<string | null> {
  // Google returns to a scheme named after the bundle id, which the app's own scheme is.
  const client = { clientId, redirectUri: `${Constants.expoConfig?.scheme}:/oauthredirect` };
  const request = new AuthRequest({
    ...client,
    scopes: ['openid', 'email'],
    prompt: Prompt.SelectAccount,
    extraParams: { nonce },
  });
  const result = await request.promptAsync(GOOGLE_ENDPOINTS);
  if (result.type === 'error' && result.params.error !== 'access_denied') throw result.error;
  if (result.type !== 'success') return null;

  const { idToken } = await exchangeCodeAsync(
    {
      ...client,
      code: result.params.code ?? '',
      extraParams: { code_verifier: request.codeVerifier ?? '' },
    },
    GOOGLE_ENDPOINTS,
  );
  if (!idToken) throw new Error('Google sent no identity token');
  return idToken;
}

export const platformSignIn: PlatformSignIn = {
  apple: Platform.OS === 'ios' ? askApple : undefined,
  google: GOOGLE_CLIENT_ID ? (nonce) => askGoogle(GOOGLE_CLIENT_ID, nonce) : undefined,
};
