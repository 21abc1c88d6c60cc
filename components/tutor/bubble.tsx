import type { Language } from '@wordwren/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Panel } from '@/components/ui';
import { SPACE } from '@/constants/tokens';

const CORNER = 18;
const TAIL_CORNER = 4;

export function LearnerBubble({ text, lang }: { text: string; lang: Language }) {
  return (
    <Panel fill="primary" style={[styles.bubble, styles.learner]}>
      <AppText colour="onFill" lang={lang}>
        {text}
      </AppText>
    </Panel>
  );
}

export function TutorBubble({ children }: { children: ReactNode }) {
  return <Panel style={[styles.bubble, styles.tutor]}>{children}</Panel>;
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '88%', borderRadius: CORNER, paddingVertical: SPACE.md },
  learner: { alignSelf: 'flex-end', borderBottomRightRadius: TAIL_CORNER },
  tutor: { borderBottomLeftRadius: TAIL_CORNER },
});
