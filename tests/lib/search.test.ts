import { filterByTitle } from '@/lib/search';

test.each([
  ['letter case', 'The Dark Light', 'DARK'],
  ['accents in the title', 'Eilean Mòr', 'mor'],
  ['accents in the query', 'The Mary Celeste', 'céleste'],
  ['word order and extra spaces', 'The Mary Celeste', ' celeste  mary '],
  ['a typographic apostrophe in the title', 'The Keeper’s Log', "keeper's"],
  ['a typographic apostrophe in the query', "The Keeper's Log", 'keeper’s'],
  ['Arabic vowel marks', 'المَنارةُ المُطفأة', 'المنارة'],
  ['the hamza on an alef', 'إشارة أخيرة', 'اشارة اخيرة'],
  ['the madda and the wasla on an alef', 'آخر ٱلحراس', 'اخر الحراس'],
  ['the tatweel', 'المنارة', 'المنـــارة'],
  ['the dots of a final Arabic letter', 'سفينة بلا مرسى', 'سفينه مرسي'],
  ['ё in the title', 'Перевал тёмной горы', 'темной'],
  ['ё in the query', 'Черный ящик', 'ЧЁРНЫЙ'],
  ['ß in the title', 'Die Straße', 'STRASSE'],
  ['ß in the query', 'Das Schloss', 'schloß'],
  ['katakana in the title', 'ディアトロフ峠', 'でぃあとろふ'],
  ['katakana in the query', '消えた灯', '消エタ'],
  ['half-width kana', 'ディアトロフ峠', 'ﾃﾞｨｱﾄﾛﾌ'],
  ['full-width letters and spaces', 'D. B. Cooper', 'ｃｏｏｐｅｒ　ｂ'],
  ['Arabic-Indic digits', 'الرحلة 19', '١٩'],
])('ignores %s', (_, title, query) => {
  const items = [{ title }, { title: 'Flight 305' }];

  expect(filterByTitle(items, query)).toEqual([{ title }]);
});

test('keeps every item for a blank query', () => {
  const items = [{ title: 'Flight 305' }];

  expect(filterByTitle(items, '  ')).toEqual(items);
});

test('distinguishes a voiced kana from its unvoiced form', () => {
  expect(filterByTitle([{ title: 'ガラス' }], 'か')).toEqual([]);
});
