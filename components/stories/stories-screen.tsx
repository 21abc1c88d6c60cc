import { OPENING_NODE_ID, storiesContract, type StorySummary } from '@wordwren/core';
import { FlatList } from 'react-native';

import { PracticeScreen } from '@/components/pro/practice-screen';
import {
  Button,
  EmptyState,
  Icon,
  IconTile,
  ListRow,
  Loaded,
  screenContentStyle,
} from '@/components/ui';
import { useIsPro } from '@/hooks/pro/use-is-pro';
import { useAppNavigation } from '@/hooks/routes';
import { useNewStory } from '@/hooks/stories/use-new-story';
import { useApiQuery } from '@/hooks/use-api-query';
import { useText } from '@/hooks/use-text';

const STAGE_TILES = {
  unread: { icon: 'book', colour: 'red' },
  begun: { icon: 'bookmark', colour: 'primary' },
  finished: { icon: 'checkmark', colour: 'green' },
} as const;

export function StoriesScreen() {
  const { stories } = useText();
  const shelf = useApiQuery(storiesContract, {}, { enabled: useIsPro() });
  const newStory = useNewStory();
  const label = newStory.isRunning ? stories.writing : stories.newStory;

  return (
    <PracticeScreen
      title={stories.title}
      needsPro
      needsModel
      scrolls={false}
      footer={<Button icon="add" label={label} busy={newStory.isRunning} onPress={newStory.run} />}
    >
      <FlatList
        data={shelf.data?.stories}
        renderItem={({ item }) => <StoryRow story={item} />}
        contentContainerStyle={screenContentStyle}
        ListEmptyComponent={
          <Loaded query={shelf}>{() => <EmptyState {...stories.empty} />}</Loaded>
        }
      />
    </PracticeScreen>
  );
}

function stageOf({ completed, currentNodeId }: StorySummary): keyof typeof STAGE_TILES {
  if (completed) return 'finished';
  return currentNodeId === OPENING_NODE_ID ? 'unread' : 'begun';
}

function StoryRow({ story }: { story: StorySummary }) {
  const { stages } = useText().stories;
  const navigation = useAppNavigation();
  const stage = stageOf(story);
  return (
    <ListRow
      title={story.title}
      titleLang={story.lang}
      subtitle={`${story.level} · ${stages[stage]}`}
      leading={<IconTile {...STAGE_TILES[stage]} />}
      trailing={<Icon name="chevron-forward" />}
      onPress={() => navigation.navigate('Story', { storyId: story.id })}
    />
  );
}
