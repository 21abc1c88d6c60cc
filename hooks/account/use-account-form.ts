import { zodResolver } from '@hookform/resolvers/zod';
import {
  useForm,
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import type { z } from 'zod';

import { useAction } from '@/hooks/use-action';
import { useFailure } from '@/hooks/use-failure';
import { useText } from '@/hooks/use-text';
import { ApiFailure, type FailureCode } from '@/services/api/api';

type Options<Values extends FieldValues> = {
  schema: z.ZodType<Values, Values>;
  defaultValues: DefaultValues<Values>;
  send(values: Values): Promise<unknown>;
  /** The field beside which each of the server's refusals shows. Other failures get a toast. */
  refusals: Partial<Record<FailureCode, FieldPath<Values>>>;
};

export type AccountForm<Values extends FieldValues> = {
  control: Control<Values>;
  focus(field: FieldPath<Values>): void;
  clearErrors(): void;
  submit(): void;
  isSending: boolean;
};

/** A form that the schema checks first and the server second. */
export function useAccountForm<Values extends FieldValues>({
  schema,
  defaultValues,
  send,
  refusals,
}: Options<Values>): AccountForm<Values> {
  const text = useText().signIn;
  const failure = useFailure();
  const { control, clearErrors, handleSubmit, setError, setFocus } = useForm<Values>({
    resolver: zodResolver(schema),
    defaultValues,
  });

  function showRefusal(error: Error): boolean {
    if (!(error instanceof ApiFailure)) return false;
    const field = refusals[error.code];
    if (!field) return false;
    const message = error.retryAfterSeconds
      ? text.tryAgainIn(Math.ceil(error.retryAfterSeconds / 60))
      : failure.describe(error);
    setError(field, { type: 'refused', message }, { shouldFocus: true });
    return true;
  }

  const sending = useAction(send, { onFailure: showRefusal });
  return {
    control,
    focus: setFocus,
    clearErrors,
    submit: () => void handleSubmit((values) => sending.run(values))(),
    isSending: sending.isRunning,
  };
}
