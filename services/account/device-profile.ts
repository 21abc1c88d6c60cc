import { firstProfile, type Profile } from '@wordwren/core';
import { getCalendars, getLocales } from 'expo-localization';

/** A first guess at the user's answers, from the device's languages and time zone. */
export function deviceProfile(): Profile {
  const languageCodes = getLocales().flatMap(({ languageCode }) => languageCode ?? []);
  return firstProfile(languageCodes, getCalendars()[0].timeZone);
}
