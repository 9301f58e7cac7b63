import { convertToWesternDigits } from '@/lib/numbers';

export const EMAIL_CODE_LENGTH = 6;

/** Returns the first `EMAIL_CODE_LENGTH` digits of typed or pasted text, in ASCII. */
export function extractEmailCode(text: string): string {
  return convertToWesternDigits(text).replace(/\D/g, '').slice(0, EMAIL_CODE_LENGTH);
}
