import { logoutContract } from '@wordwren/core';

import { failedWith } from '@/services/api/api';
import { createHttpApi } from '@/services/api/http-api';
import type { Services } from '@/services/services';

const CURRENT = 'token';
const RETIRED = 'retired-token';

export type TokenKeeper = {
  load(): Promise<string | null>;
  keep(token: string): Promise<void>;
  /** For a token that the server has already ended. */
  drop(): Promise<void>;
  /** Takes the token out of use, and holds it until the server has ended it. */
  retire(): Promise<void>;
  /** Never fails: with no connection, the token waits for the next call. */
  revokeRetired(): Promise<void>;
};

/** The token in the device's secure storage. */
export function createTokenKeeper({
  apiUrl,
  secrets,
}: Pick<Services, 'apiUrl' | 'secrets'>): TokenKeeper {
  function isRevoked(token: string): Promise<boolean> {
    return createHttpApi({ baseUrl: apiUrl, getToken: () => token, onTokenRefused: () => {} })
      .call(logoutContract, {})
      .then(
        () => true,
        (error: unknown) => failedWith(error, 'unauthenticated'),
      );
  }

  return {
    load: () => secrets.get(CURRENT),
    keep: (token) => secrets.set(CURRENT, token),
    drop: () => secrets.remove(CURRENT),
    async retire() {
      const token = await secrets.get(CURRENT);
      if (token) await secrets.set(RETIRED, token);
      await secrets.remove(CURRENT);
    },
    async revokeRetired() {
      const token = await secrets.get(RETIRED);
      if (token && (await isRevoked(token))) await secrets.remove(RETIRED);
    },
  };
}
