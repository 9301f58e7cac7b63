import { hasPremium } from '@/lib/subscription';
import type { CaseAccess, Profile } from '@/types/api';

/** Past `fullAccessUntil`, a renewing subscriber keeps access for as long as `hasPremium` allows. */
export function hasFullAccessAt(
  { hasFullAccess, fullAccessUntil }: CaseAccess,
  timeMs: number,
  profile?: Profile
): boolean {
  const hasExpired = !!fullAccessUntil && Date.parse(fullAccessUntil) <= timeMs;
  return hasFullAccess && (!hasExpired || (!!profile && hasPremium(profile, timeMs)));
}
