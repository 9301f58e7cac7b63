import { getLocales } from 'expo-localization';
import { DEFAULT_LANGUAGE, isLanguage, type Language } from '@/lib/languages';

/** Returns the first of the device's preferred languages that the app has. */
export function getDeviceLanguage(): Language {
  const languageCodes = getLocales().map(({ languageCode }) => languageCode);
  return languageCodes.find(isLanguage) ?? DEFAULT_LANGUAGE;
}
