import {
  cleanText,
  conversationContract,
  conversationsContract,
  practiceStatusContract,
  progressContract,
  tutorMessageContract,
  type Conversation,
  type Turn,
} from '@wordwren/core';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { usePracticeAction } from '@/hooks/pro/use-practice-action';
import { useAppNavigation, type StackRoutes } from '@/hooks/routes';
import { routeKey } from '@/hooks/use-api-query';
import { useRefresh } from '@/hooks/use-refresh';
import { useServices } from '@/hooks/use-services';
import { editDraft } from '@/stores/tutor-draft-store';

import { useTutorAllowance } from './use-tutor-allowance';

type Message = Pick<Turn, 'id' | 'text'>;

type Sender = {
  send(text: string): void;
  /** The message that the tutor is answering. */
  waiting: Message | null;
};

function useShowTurn(conversationId: string): (turn: Turn) => void {
  const { queryClient } = useServices();
  const refresh = useRefresh();

  return (turn) => {
    queryClient.setQueriesData<Conversation>(
      { queryKey: [...routeKey(conversationContract), { id: conversationId }] },
      (shown) =>
        shown && { ...shown, turns: [...shown.turns.filter(({ id }) => id !== turn.id), turn] },
    );
    refresh(conversationsContract, practiceStatusContract, progressContract);
  };
}

/** A message leaves the draft while it is on its way, and goes back there if it gets no reply. */
export function useSendMessage({ conversationId, scenario }: StackRoutes['Conversation']): Sender {
  const { api } = useServices();
  const navigation = useAppNavigation();
  const messagesLeft = useTutorAllowance();
  const showTurn = useShowTurn(conversationId);
  const [unanswered, setUnanswered] = useState<Message | null>(null);

  function post(message: Message): Promise<Turn> {
    setUnanswered(message);
    editDraft(scenario, (draft) => cleanText(draft).replace(message.text, '').trimStart());
    return api.call(tutorMessageContract, { ...message, conversationId, scenario });
  }

  const sending = usePracticeAction(post, {
    onSuccess(turn) {
      setUnanswered(null);
      showTurn(turn);
    },
    onFailure(_error, { text }) {
      editDraft(scenario, (typedSince) => (typedSince ? `${text} ${typedSince}` : text));
      return false;
    },
  });

  return {
    waiting: sending.isRunning ? unanswered : null,
    send(text) {
      // The same id makes the server answer once, if it was only the reply that got lost.
      if (text === unanswered?.text) sending.run(unanswered);
      else if (messagesLeft === 0) navigation.navigate('Paywall');
      else sending.run({ id: randomUUID(), text });
    },
  };
}
