import { FittedText, Notice, Sheet } from '@/components/ui';
import { useAnswer, type Answer } from '@/hooks/lookup/use-answer';
import { useMeanings } from '@/hooks/lookup/use-meanings';
import { useOpenWord } from '@/hooks/lookup/use-open-word';
import { useFailure } from '@/hooks/use-failure';
import { useOnline } from '@/hooks/use-online';
import { useText } from '@/hooks/use-text';
import { closeWord, type TappedWord } from '@/stores/lookup-store';

import { Headword } from './headword';
import { ListenButtons } from './listen-buttons';
import { ResultPanel } from './result-panel';
import { SenseList } from './sense-list';
import { WaitingPanel } from './waiting-panel';

/** Looks up the word that was tapped in any `TappableText`. */
export function WordSheet() {
  const { lookup } = useText();
  const word = useOpenWord();
  if (!word) return null;
  return (
    <Sheet title={lookup.title} onClose={closeWord}>
      <WordDetails word={word} />
    </Sheet>
  );
}

function WordDetails({ word }: { word: TappedWord }) {
  const { counterpart, ...query } = word;
  const answer = useAnswer(query);
  const meanings = useMeanings(answer, counterpart);
  const { result } = meanings;
  const side = result?.draft.front ?? { text: word.text, lang: word.sourceLang };

  return (
    <>
      <Headword side={side} buttons={<ListenButtons text={side.text} lang={side.lang} />}>
        <FittedText text={side.text} lang={side.lang} largest="headline" />
      </Headword>
      {result ? <ResultPanel result={result} lookedUp={side.text} /> : <NoResult answer={answer} />}
      <SenseList meanings={meanings} />
    </>
  );
}

function NoResult({ answer }: { answer: Answer }) {
  const { common, lookup } = useText();
  const failure = useFailure();
  const isOnline = useOnline();

  if (!isOnline) return <Notice tone="offline" message={lookup.offline} />;
  if (!answer.error) return <WaitingPanel isWaitingForEngine={answer.isWaitingForEngine} />;
  return (
    <Notice
      tone="error"
      message={failure.describe(answer.error)}
      action={{ label: common.retry, onPress: answer.retry }}
    />
  );
}
