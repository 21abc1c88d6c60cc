import { LANGUAGES, type Language } from '@wordwren/core';
import type { StyleProp, ViewStyle } from 'react-native';

import { useText } from '@/hooks/use-text';

import { Select } from './select';

type Props = {
  label: string;
  value: Language;
  onChange: (lang: Language) => void;
  /** Listed first, in this order. The rest follow by name. */
  recent?: Language[];
  style?: StyleProp<ViewStyle>;
};

export function LanguageSelect({ recent = [], ...props }: Props) {
  const { common, languages } = useText();
  const { compare } = new Intl.Collator(common.locale);
  const others = LANGUAGES.filter((lang) => !recent.includes(lang)).sort((a, b) =>
    compare(languages[a], languages[b]),
  );
  const options = [...recent, ...others].map((lang) => ({ value: lang, label: languages[lang] }));
  return <Select options={options} {...props} />;
}
