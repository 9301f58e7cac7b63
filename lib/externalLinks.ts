import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import { i18n } from '@/lib/i18n';
import { showToast } from '@/lib/toast';
import type { SubscriptionDetails } from '@/types/api';

export function openExternalUrl(url: string): void {
  openURL(url).catch(() => showToast(i18n.t('common.linkFailed'), 'danger'));
}

/** The page of the store that sold the subscription, which may not be this device's store. */
export function getManageSubscriptionUrl({ store, productId }: SubscriptionDetails): string {
  if (store === 'app_store') return 'https://apps.apple.com/account/subscriptions';
  const packageName = Constants.expoConfig?.android?.package ?? '';
  const query = new URLSearchParams({ sku: productId, package: packageName });
  return `https://play.google.com/store/account/subscriptions?${query}`;
}
