import { AppText, Column, Eyebrow, ListRow } from '@/components/ui';
import type { ListeningRound } from '@/hooks/listening/use-listening';
import { useText } from '@/hooks/use-text';

type Props = { round: ListeningRound; onPick: (question: number, option: number) => void };

export function QuestionList({ round: { set, picks }, onPick }: Props) {
  const { listening } = useText();
  return (
    <Column gap="xl">
      {set.questions.map(({ prompt, options }, question) => (
        <Column key={question} gap="sm">
          <Eyebrow>{listening.question(question + 1, set.questions.length)}</Eyebrow>
          <AppText variant="strong" lang={set.nativeLang}>
            {prompt}
          </AppText>
          <Column role="radiogroup" aria-label={prompt} gap="sm">
            {options.map((text, option) => (
              <ListRow
                key={text}
                title={text}
                titleLang={set.nativeLang}
                selected={picks[question] === option}
                onPress={() => onPick(question, option)}
              />
            ))}
          </Column>
        </Column>
      ))}
    </Column>
  );
}
