import type { UseQueryResult } from '@tanstack/react-query';
import { storiesContract, storyContract, storyPlaceContract, type Story } from '@wordwren/core';

import { useIsPro } from '@/hooks/pro/use-is-pro';
import { usePracticeAction } from '@/hooks/pro/use-practice-action';
import { useRefreshProgress } from '@/hooks/progress/use-refresh-progress';
import type { Action } from '@/hooks/use-action';
import { routeKey, useApiQuery } from '@/hooks/use-api-query';
import { useServices } from '@/hooks/use-services';
import { failedWith } from '@/services/api/api';

type Reading = {
  query: UseQueryResult<Story>;
  /** Goes to the passage with this id. Its result is the XP earned. */
  move: Action<string, number>;
};

export function useStory(id: string): Reading {
  const { api, queryClient } = useServices();
  const refreshProgress = useRefreshProgress();
  const query = useApiQuery(storyContract, { id }, { enabled: useIsPro() });

  async function moveTo(nodeId: string): Promise<number> {
    const { story, xp } = await api.call(storyPlaceContract, { id, nodeId });
    queryClient.setQueriesData({ queryKey: [...routeKey(storyContract), { id }] }, story);
    void queryClient.invalidateQueries({ queryKey: routeKey(storiesContract) });
    if (xp > 0) refreshProgress();
    return xp;
  }

  const move = usePracticeAction(moveTo, {
    onFailure(error) {
      const hasMovedElsewhere = failedWith(error, 'conflict');
      if (hasMovedElsewhere) void query.refetch();
      return hasMovedElsewhere;
    },
  });

  return { query, move };
}
