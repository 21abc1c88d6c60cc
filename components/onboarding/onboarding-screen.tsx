import { AppText, Button, Column, ProgressBar, RoundButton, Screen, TopBar } from '@/components/ui';
import { WrenGreeting } from '@/components/sign-in/wren-greeting';
import { ONBOARDING_STEPS, useOnboarding } from '@/hooks/onboarding/use-onboarding';
import { useText } from '@/hooks/use-text';

import { GoalStep } from './goal-step';
import { LanguagesStep } from './languages-step';
import { RemindersStep } from './reminders-step';

export function OnboardingScreen() {
  const text = useText().onboarding;
  const { stepIndex, level, answerLevel, back, next, askToNotify } = useOnboarding();
  const step = ONBOARDING_STEPS[stepIndex] ?? 'languages';

  const footer =
    step === 'reminders' ? (
      <>
        <Button label={text.allow} busy={askToNotify.isRunning} onPress={askToNotify.run} />
        <Button tone="plain" label={text.notNow} onPress={next} />
      </>
    ) : (
      <Button label={text.continue} onPress={next} />
    );

  return (
    <Screen
      key={step}
      header={<StepBar stepNumber={stepIndex + 1} onBack={back} />}
      footer={footer}
    >
      <WrenGreeting {...text.steps[step]} />
      {step === 'languages' && <LanguagesStep level={level} onLevelChange={answerLevel} />}
      {step === 'goal' && <GoalStep />}
      {step === 'reminders' && <RemindersStep />}
    </Screen>
  );
}

function StepBar({ stepNumber, onBack }: { stepNumber: number; onBack: () => void }) {
  const { common, onboarding } = useText();
  const label = onboarding.step(stepNumber, ONBOARDING_STEPS.length);
  return (
    <TopBar>
      {stepNumber > 1 && <RoundButton icon="chevron-back" label={common.back} onPress={onBack} />}
      <Column grow>
        <ProgressBar fraction={stepNumber / ONBOARDING_STEPS.length} label={label} />
      </Column>
      <AppText aria-hidden variant="label">
        {stepNumber} / {ONBOARDING_STEPS.length}
      </AppText>
    </TopBar>
  );
}
