import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { ApiFailure, failedWith } from '@/services/api/api';
import { hasLeft, useSessionStore, type Session } from '@/stores/session-store';

import { useFailure } from './use-failure';

type Options<Input, Result> = {
  onSuccess?: (result: Result, input: Input) => unknown;
  /** Return true to say that the failure is dealt with and needs no toast. */
  onFailure?: (error: Error, input: Input) => boolean;
};

export type Action<Input, Result> = {
  run(input: Input): void;
  isRunning: boolean;
  hasFailed: boolean;
  /** The server is loading a model, and the action is being tried again. */
  isWaitingForEngine: boolean;
  result: Result | undefined;
  reset(): void;
};

/**
 * Something that a tap does. It runs once however fast the taps come, and a failure offers Retry.
 * A call that ends after its account has left is dropped, or its text would reach the next user.
 */
export function useAction<Input = void, Result = void>(
  work: (input: Input) => Promise<Result>,
  { onSuccess, onFailure }: Options<Input, Result> = {},
): Action<Input, Result> {
  const failure = useFailure();
  const isBusy = useRef(false);
  const startedBy = useRef<Session['user']>(null);
  const mutation = useMutation({
    mutationFn: (input: Input) => work(input),
    onSuccess: (result, input) => !hasLeft(startedBy.current) && onSuccess?.(result, input),
  });

  function run(input: Input): void {
    if (isBusy.current) return;
    isBusy.current = true;
    startedBy.current = useSessionStore.getState().user;
    void mutation
      .mutateAsync(input)
      .catch((error: Error) => {
        if (error instanceof ApiFailure && hasLeft(startedBy.current)) return;
        if (!onFailure?.(error, input)) failure.report(error, () => run(input));
      })
      .finally(() => {
        isBusy.current = false;
      });
  }

  return {
    run,
    isRunning: mutation.isPending,
    hasFailed: mutation.isError,
    isWaitingForEngine: mutation.isPending && failedWith(mutation.failureReason, 'engine_loading'),
    result: mutation.data,
    reset: mutation.reset,
  };
}
