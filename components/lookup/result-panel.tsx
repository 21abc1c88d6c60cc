import { matchKey } from '@wordwren/core';

import { SaveBar } from '@/components/save/save-bar';
import { AppText, Eyebrow, Icon, Panel, RoundButton, Row } from '@/components/ui';
import type { Result } from '@/hooks/lookup/result';
import { useCopy } from '@/hooks/lookup/use-copy';
import { useText } from '@/hooks/use-text';

import { Headword } from './headword';
import { ListenButtons } from './listen-buttons';
import { TappableText } from './tappable-text';

const MAX_HEADLINE_LENGTH = 16;

type Props = {
  result: Result;
  /** The text as it was typed or tapped. */
  lookedUp: string;
  isOutdated?: boolean;
};

export function ResultPanel({ result, lookedUp, isOutdated }: Props) {
  const { languages, lookup, save } = useText();
  const copy = useCopy();
  const { draft, origin, warnings, words, viaEnglish } = result;
  const { front, back } = draft;
  const isOtherForm = matchKey(front.text, front.lang) !== matchKey(lookedUp, front.lang);

  const buttons = (
    <>
      <RoundButton icon="copy-outline" label={lookup.copy} onPress={() => copy(back.text)} />
      <ListenButtons text={back.text} lang={back.lang} />
    </>
  );

  return (
    <Panel fill="wash" role="group" aria-label={lookup.result}>
      <Eyebrow>{`${languages[back.lang]} · ${lookup.origins[origin]}`}</Eyebrow>
      {isOtherForm && <AppText variant="caption">{lookup.translationOf(front.text)}</AppText>}
      <Headword side={back} buttons={buttons}>
        <TappableText
          role="status"
          aria-live="polite"
          variant={back.text.length <= MAX_HEADLINE_LENGTH ? 'headline' : 'passage'}
          text={back.text}
          words={words}
          lang={back.lang}
          otherLang={front.lang}
          counterpart={front.text}
        />
      </Headword>
      {viaEnglish ? (
        <AppText variant="caption" colour="muted">
          {lookup.viaEnglish(viaEnglish)}
        </AppText>
      ) : null}
      {warnings.map((warning) => (
        <Row key={warning} gap="sm">
          <Icon name="warning" size={18} colour="hard" />
          <AppText variant="caption" colour="hard">
            {save.warnings[warning]}
          </AppText>
        </Row>
      ))}
      <SaveBar draft={draft} warnings={warnings} disabled={isOutdated} />
    </Panel>
  );
}
