import type { ApiClient } from '@/api/client';
import { hasErrorCode } from '@/api/errors';
import type { WeeklyUnlock } from '@/types/api';

/**
 * Resolves with the new weekly unlock state, or with null if the case was already open, which is
 * the answer to a retry after a lost response.
 */
export async function unlockCase(api: ApiClient, caseId: string): Promise<WeeklyUnlock | null> {
  try {
    return (await api.post('/unlocks', { body: { caseId } })).weeklyUnlock;
  } catch (error) {
    if (hasErrorCode(error, 'case_already_open')) return null;
    throw error;
  }
}
