import { getColumnCount } from '@/lib/caseGrid';

test.each([
  [320, 2],
  [690, 3],
  [1366, 4],
])('a Library that is %i dp wide has %i columns', (windowWidth, expectedCount) => {
  expect(getColumnCount(windowWidth)).toBe(expectedCount);
});
