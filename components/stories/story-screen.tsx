import { findNode, OPENING_NODE_ID, type Story } from '@wordwren/core';

import { TappableText } from '@/components/lookup/tappable-text';
import { PracticeScreen } from '@/components/pro/practice-screen';
import { PlayButton } from '@/components/audio/play-button';
import {
  AppText,
  Button,
  Column,
  EmptyState,
  Eyebrow,
  FittedText,
  Icon,
  ListRow,
  Loaded,
  Panel,
  Row,
} from '@/components/ui';
import { useAppNavigation, type ScreenProps } from '@/hooks/routes';
import { useStory } from '@/hooks/stories/use-story';
import type { Action } from '@/hooks/use-action';
import { useProfile } from '@/hooks/use-profile';
import { useText } from '@/hooks/use-text';

export function StoryScreen({ route }: ScreenProps<'Story'>) {
  const { stories } = useText();
  const { query, move } = useStory(route.params.storyId);
  return (
    <PracticeScreen step={query.data?.currentNodeId} title={stories.story} needsPro>
      <Loaded query={query}>{(story) => <Passage story={story} move={move} />}</Loaded>
    </PracticeScreen>
  );
}

type Props = { story: Story; move: Action<string, number> };

function Passage({ story, move }: Props) {
  const { stories } = useText();
  const { nativeLang } = useProfile();
  const { title, lang } = story;
  const node = findNode(story, story.currentNodeId);
  if (!node) return null;

  return (
    <>
      <FittedText role="heading" aria-level={2} text={title} lang={lang} largest="headline" />
      <Panel fill="wash">
        <TappableText
          variant="passage"
          text={node.text}
          words={node.words}
          lang={lang}
          otherLang={nativeLang}
        />
        <Row>
          <Column grow>
            <AppText variant="caption" colour="muted">
              {stories.tapHint}
            </AppText>
          </Column>
          <PlayButton text={node.text} lang={lang} />
        </Row>
      </Panel>
      {node.choices.length > 0 ? <Eyebrow>{stories.choose}</Eyebrow> : <Ending move={move} />}
      {node.choices.map(({ label, nextNodeId }) => (
        <ListRow
          key={nextNodeId}
          title={label}
          titleLang={lang}
          trailing={<Icon name="arrow-forward" />}
          disabled={move.isRunning}
          onPress={() => move.run(nextNodeId)}
        />
      ))}
    </>
  );
}

function Ending({ move }: Pick<Props, 'move'>) {
  const { stories, common } = useText();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      title={stories.theEnd}
      message={move.result ? stories.earned(move.result) : stories.otherEndings}
    >
      <Button
        tone="plain"
        label={stories.readAgain}
        busy={move.isRunning}
        onPress={() => move.run(OPENING_NODE_ID)}
      />
      <Button tone="reward" label={common.done} onPress={navigation.goBack} />
    </EmptyState>
  );
}
