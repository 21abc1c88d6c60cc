import type { Infrastructure } from '../infrastructure';

export type IdentityVerifier = object;

export function createIdentityVerifier(_infrastructure: Infrastructure): IdentityVerifier {
  return {};
}
