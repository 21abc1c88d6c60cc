import type { Box, Scan } from '@wordwren/core';
import { Image } from 'expo-image';
import { useState } from 'react';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';

import { Panel } from '@/components/ui';
import { BORDER, RADIUS, SPACE } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';
import { useText } from '@/hooks/use-text';

// Appended to a colour, as its opacity in hex.
const TINT = { resting: '33', pressed: '88' };

type Size = { width: number; height: number };

/** Where a box of the photo is, once the photo is fitted and centred in the frame. */
function placeIn(frame: Size, photo: Size, box: Box): ViewStyle {
  const scale = Math.min(frame.width / photo.width, frame.height / photo.height);
  return {
    left: (frame.width - photo.width * scale) / 2 + box.x * scale - SPACE.sm,
    top: (frame.height - photo.height * scale) / 2 + box.y * scale - SPACE.xs,
    width: box.width * scale + 2 * SPACE.sm,
    height: box.height * scale + 2 * SPACE.xs,
  };
}

type Props = { uri: string; scan: Scan | undefined; onChoose: (text: string) => void };

export function MarkedPhoto({ uri, scan, onChoose }: Props) {
  const { reward } = usePalette();
  const [frame, setFrame] = useState<Size>();

  return (
    <Panel fill="scrim" style={styles.frame}>
      <View
        style={StyleSheet.absoluteFill}
        onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
      >
        <Image
          source={uri}
          accessibilityLabel={useText().scan.photo}
          contentFit="contain"
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
        {frame &&
          scan?.blocks.map(({ text, box }, index) => (
            <Pressable
              key={index}
              role="button"
              aria-label={text}
              hitSlop={SPACE.md}
              onPress={() => onChoose(text)}
              style={({ pressed }) => [
                styles.mark,
                placeIn(frame, scan, box),
                {
                  borderColor: reward,
                  backgroundColor: reward + (pressed ? TINT.pressed : TINT.resting),
                },
              ]}
            />
          ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  mark: { position: 'absolute', borderWidth: BORDER.outline, borderRadius: RADIUS.surface },
});
