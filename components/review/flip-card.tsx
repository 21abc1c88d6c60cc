import type { Card } from '@wordwren/core';
import { useEffect, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { DURATION, SPACE } from '@/constants/tokens';

import { CardAnswer } from './card-answer';
import { CardSideText } from './card-side-text';
import { LargeCard } from './large-card';

const PERSPECTIVE = 1400;

type Props = { card: Card; isRevealed: boolean; onReveal: () => void; corner?: ReactNode };

export function FlipCard({ card, isRevealed, onReveal, corner }: Props) {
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
        <Animated.View aria-hidden={isRevealed} style={[styles.face, frontTurn]}>
          <LargeCard>
            {!isRevealed && (
              <Pressable role="button" onPress={onReveal} style={styles.question}>
                <CardSideText text={card.front} lang={card.frontLang} prominent />
              </Pressable>
            )}
          </LargeCard>
        </Animated.View>
        {isRevealed && (
          <Animated.View style={[styles.face, backTurn]}>
            <LargeCard corner={corner}>
              <CardAnswer card={card} />
            </LargeCard>
          </Animated.View>
        )}
      </View>
    </View>
  );
}

function turnedBy(degrees: number) {
  'worklet';
  return { transform: [{ perspective: PERSPECTIVE }, { rotateY: `${degrees}deg` }] };
}

const styles = StyleSheet.create({
  pile: { flex: 1 },
  underneath: { flex: 1, marginTop: SPACE.sm },
  face: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    bottom: SPACE.sm,
    backfaceVisibility: 'hidden',
  },
  question: { flexGrow: 1, justifyContent: 'center' },
});
