import { fireEvent, screen, within } from '@testing-library/react-native';
import { advanceTime, FRAME_DURATION_MS } from '@/tests/support/device';
import { getButton } from '@/tests/support/queries';

/** Presses `element`, then waits for the requests that it starts and for the render of their results. */
export async function pressElement(element: ReturnType<typeof getButton>): Promise<void> {
  fireEvent.press(element);
  await advanceTime(10);
  await advanceTime(FRAME_DURATION_MS);
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressElement(getButton(name));
}

/** Signs out from Settings or the Account screen, with the confirmation. */
export async function signOut(): Promise<void> {
  await pressButton('Sign out');
  const confirmation = within(screen.getByLabelText('Sign out?'));
  await pressElement(confirmation.getByRole('button', { name: 'Sign out' }));
}
