import AsyncStorage from '@react-native-async-storage/async-storage';
import { nanoid } from '@reduxjs/toolkit';
import type { Store } from '@/types/api';
import type { Billing, BillingPlan, PurchaseRequest } from '@/types/billing';

export type FakePurchaseOutcome = 'success' | 'pending' | 'cancel' | 'failure';
export type ConfirmPurchase = (request: PurchaseRequest) => Promise<FakePurchaseOutcome>;

/** The store customer's last receipt. */
const RECEIPT_STORAGE_KEY = 'dev.storeReceipt';

export const FAKE_PRICES = { yearly: 29.99, monthly: 4.99 };

/** Issues the receipts that `server/dev/receipt_verifier.py` accepts. */
export function createFakeBilling(store: Store, confirmPurchase: ConfirmPurchase): Billing {
  return {
    async getPlans() {
      const isTrialAvailable = (await AsyncStorage.getItem(RECEIPT_STORAGE_KEY)) === null;
      return (['yearly', 'monthly'] as const).map((id): BillingPlan => {
        const price = FAKE_PRICES[id];
        return { id, price, localizedPrice: `$${price}`, isTrialAvailable };
      });
    },

    async purchase(request) {
      const outcome = await confirmPurchase(request);
      if (outcome === 'failure') throw new Error('The fake store declined the payment.');
      if (outcome === 'cancel') return { status: 'cancelled' };

      const state = request.includesTrial ? 'trial' : 'paid';
      const receipt = `dev:${state}:${request.planId}:${nanoid().replaceAll('_', '-')}`;
      // A pending purchase is stored too, so that a restore simulates its approval.
      await AsyncStorage.setItem(RECEIPT_STORAGE_KEY, receipt);
      if (outcome === 'pending') return { status: 'pending' };
      return { status: 'purchased', receipt: { store, receipt } };
    },

    async restore() {
      const receipt = await AsyncStorage.getItem(RECEIPT_STORAGE_KEY);
      return receipt === null ? [] : [{ store, receipt }];
    },
  };
}
