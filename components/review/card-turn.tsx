import { studiedText, type Card } from '@wordwren/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, DoubleTapGuard } from '@/components/ui';
import { SIZE, SPACE } from '@/constants/tokens';
import { usePlayback } from '@/hooks/audio/use-playback';
import { useText } from '@/hooks/use-text';
import { haptics } from '@/services/haptics';

import { FlipCard } from './flip-card';

type Props = {
  card: Card;
  corner?: ReactNode;
  /** The buttons that follow the reveal. */
  children: ReactNode;
};

/** One card, front first. Revealing it plays its audio. */
export function CardTurn({ card, corner, children }: Props) {
  const { showAnswer } = useText().review;
  const [isRevealed, setRevealed] = useState(false);
  const playback = usePlayback(studiedText(card), card.lang);

  function reveal() {
    haptics.pick();
    setRevealed(true);
    playback.play({ unasked: true });
  }

  return (
    <DoubleTapGuard after={String(isRevealed)} style={styles.turn}>
      <FlipCard card={card} isRevealed={isRevealed} onReveal={reveal} corner={corner} />
      {isRevealed ? (
        children
      ) : (
        <Button tone="plain" label={showAnswer} onPress={reveal} style={styles.button} />
      )}
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({
  turn: { flex: 1, gap: SPACE.lg },
  button: { minHeight: SIZE.row },
});
