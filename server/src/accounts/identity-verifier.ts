import { emailSchema, IDENTITY_PROVIDERS, type IdentityProvider } from '@wordwren/core';
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';

import { ApiError } from '../http/api-error';
import type { Infrastructure } from '../infrastructure';

const CLOCK_TOLERANCE_SECONDS = 30;

/** Google spells its name in two ways. Identities are stored under the first. */
const ISSUERS: Record<IdentityProvider, [string, ...string[]]> = {
  apple: ['https://appleid.apple.com'],
  google: ['https://accounts.google.com', 'accounts.google.com'],
};

const PUBLISHED_KEYS: Record<IdentityProvider, string> = {
  apple: 'https://appleid.apple.com/auth/keys',
  google: 'https://www.googleapis.com/oauth2/v3/certs',
};

const claimsSchema = z.object({
  sub: z.string().min(1),
  nonce: z.string(),
  email: emailSchema.nullable().catch(null),
  // Apple may send this as text.
  email_verified: z.union([z.boolean(), z.stringbool()]).catch(false),
});

export type Identity = {
  issuer: string;
  subject: string;
  nonce: string;
  verifiedEmail: string | null;
};

export type IdentityVerifier = {
  /** Those that the settings give a client id. */
  providers: IdentityProvider[];
  /** Checks signature, issuer, audience and expiry. The nonce is the caller's to check. */
  verify(provider: IdentityProvider, identityToken: string): Promise<Identity>;
};

/** Tells a provider that is down from a token that names no key of theirs. */
function keysAt(url: string): JWTVerifyGetKey {
  const findKey = createRemoteJWKSet(new URL(url));
  return (header, token) =>
    findKey(header, token).catch((cause: unknown) => {
      if (cause instanceof errors.JWKSNoMatchingKey) throw cause;
      if (cause instanceof errors.JWKSMultipleMatchingKeys) throw cause;
      throw new ApiError('unavailable', 'The sign-in provider is not answering.', { cause });
    });
}

export function createIdentityVerifier(
  { settings, clock }: Infrastructure,
  keyUrls = PUBLISHED_KEYS,
): IdentityVerifier {
  const audiences = { apple: settings.APPLE_CLIENT_IDS, google: settings.GOOGLE_CLIENT_IDS };
  const keys = { apple: keysAt(keyUrls.apple), google: keysAt(keyUrls.google) };

  async function readIdentity(provider: IdentityProvider, token: string): Promise<Identity> {
    const { payload } = await jwtVerify(token, keys[provider], {
      algorithms: ['RS256'],
      issuer: ISSUERS[provider],
      audience: audiences[provider],
      requiredClaims: ['exp'],
      currentDate: clock.now(),
      clockTolerance: CLOCK_TOLERANCE_SECONDS,
    });
    const claims = claimsSchema.parse(payload);
    return {
      issuer: ISSUERS[provider][0],
      subject: claims.sub,
      nonce: claims.nonce,
      verifiedEmail: claims.email_verified ? claims.email : null,
    };
  }

  return {
    providers: IDENTITY_PROVIDERS.filter((provider) => audiences[provider].length > 0),
    verify: (provider, identityToken) =>
      readIdentity(provider, identityToken).catch((cause: unknown) => {
        if (cause instanceof ApiError) throw cause;
        throw new ApiError('wrong_credentials', 'The identity token is not valid.', { cause });
      }),
  };
}
