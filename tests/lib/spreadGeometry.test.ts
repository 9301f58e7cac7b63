import { getSpreadGeometry } from '@/lib/spread/geometry';

test.each([600, 601, 690, 820, 1180, 1366])('two pages at %i dp clear a 48 dp hinge', (width) => {
  const { columnCount, textWidth, outerMargin } = getSpreadGeometry(width, 18);

  expect(columnCount).toBe(2);
  expect(width - 2 * (textWidth + outerMargin)).toBeGreaterThanOrEqual(48);
});

test('has one column when two would make the lines too short', () => {
  expect(getSpreadGeometry(690, 28)).toEqual({ columnCount: 1, textWidth: 602, outerMargin: 44 });
});
