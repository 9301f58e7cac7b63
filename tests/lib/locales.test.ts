import { i18n } from '@/lib/i18n';
import { LANGUAGES, type Language } from '@/lib/languages';
import { RESOURCES } from '@/locales';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
// Arabic expresses these quantities with the noun's form alone.
const ARABIC_IMPLICIT_COUNT_PATTERN = /_(zero|one|two)$/;

function flattenStrings(node: unknown, path: string[] = []): [string, string][] {
  if (typeof node === 'string') return [[path.join('.'), node]];
  return Object.entries(node as object).flatMap(([key, child]) =>
    flattenStrings(child, [...path, key])
  );
}

function getStrings(language: Language) {
  return Object.fromEntries(flattenStrings(RESOURCES[language].translation));
}

function getPlaceholders(text = '') {
  return new Set(text.match(/{{.+?}}/g));
}

const englishStrings = getStrings('en');

describe.each(LANGUAGES)('the strings of %s', (language) => {
  const strings = getStrings(language);

  test('have exactly the English keys, with every plural form of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = Object.keys(englishStrings).flatMap((key) =>
      PLURAL_SUFFIX_PATTERN.test(key)
        ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`))
        : [key]
    );

    expect(Object.keys(strings).sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  test('have the placeholders of the English strings', () => {
    const mismatchedKeys = Object.keys(strings).filter((key) => {
      const actual = getPlaceholders(strings[key]);
      const expected = getPlaceholders(
        englishStrings[key.replace(PLURAL_SUFFIX_PATTERN, '_other')]
      );
      const isCountOptional = language === 'ar' && ARABIC_IMPLICIT_COUNT_PATTERN.test(key);
      const isRequired = (name: string) => !(isCountOptional && name.startsWith('{{count'));
      return (
        [...actual].some((name) => !expected.has(name)) ||
        [...expected].filter(isRequired).some((name) => !actual.has(name))
      );
    });

    expect(mismatchedKeys).toEqual([]);
  });

  test('are not empty', () => {
    expect(Object.keys(strings).filter((key) => !strings[key]?.trim())).toEqual([]);
  });
});

// Android takes a text's direction from its first letter outside the isolated values.
test('an Arabic string with a placeholder starts with an Arabic letter or a right-to-left mark', () => {
  const leftToRightKeys = Object.entries(getStrings('ar'))
    .filter(([, text]) => getPlaceholders(text).size > 0)
    .filter(([, text]) => !/^[^a-z]*[ء-ي\u200f]/i.test(text.replace(/{{.+?}}/g, '')))
    .map(([key]) => key);

  expect(leftToRightKeys).toEqual([]);
});

describe('interpolation', () => {
  test.each([
    ['ru', 1, '1 глава'],
    ['ru', 3, '3 главы'],
    ['ru', 5, '5 глав'],
    ['ru', 21, '21 глава'],
    ['ar', 2, 'فصلان'],
    ['ar', 5, '\u20685\u2069 فصول'],
    ['ar', 11, '\u206811\u2069 فصلًا'],
    ['ja', 1, '全1章'],
  ])('selects the plural form of %s for %d', (language, count, expected) => {
    expect(i18n.t('case.chapterCount', { lng: language, count })).toBe(expected);
  });

  test.each([
    ['en', '1,234.5'],
    ['ar', '1,234.5'],
    ['de', '1.234,5'],
    ['ru', '1\u00a0234,5'],
  ])('formats a number in %s with Western digits', (language, expected) => {
    expect(i18n.t('caseFile.map.meters', { lng: language, value: 1234.5 })).toContain(expected);
  });

  test('isolates a Latin value inside an Arabic sentence', () => {
    const message = i18n.t('signIn.codeMessage', { lng: 'ar', email: '1st@example.com' });

    expect(message).toContain('\u20681st@example.com\u2069.');
  });

  test('does not group the digits of a year', () => {
    expect(i18n.t('case.setting', { lng: 'de', location: 'Ural', year: 1959 })).toBe('Ural, 1959');
  });
});
