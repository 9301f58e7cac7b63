export const EMAIL_CODE_LENGTH = 6;

/** ASCII, Arabic-Indic, Persian and full-width digits. The low four bits of each are its value. */
const DIGIT_PATTERN = /[0-9\u0660-\u0669\u06F0-\u06F9\uFF10-\uFF19]/g;

/** Returns the first `EMAIL_CODE_LENGTH` digits of typed or pasted text, in ASCII. */
export function extractEmailCode(text: string): string {
  const digits = text.match(DIGIT_PATTERN) ?? [];
  return digits
    .slice(0, EMAIL_CODE_LENGTH)
    .map((digit) => digit.charCodeAt(0) & 0xf)
    .join('');
}
