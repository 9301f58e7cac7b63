/** Where the server's `/auth/apple/callback` sends the browser. */
export const APPLE_RETURN_URL = 'truecrimestory://auth/apple';
/** Google's redirect URL is the application ID, as a scheme, followed by this. */
export const GOOGLE_REDIRECT_SUFFIX = ':/oauthredirect';

export function isSignInRedirect(url: string): boolean {
  const [baseUrl = ''] = url.split(/[?#]/);
  return baseUrl === APPLE_RETURN_URL || baseUrl.endsWith(GOOGLE_REDIRECT_SUFFIX);
}
