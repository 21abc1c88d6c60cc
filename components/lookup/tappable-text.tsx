import type { Language, Span } from '@wordwren/core';
import type { ComponentProps } from 'react';
import { Text } from 'react-native';

import { AppText } from '@/components/ui';
import { usePalette } from '@/hooks/use-palette';
import { haptics } from '@/services/haptics';
import { openWord } from '@/stores/lookup-store';

import { toStretches } from './stretches';

type Props = Omit<ComponentProps<typeof AppText>, 'children'> & {
  text: string;
  words: Span[];
  lang: Language;
  /** What a tapped word is translated into. */
  otherLang: Language;
  /** The text in `otherLang`, which tells what a word means here. */
  counterpart?: string;
  highlight?: Span;
};

/** Text in which a tap on any word opens the word sheet. */
export function TappableText({
  text,
  words,
  lang,
  otherLang,
  counterpart,
  highlight,
  ...props
}: Props) {
  const { accent } = usePalette();

  function lookUp(word: string) {
    haptics.pick();
    openWord({ text: word, sourceLang: lang, targetLang: otherLang, counterpart });
  }

  return (
    <AppText lang={lang} {...props}>
      {toStretches(text, words, highlight).map(({ start, word, isHighlighted, ...stretch }) => (
        <Text
          key={start}
          style={isHighlighted && { color: accent }}
          {...(word && { role: 'link', onPress: () => lookUp(word) })}
        >
          {stretch.text}
        </Text>
      ))}
    </AppText>
  );
}
