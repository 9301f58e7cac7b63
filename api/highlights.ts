import type { ApiClient } from '@/api/client';
import type { HighlightChange } from '@/types/api';

export async function fetchHighlights(api: ApiClient) {
  const { items } = await api.get('/highlights', {});
  return items;
}

export function putHighlight(
  api: ApiClient,
  { id, chapterId, start, end, quote, isDeleted }: HighlightChange,
  updatedAt: string
) {
  return api.put('/highlights', {
    body: { id, chapterId, start, end, quote, isDeleted, updatedAt },
  });
}
