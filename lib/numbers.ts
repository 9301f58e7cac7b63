import type { Language } from '@/lib/languages';

/**
 * Formats with Western digits. Hermes on iOS cannot select a numbering system, so Arabic uses the
 * English format, whose separators are those of Arabic with Western digits.
 */
export function formatNumber(value: number, language: Language): string {
  return value.toLocaleString(language === 'ar' ? 'en' : language);
}
