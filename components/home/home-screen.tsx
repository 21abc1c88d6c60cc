import { AdBanner } from '@/components/pro/ad-banner';
import { Eyebrow, Screen } from '@/components/ui';
import { useProgress } from '@/hooks/progress/use-progress';
import { useText } from '@/hooks/use-text';

import { HomeBar } from './home-bar';
import { PracticeShortcuts } from './practice-shortcuts';
import { TodayPanel } from './today-panel';
import { WordOfDayPanel } from './word-of-day-panel';

export function HomeScreen() {
  const { home } = useText();
  const progress = useProgress();

  return (
    <Screen header={<HomeBar progress={progress} />}>
      <TodayPanel todayXp={progress?.todayXp ?? 0} />
      <Eyebrow>{home.wordOfDay}</Eyebrow>
      <WordOfDayPanel />
      <Eyebrow>{home.practise}</Eyebrow>
      <PracticeShortcuts />
      <AdBanner />
    </Screen>
  );
}
