import { formatPartialDate } from '@/lib/partialDate';

test.each([
  ['1900-12-26', 'en', '26 December 1900'],
  ['1959-05', 'en', 'May 1959'],
  ['1885', 'en', '1885'],
  ['1900-12-26', 'de', '26. Dezember 1900'],
  ['1959-05', 'ja', '1959年5月'],
  ['1900-12-26', 'ar', '26 ديسمبر 1900'],
] as const)('%s in %s is formatted as %s', (isoDate, language, expected) => {
  expect(formatPartialDate(isoDate, language)).toBe(expected);
});
