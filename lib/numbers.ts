import type { Language } from '@/lib/languages';

/** Arabic-Indic, Persian and full-width digits. The low four bits of each are its value. */
const NON_WESTERN_DIGIT_PATTERN = /[\u0660-\u0669\u06F0-\u06F9\uFF10-\uFF19]/g;

export function convertToWesternDigits(text: string): string {
  return text.replace(NON_WESTERN_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) & 0xf));
}

/**
 * Formats with Western digits. Hermes on iOS cannot select a numbering system, so Arabic uses the
 * English format, whose separators are those of Arabic with Western digits.
 */
export function formatNumber(value: number, language: Language): string {
  return value.toLocaleString(language === 'ar' ? 'en' : language);
}

export function formatTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
