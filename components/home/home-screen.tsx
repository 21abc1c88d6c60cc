import { Eyebrow, Screen } from '@/components/ui';
import { useShowsAds } from '@/hooks/pro/use-shows-ads';
import { useProgress } from '@/hooks/progress/use-progress';
import { useServices } from '@/hooks/use-services';
import { useText } from '@/hooks/use-text';

import { HomeBar } from './home-bar';
import { PracticeShortcuts } from './practice-shortcuts';
import { TodayPanel } from './today-panel';
import { WordOfDayPanel } from './word-of-day-panel';

export function HomeScreen() {
  const { home } = useText();
  const progress = useProgress();
  const { AdSlot } = useServices();
  const showsAds = useShowsAds();

  return (
    <Screen header={<HomeBar progress={progress} />} footer={showsAds && AdSlot && <AdSlot />}>
      <TodayPanel todayXp={progress?.todayXp ?? 0} />
      <Eyebrow>{home.wordOfDay}</Eyebrow>
      <WordOfDayPanel />
      <Eyebrow>{home.practise}</Eyebrow>
      <PracticeShortcuts />
    </Screen>
  );
}
