import { clearHistory } from '@/db/history';
import { useDatabase } from '@/hooks/library/use-database';
import { useAction, type Action } from '@/hooks/use-action';

export function useClearHistory(onCleared: () => void): Action<void, void> {
  const db = useDatabase();
  return useAction(() => clearHistory(db), { onSuccess: onCleared });
}
