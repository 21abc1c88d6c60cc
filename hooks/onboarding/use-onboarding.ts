import { useIsFocused } from '@react-navigation/native';
import { DEFAULT_PROFILE, type Level } from '@wordwren/core';
import { useEffect, useState } from 'react';
import { BackHandler } from 'react-native';

import { useAppNavigation } from '@/hooks/routes';
import { useAction, type Action } from '@/hooks/use-action';
import { useServices } from '@/hooks/use-services';
import { patchProfile } from '@/stores/settings-store';

export const ONBOARDING_STEPS = ['languages', 'goal', 'reminders'] as const;

export type LevelAnswer = Level | 'unsure';

type Onboarding = {
  stepIndex: number;
  level: LevelAnswer;
  answerLevel(level: LevelAnswer): void;
  back(): void;
  /** After the last step, opens Sign-in. */
  next(): void;
  askToNotify: Action<void, boolean>;
};

export function useOnboarding(): Onboarding {
  const { notifications } = useServices();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const [stepIndex, setStepIndex] = useState(0);
  const [level, setLevel] = useState<LevelAnswer>('unsure');

  function next(): void {
    if (stepIndex < ONBOARDING_STEPS.length - 1) setStepIndex(stepIndex + 1);
    else navigation.navigate('SignIn');
  }

  useEffect(() => {
    if (!isFocused || stepIndex === 0) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStepIndex(stepIndex - 1);
      return true;
    });
    return () => subscription.remove();
  }, [isFocused, stepIndex]);

  return {
    stepIndex,
    level,
    answerLevel(answer) {
      setLevel(answer);
      patchProfile({ level: answer === 'unsure' ? DEFAULT_PROFILE.level : answer });
    },
    back: () => setStepIndex(stepIndex - 1),
    next,
    askToNotify: useAction(() => notifications.requestPermission(), { onSuccess: next }),
  };
}
