import { knownSide, studiedText, type Card } from '@wordwren/core';
import { StyleSheet, View } from 'react-native';

import { PlayButton } from '@/components/audio/play-button';
import { AppText, Column, FittedText } from '@/components/ui';
import { SIZE, SPACE } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';
import { useText } from '@/hooks/use-text';

type Props = { card: Card };

/** Both sides, with the studied one's gender, reading, audio and example. */
export function CardAnswer({ card, compact }: Props & { compact: boolean }) {
  const { divider } = usePalette();
  const studiesFront = card.lang === card.frontLang;

  return (
    <Column gap={compact ? 'md' : 'lg'}>
      <FittedText text={card.front} lang={card.frontLang} largest="title" centred />
      {studiesFront && <StudyAids card={card} />}
      <View style={[styles.rule, { borderColor: divider }]} />
      <FittedText
        text={card.back}
        lang={card.backLang}
        largest={compact ? 'headline' : 'display'}
        centred
      />
      {!studiesFront && <StudyAids card={card} />}
      {card.exampleSource ? (
        <Column gap="xs">
          <AppText variant="strong" lang={card.lang} centred>
            {card.exampleSource}
          </AppText>
          <AppText variant="caption" colour="muted" lang={knownSide(card).lang} centred>
            {card.exampleTarget}
          </AppText>
        </Column>
      ) : null}
    </Column>
  );
}

function StudyAids({ card }: Props) {
  const { genders } = useText().common;
  const notes = [card.reading, card.gender && genders[card.gender]].filter(Boolean);
  return (
    <Column style={styles.aids}>
      {notes.length > 0 && (
        <AppText colour="muted" centred style={styles.notes}>
          {notes.join(' · ')}
        </AppText>
      )}
      <PlayButton text={studiedText(card)} lang={card.lang} size={SIZE.button} />
    </Column>
  );
}

const styles = StyleSheet.create({
  rule: { alignSelf: 'center', width: '60%', borderWidth: 1, borderStyle: 'dashed' },
  aids: { alignItems: 'center' },
  notes: { marginTop: -SPACE.md },
});
