import { registerApp } from '@/registerApp';
import { registerBackgroundTask } from '@/services/backgroundTask';
import { deviceServices } from '@/services/deviceServices';
import { createPlatformSignIn } from '@/services/platformSignIn';
import { createPushService } from '@/services/pushService';
import { refreshInBackground } from '@/store/backgroundRefresh';
import type { Services } from '@/types/services';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const linkHost = process.env.EXPO_PUBLIC_LINK_HOST;
if (!apiUrl || !linkHost) {
  throw new Error('The release bundle needs EXPO_PUBLIC_API_URL and EXPO_PUBLIC_LINK_HOST.');
}

// Importing Firebase throws unless it is linked. The bundler removes the branch that is not taken.
const crashReporter = process.env.EXPO_PUBLIC_GOOGLE_SERVICES_JSON
  ? // eslint-disable-next-line @typescript-eslint/no-require-imports
    require('@/services/crashReporter').createCrashReporter()
  : null;

const services: Services = {
  ...deviceServices,
  apiUrl,
  // There is no store adapter, so the Paywall says that purchases are unavailable.
  billing: null,
  crashReporter,
  linkOrigin: `https://${linkHost}`,
  platformSignIn: createPlatformSignIn({
    apiUrl,
    appleServicesId: process.env.EXPO_PUBLIC_APPLE_SERVICES_ID,
    googleAndroidClientId: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
    googleIosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  }),
  pushService: createPushService(),
};

registerApp(services);
void registerBackgroundTask(() => refreshInBackground(services));
