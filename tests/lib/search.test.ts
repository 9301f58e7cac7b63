import { filterByTitle } from '@/lib/search';

test.each([
  ['letter case', 'The Dark Light', 'DARK'],
  ['accents in the title', 'Eilean Mòr', 'mor'],
  ['accents in the query', 'The Mary Celeste', 'céleste'],
  ['word order and extra spaces', 'The Mary Celeste', ' celeste  mary '],
])('ignores %s', (_, title, query) => {
  const items = [{ title }, { title: 'Flight 305' }];

  expect(filterByTitle(items, query)).toEqual([{ title }]);
});

test('keeps every item for a blank query', () => {
  const items = [{ title: 'Flight 305' }];

  expect(filterByTitle(items, '  ')).toEqual(items);
});
