import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useFormState } from 'react-hook-form';

import { useAppNavigation } from '@/hooks/routes';

import type { CardForm } from './use-card-form';

const GOING_BACK = ['GO_BACK', 'POP'];

export type LeaveGuard = { isAsking: boolean; stay(): void; leave(): void };

/** Asks before going back would lose what was typed. */
export function useLeaveGuard({ control }: CardForm): LeaveGuard {
  const navigation = useAppNavigation();
  const [isAsking, setAsking] = useState(false);
  const mayLeave = useRef(false);

  usePreventRemove(useFormState({ control }).isDirty, ({ data: { action } }) => {
    if (GOING_BACK.includes(action.type) && !mayLeave.current) setAsking(true);
    else navigation.dispatch(action);
  });

  return {
    isAsking,
    stay: () => setAsking(false),
    leave() {
      mayLeave.current = true;
      navigation.goBack();
    },
  };
}
