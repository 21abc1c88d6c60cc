import { useEffect, useRef } from 'react';
import { Keyboard, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import {
  LanguagePairRow,
  RoundButton,
  Screen,
  screenContentStyle,
  TitleBar,
} from '@/components/ui';
import { useAppNavigation } from '@/hooks/routes';
import { useTranslator } from '@/hooks/translate/use-translator';
import { useText } from '@/hooks/use-text';

import { OutcomeView } from './outcome-view';
import { SourcePanel } from './source-panel';

export function TranslateScreen() {
  const { common, history, translate } = useText();
  const navigation = useAppNavigation();
  const { pair, recent, source, outcome, isOutdated, pickLanguage, swap, turnAround } =
    useTranslator();
  const scroller = useScrollToResult(outcome.result?.draft.back.text);

  const historyButton = (
    <RoundButton
      icon="time-outline"
      label={history.title}
      onPress={() => navigation.navigate('History')}
    />
  );

  return (
    <Screen
      scrolls={false}
      header={<TitleBar title={common.tabs.Translate} action={historyButton} />}
    >
      <ScrollView
        ref={scroller}
        onScrollBeginDrag={Keyboard.dismiss}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={screenContentStyle}
      >
        <LanguagePairRow
          pair={pair}
          labels={translate.pair}
          recent={recent}
          onPick={pickLanguage}
          onSwap={swap}
        />
        <SourcePanel
          source={source}
          pair={pair}
          reading={isOutdated ? undefined : outcome.latest.translation?.sourceReading}
        />
        <OutcomeView outcome={outcome} isOutdated={isOutdated} onTurnAround={turnAround} />
      </ScrollView>
    </Screen>
  );
}

/** A sense that is chosen far down the list brings its result back into view. */
function useScrollToResult(resultText: string | undefined) {
  const scroller = useRef<ScrollView>(null);
  const animated = !useReducedMotion();
  useEffect(() => {
    if (resultText) scroller.current?.scrollTo({ y: 0, animated });
  }, [resultText, animated]);
  return scroller;
}
