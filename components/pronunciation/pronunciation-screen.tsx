import { PracticeScreen } from '@/components/pro/practice-screen';
import { EmptyState, Loaded } from '@/components/ui';
import { usePhrases } from '@/hooks/pronunciation/use-phrases';
import { useLanguageSupport } from '@/hooks/use-language-support';
import { useProfile } from '@/hooks/use-profile';
import { useText } from '@/hooks/use-text';

import { PhraseDrill } from './phrase-drill';

export function PronunciationScreen() {
  const { pronunciation: text, languages } = useText();
  const { targetLang } = useProfile();
  const { current, next } = usePhrases();
  const isHeard = useLanguageSupport(targetLang).voiceInput;

  return (
    <PracticeScreen title={text.title} needsPro scrolls={false}>
      {isHeard ? (
        <Loaded query={current}>
          {(phrase) => (
            <PhraseDrill key={phrase.text} phrase={phrase} lang={targetLang} onNext={next} />
          )}
        </Loaded>
      ) : (
        <EmptyState title={text.unheardLanguage(languages[targetLang])} />
      )}
    </PracticeScreen>
  );
}
