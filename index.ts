import { registerApp } from '@/registerApp';
import { deviceServices } from '@/services/deviceServices';
import { createPlatformSignIn } from '@/services/platformSignIn';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL must be set when the release bundle is built.');
}

registerApp({
  ...deviceServices,
  apiUrl,
  // There is no store adapter, so the Paywall says that purchases are unavailable.
  billing: null,
  platformSignIn: createPlatformSignIn({
    apiUrl,
    appleServicesId: process.env.EXPO_PUBLIC_APPLE_SERVICES_ID,
    googleAndroidClientId: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
    googleIosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  }),
});
