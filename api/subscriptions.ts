import type { ApiClient } from '@/api/client';
import type { StoreReceipt } from '@/types/api';

export function postReceipt(api: ApiClient, { store, receipt }: StoreReceipt) {
  return api.post('/subscriptions/receipt', { body: { store, receipt } });
}
