import { recordError } from '@react-native-firebase/crashlytics';
import { createCrashReporter } from '@/services/crashReporter';

const mockCrashlyticsHandler = jest.fn();

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => {
    ErrorUtils.setGlobalHandler(mockCrashlyticsHandler);
    return 'crashlytics';
  },
  recordError: jest.fn(),
}));

test('a caught error is recorded without the email address', () => {
  const crashReporter = createCrashReporter();

  crashReporter.reportError(new Error('No account for reader@example.com'));

  expect(recordError).toHaveBeenCalledWith('crashlytics', new Error('No account for [email]'));
});

test('an uncaught error reaches the handler of Crashlytics without the token', () => {
  createCrashReporter();

  ErrorUtils.getGlobalHandler()(new Error('Rejected Bearer token-1'), true);

  expect(mockCrashlyticsHandler).toHaveBeenCalledWith(new Error('Rejected Bearer [token]'), true);
});
