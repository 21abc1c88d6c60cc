import { useHasAccount } from '@/hooks/use-has-account';
import { useOnline } from '@/hooks/use-online';

import { useIsPro } from './use-is-pro';
import { usePracticeStatus } from './use-practice-status';

export type PracticeNeeds = { needsPro?: boolean; needsModel?: boolean };
export type Obstacle = 'guest' | 'offline' | 'no-model' | 'not-pro';

/** What keeps the user from a kind of practice just now, if anything. */
export function usePracticeObstacle({ needsPro, needsModel }: PracticeNeeds): Obstacle | null {
  const hasAccount = useHasAccount();
  const isOnline = useOnline();
  const isPro = useIsPro();
  const status = usePracticeStatus();

  if (!hasAccount) return 'guest';
  if (!isOnline) return 'offline';
  if (needsModel && status.data?.hasModel === false) return 'no-model';
  if (needsPro && !isPro) return 'not-pro';
  return null;
}
