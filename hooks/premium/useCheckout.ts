import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useDataLayer } from '@/providers/data';
import type { DataContext } from '@/store/dataContext';
import { useAppSelector } from '@/store/hooks';
import { submitReceipts, type ReceiptOutcome } from '@/store/receipts';
import { selectHasQueuedReceipt } from '@/store/receiptsSlice';
import { selectSignedInUserId } from '@/store/sessionSlice';
import type { Billing, BillingPlan } from '@/types/billing';

type CheckoutAction = { type: 'purchase'; plan: BillingPlan } | { type: 'restore' };
type CheckoutOutcome = ReceiptOutcome | 'cancelled' | 'nothingToRestore';

export type CheckoutNoticeName =
  Exclude<CheckoutOutcome, 'premium'> | 'purchaseFailed' | 'restoreFailed';
export type Checkout = ReturnType<typeof useCheckout>;

async function runAction(
  context: DataContext,
  billing: Billing,
  userId: string,
  action: CheckoutAction
): Promise<CheckoutOutcome> {
  if (action.type === 'restore') {
    const receipts = await billing.restore();
    return receipts.length > 0 ? submitReceipts(context, userId, receipts) : 'nothingToRestore';
  }
  const { id: planId, isTrialAvailable: includesTrial } = action.plan;
  const result = await billing.purchase({ planId, userId, includesTrial });
  if (result.status !== 'purchased') return result.status;
  return submitReceipts(context, userId, [result.receipt]);
}

/** Purchases and restores, one at a time. `notice` describes a result other than Premium. */
export function useCheckout(billing: Billing) {
  const dataLayer = useDataLayer();
  const signedInUserId = useAppSelector(selectSignedInUserId);
  const hasQueuedReceipt = useAppSelector(selectHasQueuedReceipt);
  const mutation = useMutation({
    mutationFn: ({ userId, action }: { userId: string; action: CheckoutAction }) =>
      runAction(dataLayer, billing, userId, action),
    onSuccess: (outcome) => {
      if (outcome === 'unsent') dataLayer.synchronizer.synchronizeLater();
    },
  });
  const actionType = mutation.variables?.action.type;

  // The action does not resume after the sign-in: the account may have Premium, or no trial left.
  function startAction(action: CheckoutAction): void {
    if (signedInUserId === null) {
      router.navigate('/sign-in');
    } else {
      mutation.mutate({ userId: signedInUserId, action });
    }
  }

  function getNotice(): CheckoutNoticeName | null {
    const { data: outcome, isPending, isError } = mutation;
    if (isPending) return null;
    if (isError) return actionType === 'restore' ? 'restoreFailed' : 'purchaseFailed';
    if (hasQueuedReceipt && outcome !== 'pending') return 'unsent';
    // An `unsent` outcome without a queued receipt was resolved by a retry.
    return !outcome || outcome === 'premium' || outcome === 'unsent' ? null : outcome;
  }

  return {
    notice: getNotice(),
    runningAction: mutation.isPending ? actionType : undefined,
    purchasePlan: (plan: BillingPlan) => startAction({ type: 'purchase', plan }),
    restorePurchases: () => startAction({ type: 'restore' }),
    resendReceipts: dataLayer.synchronizer.synchronizeNow,
  };
}
