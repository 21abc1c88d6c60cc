import type { Services } from '@/services/services';

export type Sync = object;

export function createSync(_services: Pick<Services, 'api' | 'library' | 'queryClient'>): Sync {
  return {};
}
