import { ApiFailure, failedWith } from '@/services/api/api';
import { showToast } from '@/services/toast';

import { useText } from './use-text';

type Failure = {
  describe(error: unknown): string;
  /** Shows a toast, with Retry if there is something to try again. */
  report(error: unknown, retry?: () => void): void;
};

/** Puts a failed call or write into the user's words. */
export function useFailure(): Failure {
  const text = useText();
  const describe = (error: unknown) =>
    text.failures[error instanceof ApiFailure ? error.code : 'unknown'];

  return {
    describe,
    report(error, retry) {
      // We cancelled it ourselves, or Sign-in is already opening.
      if (failedWith(error, 'cancelled', 'unauthenticated')) return;
      showToast({
        message: describe(error),
        tone: 'error',
        action: retry && { label: text.common.retry, onPress: retry },
      });
    },
  };
}
