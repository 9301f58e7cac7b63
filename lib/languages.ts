export const LANGUAGES = ['en', 'ar', 'ja', 'ru', 'de'] as const;

export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_LANGUAGE: Language = 'en';

export type WritingDirection = 'ltr' | 'rtl';

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  ar: 'العربية',
  ja: '日本語',
  ru: 'Русский',
  de: 'Deutsch',
};

export function isLanguage(code: string | null | undefined): code is Language {
  return LANGUAGES.some((language) => language === code);
}

export function getWritingDirection(language: Language): WritingDirection {
  return language === 'ar' ? 'rtl' : 'ltr';
}
