import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Switch } from 'react-native-paper';

import { ListRow } from '@/components/ui';
import { haptics } from '@/services/haptics';

type Props = {
  title: string;
  subtitle: string;
  leading: ReactNode;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** A thumb can press the whole row. Screen readers and keyboards reach only the switch. */
export function SwitchRow({ isOn, onChange, ...row }: Props) {
  function toggle() {
    haptics.pick();
    onChange(!isOn);
  }

  return (
    <Pressable accessible={false} tabIndex={-1} onPress={toggle}>
      <ListRow
        {...row}
        trailing={<Switch accessibilityLabel={row.title} value={isOn} onValueChange={onChange} />}
      />
    </Pressable>
  );
}
