import { useTranslation } from 'react-i18next';
import {
  DEFAULT_LANGUAGE,
  getWritingDirection,
  isLanguage,
  type Language,
  type WritingDirection,
} from '@/lib/languages';
import { selectContentLanguage } from '@/store/downloads/contentVersion';
import { useAppSelector } from '@/store/hooks';

/** Returns the language of the interface. */
export function useLanguage(): Language {
  const { language } = useTranslation().i18n;
  return isLanguage(language) ? language : DEFAULT_LANGUAGE;
}

/** Returns the language in which cases are requested. */
export function useContentLanguage(): Language {
  return useAppSelector(selectContentLanguage);
}

export function useWritingDirection(): WritingDirection {
  return getWritingDirection(useLanguage());
}

export function useIsRightToLeft(): boolean {
  return useWritingDirection() === 'rtl';
}
