import { en, type Catalogue } from '@/constants/text/en';
import { es } from '@/constants/text/es';
import { useSettingsStore } from '@/stores/settings-store';

/** The UI text in the user's native language, or else in English. */
export function useText(): Catalogue {
  return useSettingsStore(({ profile }) => (profile.nativeLang === 'es' ? es : en));
}
