import { Icon, IconTile, ListRow, Pill, type IconName, type TileColour } from '@/components/ui';
import { useIsPro } from '@/hooks/pro/use-is-pro';
import { useProGate } from '@/hooks/pro/use-pro-gate';
import { useAppNavigation } from '@/hooks/routes';
import { useTutorAllowance } from '@/hooks/tutor/use-tutor-allowance';
import { useOnline } from '@/hooks/use-online';
import { useProfile } from '@/hooks/use-profile';
import { useText } from '@/hooks/use-text';

type ShortcutProps = {
  screen: 'Tutor' | 'Listening' | 'Stories' | 'Pronunciation';
  hint: string;
  icon: IconName;
  colour: TileColour;
  needsPro?: boolean;
};

export function PracticeShortcuts() {
  const { hints } = useText().home;
  const { level } = useProfile();
  const allowance = useTutorAllowance();
  const tutorHint = allowance === null ? hints.tutor : hints.freeMessages(allowance);

  return (
    <>
      <Shortcut screen="Tutor" icon="chatbubbles" colour="primary" hint={tutorHint} />
      <Shortcut screen="Listening" icon="headset" colour="green" hint={hints.listening(level)} />
      <Shortcut screen="Stories" icon="book" colour="red" hint={hints.stories} needsPro />
      <Shortcut screen="Pronunciation" icon="mic" colour="amber" hint={hints.speaking} needsPro />
    </>
  );
}

function Shortcut({ screen, hint, icon, colour, needsPro }: ShortcutProps) {
  const { common, home } = useText();
  const navigation = useAppNavigation();
  const isOnline = useOnline();
  const isPro = useIsPro();
  const gate = useProGate();
  const open = () => navigation.navigate(screen);

  return (
    <ListRow
      title={home.shortcuts[screen]}
      subtitle={isOnline ? hint : home.hints.offline}
      leading={<IconTile icon={icon} colour={isOnline ? colour : 'wash'} />}
      trailing={
        <>
          {needsPro && !isPro && <Pill label={common.pro} fill="reward" colour="onReward" />}
          <Icon name="chevron-forward" />
        </>
      }
      onPress={needsPro ? () => gate(open) : open}
    />
  );
}
