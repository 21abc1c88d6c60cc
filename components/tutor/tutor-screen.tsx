import { conversationsContract, SCENARIOS, type ConversationSummary } from '@wordwren/core';
import { randomUUID } from 'expo-crypto';
import { FlatList } from 'react-native';

import { PracticeScreen } from '@/components/pro/practice-screen';
import {
  Column,
  EmptyState,
  Eyebrow,
  Icon,
  ListRow,
  Loaded,
  screenContentStyle,
} from '@/components/ui';
import { useAppNavigation } from '@/hooks/routes';
import { useApiQuery } from '@/hooks/use-api-query';
import { useText } from '@/hooks/use-text';

import { AllowanceLine } from './allowance-line';
import { ScenarioTile } from './scenario-tile';

export function TutorScreen() {
  const { tutor } = useText();
  const kept = useApiQuery(conversationsContract, {});

  return (
    <PracticeScreen title={tutor.title} needsModel scrolls={false}>
      <FlatList
        data={kept.data?.conversations}
        renderItem={({ item }) => <ConversationRow conversation={item} />}
        contentContainerStyle={screenContentStyle}
        ListHeaderComponent={
          <Column gap="lg">
            <ScenarioPicker />
            <Eyebrow>{tutor.conversations}</Eyebrow>
          </Column>
        }
        ListEmptyComponent={
          <Loaded query={kept}>{() => <EmptyState {...tutor.noConversations} />}</Loaded>
        }
      />
    </PracticeScreen>
  );
}

function ScenarioPicker() {
  const { tutor } = useText();
  const navigation = useAppNavigation();
  return (
    <Column>
      <Eyebrow>{tutor.pickScenario}</Eyebrow>
      {SCENARIOS.map((scenario) => (
        <ListRow
          key={scenario}
          title={tutor.scenarios[scenario].name}
          subtitle={tutor.scenarios[scenario].hint}
          leading={<ScenarioTile scenario={scenario} />}
          trailing={<Icon name="chevron-forward" />}
          onPress={() =>
            navigation.navigate('Conversation', { conversationId: randomUUID(), scenario })
          }
        />
      ))}
      <AllowanceLine />
    </Column>
  );
}

function ConversationRow({ conversation }: { conversation: ConversationSummary }) {
  const { tutor, common } = useText();
  const navigation = useAppNavigation();
  const { id, scenario, lang, lastReply, updatedAt } = conversation;
  const day = new Date(updatedAt).toLocaleDateString(common.locale, {
    day: 'numeric',
    month: 'short',
  });
  return (
    <ListRow
      title={`${tutor.scenarios[scenario].name} · ${day}`}
      subtitle={lastReply}
      subtitleLang={lang}
      numberOfLines={1}
      trailing={<Icon name="chevron-forward" />}
      onPress={() => navigation.navigate('Conversation', { conversationId: id, scenario })}
    />
  );
}
