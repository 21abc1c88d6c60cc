import { StyleSheet } from 'react-native';

import { Column, Eyebrow, Pill, Row } from '@/components/ui';
import { SPACE } from '@/constants/tokens';
import type { Meanings } from '@/hooks/lookup/use-meanings';
import { reversed } from '@/hooks/translate/language-pair';
import { useIsSourceStudied } from '@/hooks/translate/use-is-source-studied';
import { useText } from '@/hooks/use-text';
import { openWord, type TappedWord } from '@/stores/lookup-store';

type Props = { meanings: Meanings };

/** An entry's own synonyms are those of its first sense. */
function synonymsOf({ query, choice }: Meanings, isSourceStudied: boolean): TappedWord[] {
  if (!choice) return [];
  const { entry, sense, term } = choice;
  return isSourceStudied && sense === entry.senses[0] && entry.synonyms.length > 0
    ? entry.synonyms.map((text) => ({ ...query, text, counterpart: term.text }))
    : sense.synonyms.map((text) => ({ ...reversed(query), text, counterpart: entry.word }));
}

/** Other words for the chosen sense, in the language being studied where there are any. */
export function SynonymList({ meanings }: Props) {
  const { translate } = useText();
  const synonyms = synonymsOf(meanings, useIsSourceStudied(meanings.query));
  if (synonyms.length === 0) return null;

  return (
    <Column gap="none">
      <Eyebrow>{translate.synonyms}</Eyebrow>
      <Row wrap gap="none" style={styles.words}>
        {synonyms.map((word) => (
          <Pill
            key={word.text}
            label={word.text}
            lang={word.sourceLang}
            onPress={() => openWord(word)}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  words: { columnGap: SPACE.sm },
});
