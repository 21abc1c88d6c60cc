import type { PlatformSignIn } from '@/services/account/platform-sign-in';

export function createDevPlatformSignIn(_apiUrl: string): PlatformSignIn {
  return {};
}
