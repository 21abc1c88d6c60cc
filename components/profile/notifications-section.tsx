import type { Profile } from '@wordwren/core';

import { IconTile, Notice } from '@/components/ui';
import { useNotificationPermission } from '@/hooks/notifications/use-notification-permission';
import { useProfile } from '@/hooks/use-profile';
import { useText } from '@/hooks/use-text';

import { NOTICE_TILES } from './notice-tiles';
import { ReminderTimeSelect } from './reminder-time-select';
import { Section } from './section';
import { SwitchRow } from './switch-row';

const SWITCHES = Object.keys(NOTICE_TILES) as (keyof typeof NOTICE_TILES)[];

type Props = { onChange: (fields: Partial<Profile>) => void };

export function NotificationsSection({ onChange }: Props) {
  const { common, notifications, profile: text } = useText();
  const profile = useProfile();
  const { status, ask, openSettings } = useNotificationPermission();
  const remedies = {
    askable: { label: notifications.allow, onPress: ask },
    denied: { label: common.openSettings, onPress: openSettings },
  };

  function change(field: keyof Profile, isOn: boolean) {
    onChange({ [field]: isOn });
    if (isOn && status === 'askable') ask();
  }

  return (
    <Section title={text.notifications}>
      {status && status !== 'granted' && (
        <Notice tone="warning" message={notifications.notAllowed} action={remedies[status]} />
      )}
      {SWITCHES.map((field) => (
        <SwitchRow
          key={field}
          leading={<IconTile {...NOTICE_TILES[field]} />}
          {...text.notices[field]}
          isOn={profile[field]}
          onChange={(isOn) => change(field, isOn)}
        />
      ))}
      <ReminderTimeSelect
        value={profile.reminderTime}
        onChange={(reminderTime) => onChange({ reminderTime })}
      />
    </Section>
  );
}
