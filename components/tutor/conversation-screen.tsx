import { conversationContract, type Conversation } from '@wordwren/core';
import { FlatList } from 'react-native';

import { PracticeScreen } from '@/components/pro/practice-screen';
import { EmptyState, Loaded, screenContentStyle } from '@/components/ui';
import type { ScreenProps } from '@/hooks/routes';
import { useSendMessage } from '@/hooks/tutor/use-send-message';
import { useApiQuery } from '@/hooks/use-api-query';
import { useText } from '@/hooks/use-text';

import { Composer } from './composer';
import { AnsweredTurn, WaitingTurn } from './turns';

export function ConversationScreen({ route: { params } }: ScreenProps<'Conversation'>) {
  const { tutor, languages } = useText();
  const query = useApiQuery(conversationContract, { id: params.conversationId });
  const { send, waiting } = useSendMessage(params);
  const { name, scene } = tutor.scenarios[params.scenario];

  function transcript({ turns, lang, nativeLang }: Conversation) {
    if (turns.length === 0 && !waiting)
      return <EmptyState title={scene} message={tutor.howToBegin(languages[lang])} />;
    return (
      <FlatList
        inverted
        data={[...turns].reverse()}
        renderItem={({ item }) => <AnsweredTurn turn={item} lang={lang} nativeLang={nativeLang} />}
        ListHeaderComponent={waiting && <WaitingTurn text={waiting.text} lang={lang} />}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={screenContentStyle}
      />
    );
  }

  return (
    <PracticeScreen
      title={name}
      scrolls={!waiting && !query.data?.turns.length}
      footer={
        query.data && (
          <Composer
            scenario={params.scenario}
            lang={query.data.lang}
            isWaiting={waiting !== null}
            onSend={send}
          />
        )
      }
    >
      <Loaded query={query}>{transcript}</Loaded>
    </PracticeScreen>
  );
}
