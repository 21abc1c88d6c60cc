import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useScrollHandlers } from 'react-native-actions-sheet';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { SPACE } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';
import { useText } from '@/hooks/use-text';
import { haptics } from '@/services/haptics';

import { AppText } from './app-text';
import { Button } from './button';
import { Icon } from './icon';
import { RaisedPressable } from './raised-pressable';
import { Sheet } from './sheet';

// The system picker is a wheel on iOS, which needs a sheet. Elsewhere it opens its own list.
const PICKER_IS_WHEEL = Platform.OS === 'ios';
// TalkBack skips a view that is wholly transparent.
const UNSEEN_OPACITY = Platform.OS === 'android' ? 0.01 : 0;

type Option<Value> = { value: Value; label: string };

type Props<Value extends string> = {
  label: string;
  value: Value;
  options: Option<Value>[];
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
};

function toItems(options: Option<string>[]) {
  return options.map((option) => <Picker.Item key={option.value} {...option} />);
}

/** A button that shows the choice and opens the system's picker. */
export function Select<Value extends string>({
  label,
  value,
  options,
  onChange,
  style,
}: Props<Value>) {
  const [isWheelOpen, setWheelOpen] = useState(false);
  const chosen = options.find((option) => option.value === value)?.label;

  function choose(next: Value) {
    if (next === value) return;
    haptics.pick();
    onChange(next);
  }

  return (
    <View style={style}>
      <RaisedPressable
        aria-label={`${label}, ${chosen}`}
        aria-hidden={!PICKER_IS_WHEEL}
        tabIndex={PICKER_IS_WHEEL ? 0 : -1}
        onPress={() => setWheelOpen(true)}
        style={styles.face}
      >
        <AppText variant="button" numberOfLines={1} adjustsFontSizeToFit>
          {chosen}
        </AppText>
        <Icon name="chevron-down" size={16} />
      </RaisedPressable>
      {!PICKER_IS_WHEEL && (
        <Picker
          accessibilityLabel={label}
          prompt={label}
          selectedValue={value}
          onValueChange={choose}
          style={styles.unseen}
        >
          {toItems(options)}
        </Picker>
      )}
      {isWheelOpen && (
        <WheelSheet
          label={label}
          value={value}
          options={options}
          onChange={choose}
          onClose={() => setWheelOpen(false)}
        />
      )}
    </View>
  );
}

/** The choice is made on Done, since the wheel stops on other values along the way. */
function WheelSheet<Value extends string>({
  label,
  value,
  options,
  onChange,
  onClose,
}: Props<Value> & { onClose: () => void }) {
  const [shown, setShown] = useState(value);

  function confirm() {
    onClose();
    onChange(shown);
  }

  return (
    <Sheet title={label} onClose={onClose} draggable={false}>
      <OwnDrags>
        <Picker
          selectedValue={shown}
          onValueChange={(next) => setShown(next)}
          itemStyle={{ color: usePalette().text }}
        >
          {toItems(options)}
        </Picker>
      </OwnDrags>
      <Button label={useText().common.done} onPress={confirm} />
    </Sheet>
  );
}

/** Lets a native view follow a drag, which the sheet around it would otherwise take for itself. */
function OwnDrags({ children }: { children: ReactElement }) {
  const { simultaneousHandlers } = useScrollHandlers();
  const drag = Gesture.Native().simultaneousWithExternalGesture(...simultaneousHandlers);
  return <GestureDetector gesture={drag}>{children}</GestureDetector>;
}

const styles = StyleSheet.create({
  face: { flexDirection: 'row', gap: SPACE.xs, paddingHorizontal: SPACE.sm },
  unseen: { position: 'absolute', width: '100%', height: '100%', opacity: UNSEEN_OPACITY },
});
