import type { Services } from '@/services/services';

export type Audio = { clearCache(): Promise<void> };

export function createAudio(_services: Pick<Services, 'api' | 'audioFiles'>): Audio {
  return { clearCache: async () => {} };
}
