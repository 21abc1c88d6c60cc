import { PracticeScreen } from '@/components/pro/practice-screen';
import { Button, EmptyState } from '@/components/ui';
import { useListening } from '@/hooks/listening/use-listening';
import { useLanguageSupport } from '@/hooks/use-language-support';
import { useProfile } from '@/hooks/use-profile';
import { useText } from '@/hooks/use-text';

import { ListeningResult } from './listening-result';
import { PassagePlayer } from './passage-player';
import { QuestionList } from './question-list';

export function ListeningScreen() {
  const { listening, languages } = useText();
  const { targetLang, level } = useProfile();
  const hasVoice = useLanguageSupport(targetLang).speech;
  const { round, start, pick, check } = useListening();
  const language = languages[targetLang];

  if (round?.marks) {
    return (
      <PracticeScreen
        step="result"
        title={listening.title}
        footer={<Button label={listening.another} onPress={start.run} />}
      >
        <ListeningResult set={round.set} marks={round.marks} />
      </PracticeScreen>
    );
  }

  if (round) {
    const checkButton = (
      <Button
        label={listening.check}
        disabled={round.picks.includes(null)}
        busy={check.isRunning}
        onPress={() => check.run(round)}
      />
    );
    return (
      <PracticeScreen step="questions" title={listening.title} footer={checkButton}>
        <PassagePlayer set={round.set} />
        <QuestionList round={round} onPick={pick} />
      </PracticeScreen>
    );
  }

  const startLabel = start.isRunning ? listening.preparing : listening.start;
  return (
    <PracticeScreen
      title={listening.title}
      needsModel
      footer={
        hasVoice && (
          <Button icon="play" label={startLabel} busy={start.isRunning} onPress={start.run} />
        )
      }
    >
      <EmptyState
        title={listening.invitation}
        message={hasVoice ? listening.howItWorks(language, level) : listening.noVoice(language)}
      />
    </PracticeScreen>
  );
}
