import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import { layoutDirection } from '@/services/layoutDirection';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

const allowRTL = jest.spyOn(I18nManager, 'allowRTL');
const forceRTL = jest.spyOn(I18nManager, 'forceRTL');

beforeEach(() => jest.clearAllMocks());

test.each([
  [true, 'rtl'],
  [false, 'ltr'],
])('reports a native isRTL of %s as %s', (isRTL, expected) => {
  jest.replaceProperty(I18nManager, 'isRTL', isRTL);

  expect(layoutDirection.getDirection()).toBe(expected);
});

test.each([
  ['rtl', true],
  ['ltr', false],
] as const)('sets both native flags for %s', async (direction, expected) => {
  await layoutDirection.reloadWithDirection(direction);

  expect(allowRTL).toHaveBeenCalledWith(expected);
  expect(forceRTL).toHaveBeenCalledWith(expected);
});

test('reloads once, after the flags are set', async () => {
  await layoutDirection.reloadWithDirection('rtl');

  const reloadCallOrder = jest.mocked(reloadAppAsync).mock.invocationCallOrder;
  expect(reloadCallOrder).toHaveLength(1);
  expect(reloadCallOrder[0]).toBeGreaterThan(forceRTL.mock.invocationCallOrder[0]!);
});
