import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';
import { renderApp } from '@/tests/support/renderApp';

const FIELD_TOP = 500;
/** The close button and its margins. The test device has no top inset. */
const NAVIGATION_HEIGHT = 60;

function focusFieldAt(top: number): void {
  const measureLayout = (_: unknown, onMeasure: (left: number, top: number) => void) =>
    onMeasure(0, top);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({ measureLayout } as never);
}

test('the focused sign-in field scrolls into view once the keyboard is shown', async () => {
  await renderApp({ url: '/sign-in' });
  focusFieldAt(FIELD_TOP);

  await act(async () =>
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 500, height: 344 } })
  );

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: FIELD_TOP - NAVIGATION_HEIGHT });
});
