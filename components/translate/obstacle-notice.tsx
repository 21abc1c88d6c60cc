import { Button, Notice } from '@/components/ui';
import type { Answer } from '@/hooks/lookup/use-answer';
import { isWorthRetrying } from '@/hooks/translate/use-retry-toast';
import { useFailure } from '@/hooks/use-failure';
import { useOnline } from '@/hooks/use-online';
import { useText } from '@/hooks/use-text';
import { failedWith } from '@/services/api/api';

type Props = { answer: Answer; onTurnAround: () => void };

/** What stands between the text and a good translation, if anything, with the way past it. */
export function ObstacleNotice({ answer, onTurnAround }: Props) {
  const { languages, lookup, translate } = useText();
  const { query, translation, error, retry } = answer;
  const failure = useFailure();
  const isOnline = useOnline();

  if (!isOnline) return <Notice tone="offline" message={lookup.offline} />;
  if (translation?.suggestedSourceLang || failedWith(error, 'wrong_source_language')) {
    return (
      <Button
        tone="reward"
        icon="swap-horizontal"
        label={translate.turnAround(languages[query.targetLang])}
        onPress={onTurnAround}
      />
    );
  }
  if (!error) return null;
  if (!isWorthRetrying(error)) return <Notice message={failure.describe(error)} />;
  return (
    <Notice
      tone="error"
      message={translate.failed}
      action={{ label: translate.tryAgain, icon: 'refresh', onPress: retry }}
    />
  );
}
