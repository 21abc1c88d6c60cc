import { IDENTITY_PROVIDERS } from '@wordwren/core';

import type { IdentityVerifier } from '../../server/src/accounts/identity-verifier';
import type { Dependencies } from '../../server/src/dependencies';
import type { StandIn } from './stand-in';

/** Takes a bare nonce for a token. Each provider has one made-up user. */
const sampleIdentities: IdentityVerifier = {
  providers: [...IDENTITY_PROVIDERS],
  verify: async (provider, nonce) => ({
    issuer: 'stand-in',
    subject: provider,
    nonce,
    verifiedEmail: `${provider}@example.com`,
  }),
};

export function platformSignInStandIn({ identities }: Dependencies): StandIn {
  if (identities.providers.length > 0)
    return { report: { 'Apple, Google': 'real: only the release app has tokens that pass' } };
  return {
    replaces: { identities: sampleIdentities },
    report: { 'Apple, Google': 'stand-in: each button signs in one made-up user' },
  };
}
