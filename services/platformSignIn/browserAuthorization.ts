import type { AuthRequest } from 'expo-auth-session';
import { openAuthSessionAsync } from 'expo-web-browser';

/** The OAuth errors with which Google and Apple report that the reader declined. */
const CANCELLATION_ERRORS = ['access_denied', 'user_cancelled_authorize'];

/**
 * Resolves with the parameters of the redirect to `returnUrl`, or with null if the reader cancels.
 * `AuthRequest.promptAsync` cannot wait for a URL other than the request's `redirectUri`.
 */
export async function authorizeInBrowser(
  request: AuthRequest,
  { authorizationEndpoint, returnUrl }: { authorizationEndpoint: string; returnUrl: string }
): Promise<Record<string, string> | null> {
  const authorizationUrl = await request.makeAuthUrlAsync({ authorizationEndpoint });
  const browserResult = await openAuthSessionAsync(authorizationUrl, returnUrl);
  if (browserResult.type !== 'success') return null;

  const result = request.parseReturnUrl(browserResult.url);
  if (result.type === 'success') return result.params;
  const errorCode = result.type === 'error' ? result.error?.code : undefined;
  if (errorCode && CANCELLATION_ERRORS.includes(errorCode)) return null;
  throw new Error(`Authorization at ${authorizationEndpoint} failed with ${errorCode}.`);
}
