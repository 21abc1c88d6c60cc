import { DICTIONARY_CREDITS, VOICE_CREDITS } from '@wordwren/core';

import { AppText, Notice, Screen, TitleBar } from '@/components/ui';
import { ENGINE_CREDITS } from '@/constants/engine-credits';
import { useText } from '@/hooks/use-text';

import { CreditPanel } from './credit-panel';
import { Section } from './section';

export function CreditsScreen() {
  const { credits: text, languages, profile } = useText();
  return (
    <Screen header={<TitleBar title={profile.credits} exit="back" />}>
      <AppText colour="muted">{text.thanks}</AppText>
      <Section title={text.dictionary}>
        {DICTIONARY_CREDITS.map((credit) => (
          <CreditPanel key={credit.id} purpose={text.purposes[credit.id]} {...credit} />
        ))}
        <Notice message={text.starterDictionary} />
      </Section>
      <Section title={text.engines}>
        {ENGINE_CREDITS.map((credit) => (
          <CreditPanel key={credit.name} purpose={text.purposes[credit.job]} {...credit} />
        ))}
      </Section>
      <Section title={text.purposes.speaking}>
        {VOICE_CREDITS.map(({ lang, ...credit }) => (
          <CreditPanel
            key={lang ?? credit.name}
            purpose={lang ? languages[lang] : text.purposes.baseVoice}
            {...credit}
          />
        ))}
      </Section>
    </Screen>
  );
}
