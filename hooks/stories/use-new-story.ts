import { newStoryContract, storiesContract } from '@wordwren/core';

import { usePracticeAction } from '@/hooks/pro/use-practice-action';
import { useRequestId } from '@/hooks/pro/use-request-id';
import { useAppNavigation } from '@/hooks/routes';
import type { Action } from '@/hooks/use-action';
import { useRefresh } from '@/hooks/use-refresh';
import { useServices } from '@/hooks/use-services';

/** Has a story written, and opens it if the reader is still waiting. */
export function useNewStory(): Action<void, void> {
  const { api } = useServices();
  const refresh = useRefresh();
  const navigation = useAppNavigation();
  const { id, renew } = useRequestId();

  return usePracticeAction(async () => {
    await api.call(newStoryContract, { id });
    renew();
    refresh(storiesContract);
    if (navigation.isFocused()) navigation.navigate('Story', { storyId: id });
  });
}
