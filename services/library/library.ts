import type { Services } from '@/services/services';

export type Library = { open(userId: string | null): Promise<void> };

export function createLibrary({
  databaseFiles,
}: Pick<Services, 'databaseFiles' | 'queryClient'>): Library {
  return { open: async (userId) => void (await databaseFiles.open(`${userId ?? 'guest'}.db`)) };
}
