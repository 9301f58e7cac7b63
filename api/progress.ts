import type { ApiClient } from '@/api/client';
import type { ReadingPosition } from '@/types/api';

export async function fetchProgress(api: ApiClient) {
  const { items } = await api.get('/progress', {});
  return items;
}

export function putProgress(api: ApiClient, position: ReadingPosition, updatedAt: string) {
  return api.put('/progress', { body: { ...position, updatedAt } });
}
