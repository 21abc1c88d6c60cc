import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** An id that stays the same until it is renewed, so that trying again cannot make a second copy. */
export function useRequestId(): { id: string; renew(): void } {
  const [id, setId] = useState(() => randomUUID());
  return { id, renew: () => setId(randomUUID()) };
}
