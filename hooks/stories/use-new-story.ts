import { newStoryContract, storiesContract } from '@wordwren/core';

import { usePracticeAction } from '@/hooks/pro/use-practice-action';
import { useRequestId } from '@/hooks/pro/use-request-id';
import { useAppNavigation } from '@/hooks/routes';
import type { Action } from '@/hooks/use-action';
import { routeKey } from '@/hooks/use-api-query';
import { useServices } from '@/hooks/use-services';
import { MODEL_CALL } from '@/services/pro/model-call';

/** Has a story written, and opens it if the reader is still waiting. */
export function useNewStory(): Action<void, void> {
  const { api, queryClient } = useServices();
  const navigation = useAppNavigation();
  const { id, renew } = useRequestId();

  return usePracticeAction(async () => {
    await api.call(newStoryContract, { id }, MODEL_CALL);
    renew();
    void queryClient.invalidateQueries({ queryKey: routeKey(storiesContract) });
    if (navigation.isFocused()) navigation.navigate('Story', { storyId: id });
  });
}
