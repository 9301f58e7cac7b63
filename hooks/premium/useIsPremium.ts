import { useProfile } from '@/hooks/useProfile';
import { useServerMinute } from '@/hooks/useServerMinute';
import { hasPremium } from '@/lib/subscription';

export function useIsPremium(): boolean {
  const { data: profile } = useProfile();
  const now = useServerMinute();
  return !!profile && hasPremium(profile, now);
}
