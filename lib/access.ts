import type { CaseAccess } from '@/types/api';

export function hasFullAccessAt(access: CaseAccess, timeMs: number): boolean {
  return (
    access.hasFullAccess && (!access.fullAccessUntil || Date.parse(access.fullAccessUntil) > timeMs)
  );
}
