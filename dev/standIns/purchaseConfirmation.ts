import { requestChoice } from '@/dev/standIns/choiceDialog';
import {
  FAKE_PRICES,
  type ConfirmPurchase,
  type FakePurchaseOutcome,
} from '@/dev/standIns/fakeBilling';

/** Appears in place of the store's payment sheet. */
export const confirmPurchaseInDialog: ConfirmPurchase = async ({ planId, includesTrial }) => {
  const price = `$${FAKE_PRICES[planId]} ${planId}`;
  const outcome = await requestChoice<FakePurchaseOutcome>({
    title: 'Test store',
    message: `True Crime Story Premium: ${includesTrial ? `7 days free, then ${price}` : price}. No money is charged.`,
    choices: [
      { value: 'success', label: 'Confirm purchase', description: 'The payment succeeds' },
      { value: 'pending', label: 'Ask for approval', description: 'Pending until you restore' },
      { value: 'failure', label: 'Decline payment', description: 'The payment fails' },
    ],
  });
  return outcome ?? 'cancel';
};
