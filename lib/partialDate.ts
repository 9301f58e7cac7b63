import type { Language } from '@/lib/languages';
import { convertToWesternDigits } from '@/lib/numbers';

/** Formats an ISO 8601 day, month or year (`1900-12-26`, `1959-05`, `1885`) at its own precision. */
export function formatPartialDate(isoDate: string, language: Language): string {
  const [, month, day] = isoDate.split('-');
  // The English stories write the day before the month.
  const locale = language === 'en' ? 'en-GB' : language;
  const text = new Intl.DateTimeFormat(`${locale}-u-ca-gregory`, {
    // A date-only string parses as midnight UTC.
    timeZone: 'UTC',
    year: 'numeric',
    ...(month && { month: 'long' }),
    ...(day && { day: 'numeric' }),
  }).format(new Date(isoDate));
  // Hermes on iOS cannot select a numbering system.
  return convertToWesternDigits(text);
}
