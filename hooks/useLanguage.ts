import { useTranslation } from 'react-i18next';
import { DEFAULT_LANGUAGE, getWritingDirection, isLanguage, type Language } from '@/lib/languages';

/** Returns the language of the interface. */
export function useLanguage(): Language {
  const { language } = useTranslation().i18n;
  return isLanguage(language) ? language : DEFAULT_LANGUAGE;
}

export function useIsRightToLeft(): boolean {
  return getWritingDirection(useLanguage()) === 'rtl';
}
