import { hash, verify } from '@node-rs/argon2';

/** Argon2id, for what a person types and a thief could guess: passwords and codes. */
export function hashSecret(secret: string): Promise<string> {
  return hash(secret);
}

/** Takes as long with no hash as with one, so timing does not show who has an account. */
export async function matchesSecret(
  secretHash: string | null | undefined,
  secret: string,
): Promise<boolean> {
  if (secretHash) return verify(secretHash, secret);
  await hashSecret(secret);
  return false;
}
