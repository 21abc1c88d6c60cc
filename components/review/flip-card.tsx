import type { Card } from '@wordwren/core';
import { useEffect, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { FittedText } from '@/components/ui';
import { DURATION, SPACE } from '@/constants/tokens';
import { useDebounced } from '@/hooks/use-debounced';
import { useIsShortScreen } from '@/hooks/use-is-short-screen';

import { CardAnswer } from './card-answer';
import { LargeCard } from './large-card';

const PERSPECTIVE = 1400;

type Props = { card: Card; isRevealed: boolean; onReveal: () => void; corner?: ReactNode };

export function FlipCard({ card, isRevealed, onReveal, corner }: Props) {
  const isShortScreen = useIsShortScreen();
  const hasTurned = useDebounced(isRevealed, DURATION.slow);
  const degrees = useSharedValue(0);
  const frontTurn = useAnimatedStyle(() => turnedBy(degrees.get()));
  const backTurn = useAnimatedStyle(() => turnedBy(degrees.get() - 180));

  // Reanimated skips to the end by itself under reduced motion.
  useEffect(() => {
    if (isRevealed) degrees.set(withTiming(180, { duration: DURATION.slow }));
  }, [isRevealed, degrees]);

  return (
    <View style={styles.pile}>
      <View style={styles.underneath}>
        <LargeCard />
      </View>
      {/* Without a view of their own, iOS turns the faces through the card underneath. */}
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {!hasTurned && (
          <Animated.View style={[styles.face, frontTurn]}>
            <LargeCard>
              <Pressable
                role="button"
                disabled={isRevealed}
                onPress={onReveal}
                style={styles.question}
              >
                <FittedText text={card.front} lang={card.frontLang} largest="display" centred />
              </Pressable>
            </LargeCard>
          </Animated.View>
        )}
        {isRevealed && (
          <Animated.View style={[styles.face, backTurn]}>
            <LargeCard corner={corner}>
              <View style={styles.clearOfCorner}>
                <CardAnswer card={card} compact={isShortScreen} />
              </View>
            </LargeCard>
          </Animated.View>
        )}
      </View>
    </View>
  );
}

function turnedBy(degrees: number) {
  'worklet';
  // `backfaceVisibility` would not hide what scrolls inside a face.
  const opacity = Math.abs(degrees) < 90 ? 1 : 0;
  return { opacity, transform: [{ perspective: PERSPECTIVE }, { rotateY: `${degrees}deg` }] };
}

const styles = StyleSheet.create({
  pile: { flex: 1 },
  underneath: { flex: 1, marginTop: SPACE.sm },
  face: { position: 'absolute', top: 0, left: 0, right: 0, bottom: SPACE.sm },
  clearOfCorner: { paddingVertical: SPACE.xxl },
  question: { flexGrow: 1, justifyContent: 'center' },
});
