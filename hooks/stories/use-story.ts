import type { UseQueryResult } from '@tanstack/react-query';
import {
  progressContract,
  storiesContract,
  storyContract,
  storyPlaceContract,
  type Story,
} from '@wordwren/core';

import { useIsPro } from '@/hooks/pro/use-is-pro';
import { usePracticeAction } from '@/hooks/pro/use-practice-action';
import type { Action } from '@/hooks/use-action';
import { routeKey, useApiQuery } from '@/hooks/use-api-query';
import { useRefresh } from '@/hooks/use-refresh';
import { useServices } from '@/hooks/use-services';
import { failedWith } from '@/services/api/api';

type Reading = {
  query: UseQueryResult<Story>;
  /** Goes to the passage with this id. Its result is the XP earned. */
  move: Action<string, number>;
};

export function useStory(id: string): Reading {
  const { api, queryClient } = useServices();
  const refresh = useRefresh();
  const query = useApiQuery(storyContract, { id }, { enabled: useIsPro() });

  async function moveTo(nodeId: string): Promise<number> {
    const { story, xp } = await api.call(storyPlaceContract, { id, nodeId });
    queryClient.setQueriesData({ queryKey: [...routeKey(storyContract), { id }] }, story);
    refresh(storiesContract);
    if (xp > 0) refresh(progressContract);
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
