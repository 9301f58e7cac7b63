import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { createCrashReporter } from '@/services/crashReporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const crashlytics = {} as ReturnType<typeof getCrashlytics>;
const crashlyticsHandler = jest.fn();

jest.mocked(getCrashlytics).mockImplementation(() => {
  ErrorUtils.setGlobalHandler(crashlyticsHandler);
  return crashlytics;
});

test('a caught error is recorded without the email address', () => {
  const crashReporter = createCrashReporter();

  crashReporter.reportError(new Error('No account for reader@example.com'));

  expect(recordError).toHaveBeenCalledWith(crashlytics, new Error('No account for [email]'));
});

test('an uncaught error reaches the handler of Crashlytics without the token', () => {
  createCrashReporter();

  ErrorUtils.getGlobalHandler()(new Error('Rejected Bearer token-1'), true);

  expect(crashlyticsHandler).toHaveBeenCalledWith(new Error('Rejected Bearer [token]'), true);
});
