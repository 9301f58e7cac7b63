import { isSignInRedirect } from '@/lib/signInRedirects';

/** Android delivers a sign-in redirect to the router too, which has no screen for it. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }) {
  if (!isSignInRedirect(path)) return path;
  // null keeps the current screen.
  return initial ? '/' : null;
}
