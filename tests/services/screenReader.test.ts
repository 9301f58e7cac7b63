import { AccessibilityInfo } from 'react-native';
import { screenReader } from '@/services/screenReader';

const isScreenReaderEnabled = jest.mocked(AccessibilityInfo.isScreenReaderEnabled);
const addEventListener = AccessibilityInfo.addEventListener as jest.Mock;

test('reports the current state', async () => {
  isScreenReaderEnabled.mockResolvedValueOnce(true);

  const isEnabled = await new Promise((resolve) => screenReader.watchEnabled(resolve));

  expect(isEnabled).toBe(true);
});

test('subscribes the listener to later changes', () => {
  const listener = jest.fn();

  screenReader.watchEnabled(listener);

  expect(addEventListener).toHaveBeenCalledWith('screenReaderChanged', listener);
});

test('removes its subscription', () => {
  const remove = jest.fn();
  addEventListener.mockReturnValueOnce({ remove });
  const unsubscribe = screenReader.watchEnabled(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalled();
});
