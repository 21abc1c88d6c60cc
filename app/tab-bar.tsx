import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText, Icon } from '@/components/ui';
import { BORDER, RADIUS, SIZE, SPACE } from '@/constants/tokens';
import type { TabRoutes } from '@/hooks/routes';
import { usePalette } from '@/hooks/use-palette';
import { useText } from '@/hooks/use-text';
import { haptics } from '@/services/haptics';

const ICONS = {
  Home: 'home',
  Translate: 'language',
  Decks: 'albums',
  Leagues: 'trophy',
  Profile: 'person',
} as const;
// Five labels share the width of a small phone.
const MAX_LABEL_SCALE = 1.15;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const palette = usePalette();
  const { tabs } = useText().common;

  function open(name: keyof TabRoutes) {
    haptics.pick();
    navigation.navigate(name);
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { borderColor: palette.outline, paddingBottom: insets.bottom }]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const isOpen = index === state.index;
        const colour = isOpen ? 'accent' : 'muted';
        return (
          <Pressable
            key={name}
            role="tab"
            aria-selected={isOpen}
            aria-label={tabs[name]}
            onPress={() => open(name)}
            style={styles.tab}
          >
            {({ pressed }) => (
              <>
                <View
                  style={[
                    styles.icon,
                    { backgroundColor: isOpen || pressed ? palette.wash : palette.background },
                  ]}
                >
                  <Icon
                    name={isOpen ? ICONS[name] : `${ICONS[name]}-outline`}
                    size={23}
                    colour={colour}
                  />
                </View>
                <AppText
                  variant="small"
                  colour={colour}
                  numberOfLines={1}
                  maxFontSizeMultiplier={MAX_LABEL_SCALE}
                >
                  {tabs[name]}
                </AppText>
              </>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'center', borderTopWidth: BORDER.rule },
  tab: { flex: 1, maxWidth: SIZE.column / 5, alignItems: 'center', paddingVertical: SPACE.sm },
  icon: {
    width: 52,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
