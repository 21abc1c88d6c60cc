import {
  listeningAnswersContract,
  newListeningSetContract,
  progressContract,
  type ListeningMarks,
  type ListeningSet,
} from '@wordwren/core';
import { useState } from 'react';

import { useRequestId } from '@/hooks/pro/use-request-id';
import { useAction, type Action } from '@/hooks/use-action';
import { useRefresh } from '@/hooks/use-refresh';
import { useServices } from '@/hooks/use-services';

export type ListeningRound = {
  set: ListeningSet;
  /** For each question, the option picked so far. */
  picks: (number | null)[];
  marks?: ListeningMarks;
};

type Listening = {
  round: ListeningRound | null;
  start: Action<void, void>;
  pick(question: number, option: number): void;
  check: Action<ListeningRound, void>;
};

export function useListening(): Listening {
  const { api } = useServices();
  const refresh = useRefresh();
  const { id, renew } = useRequestId();
  const [round, setRound] = useState<ListeningRound | null>(null);

  const start = useAction(async () => {
    setRound(null);
    const set = await api.call(newListeningSetContract, { id });
    renew();
    setRound({ set, picks: set.questions.map(() => null) });
  });

  const check = useAction(async ({ set, picks }: ListeningRound) => {
    const answers = picks.filter((option) => option !== null);
    const marks = await api.call(listeningAnswersContract, { id: set.id, answers });
    setRound({ set, picks, marks });
    refresh(progressContract);
  });

  function pick(question: number, option: number): void {
    setRound(
      (now) =>
        now && {
          ...now,
          picks: now.picks.map((old, index) => (index === question ? option : old)),
        },
    );
  }

  return { round, start, pick, check };
}
