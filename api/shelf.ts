import type { ApiClient } from '@/api/client';
import type { ShelfChange } from '@/types/api';

export async function fetchShelfItems(api: ApiClient) {
  const { items } = await api.get('/shelf', {});
  return items;
}

export function sendShelfChange(
  api: ApiClient,
  { caseId, isDeleted }: ShelfChange,
  updatedAt: string
) {
  const path = { case_id: caseId };
  return isDeleted
    ? api.delete('/shelf/{case_id}', { path, query: { updatedAt } })
    : api.put('/shelf/{case_id}', { path, body: { updatedAt } });
}
