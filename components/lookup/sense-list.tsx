import type { Entry } from '@wordwren/core';
import { useState } from 'react';

import { AppText, Button, Column } from '@/components/ui';
import type { Meanings } from '@/hooks/lookup/use-meanings';
import { useText } from '@/hooks/use-text';

import { EntrySenses } from './entry-senses';
import { SenseGroup } from './sense-group';
import { SenseRow } from './sense-row';

/** Shared between the entries, so that the examples stay within reach. */
const SENSES_AT_FIRST = 3;

type Props = { meanings: Meanings };

/** A set phrase's entry would only repeat the result. */
function isSetPhrase({ entries, choice }: Meanings): boolean {
  const senses = entries.flatMap((entry) => entry.senses);
  return senses.length === 1 && choice?.entry.partOfSpeech === 'phrase' && !choice.sense.gloss;
}

export function SenseList({ meanings }: Props) {
  const { lookup } = useText();
  const { query, entries, unlisted, choice, choose } = meanings;
  const [unfolded, unfold] = useState<Entry[]>();
  if (entries.length === 0 || isSetPhrase(meanings)) return null;

  const limit = unfolded === entries ? Infinity : Math.ceil(SENSES_AT_FIRST / entries.length);
  const shownOf = ({ senses }: Entry) =>
    senses.filter((sense, index) => index < limit || sense === choice?.sense);
  const hidden = entries.flatMap(({ senses }) => senses).length - entries.flatMap(shownOf).length;

  return (
    <Column role="radiogroup" aria-label={lookup.meanings}>
      {unlisted && (
        <SenseGroup title={lookup.asWritten}>
          <SenseRow
            title={unlisted.translatedText}
            lang={query.targetLang}
            selected={!choice}
            onPress={() => choose(undefined)}
          />
        </SenseGroup>
      )}
      {entries.map((entry, index) => (
        <EntrySenses key={index} entry={entry} senses={shownOf(entry)} meanings={meanings} />
      ))}
      {entries.some(({ origin }) => origin === 'generated') && (
        <AppText variant="caption" colour="muted">
          {lookup.generatedEntry}
        </AppText>
      )}
      {hidden > 0 && (
        <Button
          tone="plain"
          icon="chevron-down"
          label={lookup.moreMeanings(hidden)}
          onPress={() => unfold(entries)}
        />
      )}
    </Column>
  );
}
