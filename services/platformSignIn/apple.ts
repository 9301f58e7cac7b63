import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { AuthRequest } from 'expo-auth-session';
import { APPLE_RETURN_URL } from '@/lib/signInRedirects';
import { authorizeInBrowser } from '@/services/platformSignIn/browserAuthorization';
import type { PlatformCredential, RequestCredential } from '@/types/services';

const AUTHORIZATION_ENDPOINT = 'https://appleid.apple.com/auth/authorize';

/** Without the code, the server could not revoke Apple's token when the account is deleted. */
function createCredential(
  identityToken?: string | null,
  authorizationCode?: string | null
): PlatformCredential {
  if (!identityToken || !authorizationCode) {
    throw new Error("Apple's response lacks identityToken or authorizationCode.");
  }
  return { identityToken, authorizationCode };
}

export const requestNativeAppleCredential: RequestCredential = async (nonceHash) => {
  try {
    const { identityToken, authorizationCode } = await signInAsync({
      requestedScopes: [AppleAuthenticationScope.EMAIL],
      nonce: nonceHash,
    });
    return createCredential(identityToken, authorizationCode);
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
};

/** Apple posts its response to the server, which redirects the browser to the app. */
export function createAppleWebSignIn(servicesId: string, apiUrl: string): RequestCredential {
  return async (nonceHash) => {
    const request = new AuthRequest({
      clientId: servicesId,
      redirectUri: `${apiUrl}/auth/apple/callback`,
      responseType: 'code id_token',
      scopes: ['email'],
      usePKCE: false,
      extraParams: { nonce: nonceHash, response_mode: 'form_post' },
    });
    const parameters = await authorizeInBrowser(request, {
      authorizationEndpoint: AUTHORIZATION_ENDPOINT,
      returnUrl: APPLE_RETURN_URL,
    });
    return parameters && createCredential(parameters.id_token, parameters.code);
  };
}
