import type { QueryKey } from '@tanstack/react-query';
import { createCasesQuery } from '@/api/cases';
import { createScheduleQuery } from '@/api/schedule';
import type { DataContext } from '@/store/dataContext';
import type { CaseAccess } from '@/types/api';

const GUEST_ACCESS: CaseAccess = {
  badge: 'free_preview',
  hasFullAccess: false,
  fullAccessUntil: null,
};

/** Removes every cached response but the schedule and the case list, which loses its access data. */
export async function clearAccountQueries({ store, api, queryCache }: DataContext): Promise<void> {
  const retainedQueryKeys: QueryKey[] = [createScheduleQuery(api).queryKey];
  const { queryKey } = createCasesQuery(api, store.getState().preferences.language);
  await queryCache.queryClient.cancelQueries();
  const caseList = await queryCache.readQueryData(queryKey);
  if (caseList) {
    const items = caseList.items.map((summary) => ({ ...summary, access: GUEST_ACCESS }));
    // If this write fails, the stored list still has the account's access and is removed.
    await queryCache.writeQueryData(queryKey, { items }).then(
      () => retainedQueryKeys.push(queryKey),
      () => undefined
    );
  }
  await queryCache.clearQueries(retainedQueryKeys);
}
