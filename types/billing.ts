import type { StoreReceipt, SubscriptionPlan } from '@/types/api';

export type BillingPlan = {
  id: SubscriptionPlan;
  /** The price of one period in the store's currency, for comparing plans. */
  price: number;
  /** The same price as the store formats it for the customer. */
  localizedPrice: string;
  /** Whether the store offers this customer the 7-day trial. */
  isTrialAvailable: boolean;
};

export type PurchaseRequest = {
  planId: SubscriptionPlan;
  /** Passed to the store as `appAccountToken` or `obfuscatedAccountId`. */
  userId: string;
  includesTrial: boolean;
};

export type PurchaseResult =
  | { status: 'purchased'; receipt: StoreReceipt }
  /** The payment awaits approval. The store notifies the server when it completes. */
  | { status: 'pending' }
  | { status: 'cancelled' };

/** The device's app store. Every method rejects when the store reports a failure. */
export type Billing = {
  getPlans: () => Promise<BillingPlan[]>;
  purchase: (request: PurchaseRequest) => Promise<PurchaseResult>;
  /** Resolves with the receipts of the store customer's subscriptions. */
  restore: () => Promise<StoreReceipt[]>;
};
