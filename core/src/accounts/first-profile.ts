import { languageSchema, type Language } from '../languages';
import { DEFAULT_PROFILE, profileSchema, type Profile } from '../profile';

/** Other codes that phones report for our languages. */
const ALIASES: Record<string, Language> = { no: 'nb', nn: 'nb', fil: 'tl', iw: 'he', in: 'id' };

/** Where onboarding starts, given the device's languages in order of preference. */
export function firstProfile(languageCodes: string[], timezone: string | null): Profile {
  const [nativeLang = DEFAULT_PROFILE.nativeLang] = languageCodes.flatMap(
    (code) => ALIASES[code] ?? languageSchema.safeParse(code).data ?? [],
  );
  return {
    ...DEFAULT_PROFILE,
    nativeLang,
    targetLang: nativeLang === 'en' ? DEFAULT_PROFILE.targetLang : 'en',
    timezone: profileSchema.shape.timezone.catch(DEFAULT_PROFILE.timezone).parse(timezone),
  };
}
