import { extractEmailCode } from '@/lib/emailCode';

test.each([
  ['spaces', ' 012 789\n'],
  ['surrounding words', 'Your code is 012789. It works for 10 minutes.'],
  ['Arabic-Indic digits', '٠١٢٧٨٩'],
  ['Persian digits', '۰۱۲۷۸۹'],
  ['full-width digits', '０１２７８９'],
])('a code with %s is read as six ASCII digits', (_, text) => {
  expect(extractEmailCode(text)).toBe('012789');
});
