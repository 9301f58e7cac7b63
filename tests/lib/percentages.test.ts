import { calculatePercentages } from '@/lib/percentages';

test.each([
  ['exact shares', [3, 1, 0], [75, 25, 0]],
  ['shares that round down to 99', [1, 1, 1], [34, 33, 33]],
  ['shares that round up to 101', [4, 1, 1], [67, 17, 16]],
  ['unequal remainders', [1, 2], [33, 67]],
  ['an option without votes', [0, 1, 1, 1], [0, 34, 33, 33]],
])('sums to 100 for %s', (_, counts, expectedPercentages) => {
  expect(calculatePercentages(counts)).toEqual(expectedPercentages);
});

test('returns zeros when there are no votes', () => {
  expect(calculatePercentages([0, 0])).toEqual([0, 0]);
});
