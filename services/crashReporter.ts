import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { redactError } from '@/lib/redaction';
import type { CrashReporter } from '@/types/services';

/** Starts Crashlytics, which from then on also reports uncaught errors and native crashes. */
export function createCrashReporter(): CrashReporter {
  const crashlytics = getCrashlytics();

  // getCrashlytics has installed a global handler that would send each message unredacted.
  const crashlyticsHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => crashlyticsHandler(redactError(error), isFatal));

  return { reportError: (error) => recordError(crashlytics, redactError(error)) };
}
