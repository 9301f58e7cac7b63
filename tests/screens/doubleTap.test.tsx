import { act, fireEvent } from '@testing-library/react-native';
import { testRouter } from 'expo-router/testing-library';
import { advanceTime } from '@/tests/support/device';
import { getButton } from '@/tests/support/queries';
import { renderApp } from '@/tests/support/renderApp';

test.each([
  ['/library', /^The Mary Celeste/],
  ['/case/weekly-case?chapter=1', /^Verdict/],
  ['/shelf', /^Create free account/],
  ['/settings', /^Subscription/],
  ['/settings', /^About/],
])('on %s, a double tap on %s opens one screen', async (url, name) => {
  const { getPathname } = await renderApp({ url });
  await advanceTime(50);
  const startPathname = getPathname();
  const button = getButton(name);

  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime();
  testRouter.back();

  expect(getPathname()).toBe(startPathname);
});
