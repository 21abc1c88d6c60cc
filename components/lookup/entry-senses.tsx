import type { Entry, Sense } from '@wordwren/core';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { SavedLine } from '@/components/save/saved-line';
import { AppText, Pill, Row } from '@/components/ui';
import { BORDER, SPACE } from '@/constants/tokens';
import { choicesOf, resultOfChoice } from '@/hooks/lookup/result';
import type { Meanings } from '@/hooks/lookup/use-meanings';
import { usePalette } from '@/hooks/use-palette';
import { useText } from '@/hooks/use-text';

import { GenderMark } from './gender-mark';
import { SenseGroup } from './sense-group';
import { SenseRow } from './sense-row';

type Props = { entry: Entry; senses: Sense[]; meanings: Meanings };

/** One headword's senses, under its part of speech. */
export function EntrySenses({ entry, senses, meanings }: Props) {
  const { lookup } = useText();
  const { divider } = usePalette();
  const [commonest] = choicesOf(entry);
  const isUnchosenBase = entry.inflectedForm !== undefined && meanings.choice?.entry !== entry;

  return (
    <>
      <SenseGroup
        title={lookup.partsOfSpeech[entry.partOfSpeech]}
        detail={<EntryName entry={entry} />}
      >
        {senses.map((sense, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider bold style={[styles.inset, { backgroundColor: divider }]} />}
            <SenseChoice entry={entry} sense={sense} meanings={meanings} />
          </Fragment>
        ))}
      </SenseGroup>
      {isUnchosenBase && commonest && (
        <SavedLine draft={resultOfChoice(meanings.query, commonest).draft} />
      )}
    </>
  );
}

function EntryName({ entry }: Pick<Props, 'entry'>) {
  const { lookup } = useText();
  return (
    <>
      {entry.inflectedForm ? (
        <AppText variant="caption" colour="muted">
          {lookup.formOf(entry.inflectedForm)}
        </AppText>
      ) : null}
      <AppText variant="label" lang={entry.lang}>
        {entry.word}
      </AppText>
      <GenderMark gender={entry.gender} />
      {entry.reading ? (
        <AppText variant="caption" colour="muted">
          {entry.reading}
        </AppText>
      ) : null}
    </>
  );
}

/** Once chosen, a sense with several translations offers each of them. */
function SenseChoice({ entry, sense, meanings }: Omit<Props, 'senses'> & { sense: Sense }) {
  const { lookup } = useText();
  const { query, choice, choose } = meanings;
  const { translations, gloss, viaEnglish } = sense;
  const [everyday] = translations;
  const isChosen = choice?.sense === sense;

  return (
    <>
      <SenseRow
        title={translations.map(({ text }) => text).join(', ')}
        lang={query.targetLang}
        notes={[everyday?.reading, gloss, viaEnglish && lookup.viaEnglish(viaEnglish)]}
        selected={isChosen}
        onPress={() => choose(everyday && { entry, sense, term: everyday })}
      />
      {isChosen && translations.length > 1 && (
        <Row wrap gap="none" style={[styles.inset, styles.terms]}>
          {translations.map((term) => (
            <Pill
              key={term.text}
              label={term.text}
              lang={query.targetLang}
              spokenLabel={lookup.use(term.text)}
              onPress={() => choose({ entry, sense, term })}
              {...(term === choice.term && { fill: 'primary', colour: 'onFill' })}
            />
          ))}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: SPACE.lg - BORDER.outline },
  terms: { columnGap: SPACE.sm, marginBottom: SPACE.xs },
});
