import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from '@/tests/support/device';
import { getButton } from '@/tests/support/queries';

export async function submitEmail(email = 'reader@example.com'): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('Email address'), email);
  fireEvent.press(getButton('Continue with email'));
  await advanceTime(10);
}

/** Enters the text in one change, as paste and autofill do. */
export async function enterCode(text = '123456'): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('6-digit code'), text);
  await advanceTime(10);
}

/** Completes the sign-in screen, which must be open. */
export async function signInWithEmail(): Promise<void> {
  await submitEmail();
  await enterCode();
}
