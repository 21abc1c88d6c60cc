import { AppText } from './app-text';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Panel } from './panel';

const TONES = {
  info: { icon: 'information-circle', colour: 'accent' },
  offline: { icon: 'cloud-offline', colour: 'muted' },
  warning: { icon: 'warning', colour: 'hard' },
  error: { icon: 'alert-circle', colour: 'again' },
} as const;

type Props = {
  message: string;
  tone?: keyof typeof TONES;
  action?: { label: string; icon?: IconName; onPress: () => void };
};

/** A message that stays for as long as it is true. */
export function Notice({ message, tone = 'info', action }: Props) {
  const { icon, colour } = TONES[tone];
  return (
    <Panel fill="wash" aria-live="polite">
      <Row>
        <Icon name={icon} colour={colour} />
        <AppText variant="caption">{message}</AppText>
      </Row>
      {action && <Button tone="plain" {...action} />}
    </Panel>
  );
}
