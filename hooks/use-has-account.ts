import { useSessionStore } from '@/stores/session-store';

export function useHasAccount(): boolean {
  return useSessionStore((session) => session.user !== null);
}
