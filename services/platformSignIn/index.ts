import { Platform } from 'react-native';
import {
  createAppleWebSignIn,
  requestNativeAppleCredential,
} from '@/services/platformSignIn/apple';
import { createGoogleSignIn } from '@/services/platformSignIn/google';
import type { PlatformSignIn } from '@/types/services';

type PlatformSignInSettings = {
  apiUrl: string;
  appleServicesId?: string;
  googleAndroidClientId?: string;
  googleIosClientId?: string;
};

export function createPlatformSignIn({
  apiUrl,
  appleServicesId,
  googleAndroidClientId,
  googleIosClientId,
}: PlatformSignInSettings): PlatformSignIn {
  if (Platform.OS === 'ios') {
    return {
      apple: requestNativeAppleCredential,
      google: googleIosClientId ? createGoogleSignIn(googleIosClientId) : null,
    };
  }
  return {
    apple: appleServicesId ? createAppleWebSignIn(appleServicesId, apiUrl) : null,
    google: googleAndroidClientId ? createGoogleSignIn(googleAndroidClientId) : null,
  };
}
