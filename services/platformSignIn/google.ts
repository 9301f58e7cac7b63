import { applicationId } from 'expo-application';
import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import { GOOGLE_REDIRECT_SUFFIX } from '@/lib/signInRedirects';
import { authorizeInBrowser } from '@/services/platformSignIn/browserAuthorization';
import type { RequestCredential } from '@/types/services';

const AUTHORIZATION_ENDPOINT = 'https://accounts.google.com/o/oauth2/v2/auth';
const TOKEN_ENDPOINT = 'https://oauth2.googleapis.com/token';

/** The authorization code flow with PKCE, which needs no client secret. */
export function createGoogleSignIn(clientId: string): RequestCredential {
  return async (nonceHash) => {
    const redirectUri = `${applicationId}${GOOGLE_REDIRECT_SUFFIX}`;
    const request = new AuthRequest({
      clientId,
      redirectUri,
      scopes: ['openid', 'email'],
      prompt: Prompt.SelectAccount,
      usePKCE: true,
      extraParams: { nonce: nonceHash },
    });
    const parameters = await authorizeInBrowser(request, {
      authorizationEndpoint: AUTHORIZATION_ENDPOINT,
      returnUrl: redirectUri,
    });
    if (!parameters) return null;

    const { code } = parameters;
    const { codeVerifier } = request;
    if (!code || !codeVerifier) throw new Error('The PKCE exchange needs code and codeVerifier.');
    const { idToken } = await exchangeCodeAsync(
      { clientId, redirectUri, code, extraParams: { code_verifier: codeVerifier } },
      { tokenEndpoint: TOKEN_ENDPOINT }
    );
    if (!idToken) throw new Error("Google's token response has no id_token.");
    return { identityToken: idToken };
  };
}
