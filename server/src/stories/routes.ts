import {
  canMoveTo,
  isEnding,
  newStoryContract,
  storiesContract,
  storyContract,
  storyPlaceContract,
  type Story,
} from '@wordwren/core';

import { inTransaction } from '../database/pool';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/api-error';
import { route, type Route } from '../http/route';
import { requireModel } from '../practice/ask-for-learner';
import { findStory, listStories, storePlace, storeStory } from './stories';
import { writeStory } from './write-story';

const STORIES_PER_MINUTE = 20;

export function storyRoutes({ db, clock, modelServer, progress }: Dependencies): Route[] {
  async function readStory(userId: string, id: string): Promise<Story> {
    const story = await findStory(db, { userId, id });
    if (!story) throw new ApiError('not_found', 'There is no such story.');
    return story;
  }

  return [
    route(storiesContract, async ({ user }) => ({ stories: await listStories(db, user.id) })),

    route(storyContract, ({ user, input }) => readStory(user.id, input.id)),

    route(
      newStoryContract,
      async ({ user, input, signal }) => {
        const key = { userId: user.id, id: input.id };
        const stored = await findStory(db, key);
        if (stored) return stored;
        const written = await writeStory(requireModel(modelServer), user, signal);
        return storeStory(db, key, written, clock.now());
      },
      { perMinute: STORIES_PER_MINUTE },
    ),

    route(storyPlaceContract, async ({ user, input: { id, nodeId } }) => {
      const story = await readStory(user.id, id);
      if (!canMoveTo(story, nodeId))
        throw new ApiError('conflict', 'No choice leads there from the current passage.');
      const completes = !story.completed && isEnding(story, nodeId);
      return inTransaction(db, async (tx) => ({
        story: await storePlace(tx, { userId: user.id, id }, { nodeId, completes }),
        xp: completes ? await progress.awardXp(tx, user, { source: 'story', id }) : 0,
      }));
    }),
  ];
}
