import { fireEvent, type screen } from '@testing-library/react-native';

/** Reports the size that a device would measure, since Jest lays nothing out. */
export function emitLayout(
  element: ReturnType<typeof screen.getByTestId>,
  height: number | undefined,
  width = 390
): void {
  fireEvent(element, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width, height } } });
}
