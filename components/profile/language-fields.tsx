import { changeProfileLanguage, type ProfileLanguages } from '@wordwren/core';
import { StyleSheet } from 'react-native';

import { LanguageSelect, Row } from '@/components/ui';
import { useProfile } from '@/hooks/use-profile';
import { useText } from '@/hooks/use-text';

import { Labelled } from './labelled';

const SIDES = ['nativeLang', 'targetLang'] as const;

type Props = { onChange: (languages: ProfileLanguages) => void };

export function LanguageFields({ onChange }: Props) {
  const text = useText().profile;
  const profile = useProfile();
  return (
    <Row>
      {SIDES.map((side) => (
        <Labelled key={side} label={text[side]} style={styles.side}>
          <LanguageSelect
            label={text[side]}
            value={profile[side]}
            onChange={(lang) => onChange(changeProfileLanguage(profile, { [side]: lang }))}
          />
        </Labelled>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  side: { flex: 1, alignSelf: 'flex-end' },
});
