import { fireEvent, screen } from '@testing-library/react-native';
import { UNLOCK_RESULT } from '@/dev/standIns/api/caseFileData';
import { throwApiError } from '@/dev/standIns/api/defaultHandlers';
import { createFakeBilling, type FakePurchaseOutcome } from '@/dev/standIns/fakeBilling';
import { renderCaseFile } from '@/tests/support/caseFile';
import { advanceTime, emitAppStateChange, QUERY_RETRY_DURATION_MS } from '@/tests/support/device';
import { pressButton, pressElement } from '@/tests/support/interactions';
import { acceptReceipts, createSubscriberApi } from '@/tests/support/premium';
import { createApiWithProfile, setProfile } from '@/tests/support/profile';
import { getButton } from '@/tests/support/queries';
import { renderApp, type RenderAppOptions } from '@/tests/support/renderApp';
import { signInWithEmail } from '@/tests/support/signInSteps';

const RECEIPT_ROUTE = 'POST /subscriptions/receipt';
const START_TRIAL = 'Start 7-day free trial';
const PREMIUM_TITLE = 'Every file is open';

function createBilling(outcome: FakePurchaseOutcome = 'success') {
  return createFakeBilling('app_store', async () => outcome);
}

async function renderPaywall(options?: RenderAppOptions) {
  const app = await renderApp({ url: '/paywall', isSignedIn: true, ...options });
  acceptReceipts(app.api);
  return app;
}

describe('plans', () => {
  test("show the store's prices, with the yearly plan selected", async () => {
    await renderPaywall();

    expect(screen.getByRole('radio', { name: 'Yearly, $29.99 / year, Save 49%' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Monthly, $4.99 / month' })).not.toBeChecked();
  });

  test('the renewal terms follow the selection', async () => {
    await renderPaywall();

    await pressElement(screen.getByRole('radio', { name: /Monthly/ }));

    expect(screen.getByText(/then \$4\.99 a month\. Renews until you cancel/)).toBeOnTheScreen();
  });

  test('an account that used its trial buys without one', async () => {
    const api = createApiWithProfile({ trialUsed: true });
    await renderPaywall({ api });

    await pressButton('Subscribe');

    expect(api.getRequests(RECEIPT_ROUTE)[0]?.body.receipt).toMatch(/^dev:paid:yearly:/);
  });

  test('load on a retry after a store failure', async () => {
    const billing = createBilling();
    const getPlans = jest.spyOn(billing, 'getPlans').mockRejectedValue(new Error('No store.'));
    await renderPaywall({ services: { billing } });
    await advanceTime(QUERY_RETRY_DURATION_MS);
    getPlans.mockRestore();

    await pressButton('Try again');

    expect(getButton(START_TRIAL)).toBeOnTheScreen();
  });

  test('are not offered to a subscriber', async () => {
    await renderPaywall({ api: createSubscriberApi() });

    expect(screen.getByText(PREMIUM_TITLE)).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });

  test('are unavailable without a store adapter', async () => {
    await renderPaywall({ services: { billing: null } });

    expect(screen.getByText('Purchases aren’t available')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Restore purchases' })).toBeNull();
  });
});

describe('purchase', () => {
  test("opens the older case's file from its gate", async () => {
    const { api } = await renderCaseFile('older-case', 'Timeline');
    acceptReceipts(api);
    await pressButton('Open every file with Premium');

    await pressButton(START_TRIAL);
    await pressButton('Continue');

    expect(screen.getByText('The relief boat arrives.')).toBeOnTheScreen();
  });

  test('passes the plan and the account to the store', async () => {
    const billing = createBilling();
    const purchase = jest.spyOn(billing, 'purchase');
    await renderPaywall({ services: { billing } });
    await pressElement(screen.getByRole('radio', { name: /Monthly/ }));

    await pressButton(START_TRIAL);

    expect(purchase.mock.calls).toEqual([
      [{ planId: 'monthly', userId: 'user-1', includesTrial: true }],
    ]);
  });

  test.each([
    ['pending', 'Waiting for approval'],
    ['cancel', 'Purchase cancelled'],
    ['failure', 'The purchase didn’t go through'],
  ] as const)('the store outcome %s sends no receipt and shows "%s"', async (outcome, title) => {
    const { api } = await renderPaywall({ services: { billing: createBilling(outcome) } });

    await pressButton(START_TRIAL);

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(api.getRequests(RECEIPT_ROUTE)).toEqual([]);
  });

  test('a guest signs in and returns to the plans', async () => {
    await renderPaywall({ isSignedIn: false });

    await pressButton('Sign in to subscribe');
    await signInWithEmail();
    await advanceTime(50);

    expect(getButton(START_TRIAL)).toBeOnTheScreen();
  });
});

describe('receipt', () => {
  test('that did not reach the server hides the plans', async () => {
    const { api } = await renderPaywall();
    api.isReachable = false;

    await pressButton(START_TRIAL);

    expect(screen.getByText('Your purchase is saved')).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });

  test('that did not reach the server is sent after a restart', async () => {
    const { api, restartApp } = await renderPaywall();
    api.isReachable = false;
    await pressButton(START_TRIAL);
    api.isReachable = true;

    await restartApp('/paywall');

    expect(screen.getByText(PREMIUM_TITLE)).toBeOnTheScreen();
  });

  test('is sent again after a store outage', async () => {
    const { api } = await renderPaywall();
    api.setHandler(RECEIPT_ROUTE, () => throwApiError(503, 'provider_unavailable'));
    await pressButton(START_TRIAL);
    acceptReceipts(api);

    await advanceTime(5_000);

    expect(screen.getByText(PREMIUM_TITLE)).toBeOnTheScreen();
  });

  async function submitRefusedReceipt(status: number, code: Parameters<typeof throwApiError>[1]) {
    const { api } = await renderPaywall();
    api.setHandler(RECEIPT_ROUTE, () => throwApiError(status, code));
    await pressButton(START_TRIAL);
    await emitAppStateChange('active');
    await advanceTime(50);
    return api;
  }

  test.each([
    ['invalid_receipt', 400, 'We couldn’t confirm that purchase'],
    ['purchase_owned_by_another_account', 409, 'Already in use'],
    ['purchase_pending', 409, 'Waiting for approval'],
  ] as const)('refused with %s is explained', async (code, status, title) => {
    await submitRefusedReceipt(status, code);

    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  test.each([
    ['invalid_receipt', 400],
    ['purchase_owned_by_another_account', 409],
  ] as const)('refused with %s is not sent again', async (code, status) => {
    const api = await submitRefusedReceipt(status, code);

    expect(api.getRequests(RECEIPT_ROUTE)).toHaveLength(1);
  });

  test('of a pending purchase is sent again in the foreground', async () => {
    const api = await submitRefusedReceipt(409, 'purchase_pending');

    expect(api.getRequests(RECEIPT_ROUTE)).toHaveLength(2);
  });
});

describe('restore', () => {
  test('opens Premium for an earlier purchase', async () => {
    await createBilling().purchase({ planId: 'yearly', userId: 'user-1', includesTrial: false });
    await renderPaywall();

    await pressButton('Restore purchases');

    expect(screen.getByText(PREMIUM_TITLE)).toBeOnTheScreen();
  });

  test('says when there is no purchase', async () => {
    await renderPaywall();

    await pressButton('Restore purchases');

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });
});

describe('weekly unlock', () => {
  test('opens the case that led to the Paywall, also without a store', async () => {
    const url = '/paywall?caseId=older-case';
    const { api } = await renderPaywall({ url, services: { billing: null } });
    await pressButton('Use weekly unlock');
    setProfile(api, { weeklyUnlock: UNLOCK_RESULT.weeklyUnlock });

    fireEvent.press(screen.getAllByRole('button', { name: 'Use weekly unlock' }).at(-1)!);
    await advanceTime(50);

    expect(screen.getByText(/are yours for good/)).toBeOnTheScreen();
  });

  test('is not offered once it is used', async () => {
    const weeklyUnlock = { ...UNLOCK_RESULT.weeklyUnlock, caseId: 'another-case' };
    const api = createApiWithProfile({ weeklyUnlock });

    await renderPaywall({ url: '/paywall?caseId=older-case', api });

    expect(screen.queryByText(/Or open only/)).toBeNull();
  });
});

test.each([
  ['Terms', '/terms'],
  ['Privacy', '/privacy'],
])('the %s link opens %s', async (name, expectedPathname) => {
  const { getPathname } = await renderPaywall();

  await pressElement(screen.getByRole('link', { name }));

  expect(getPathname()).toBe(expectedPathname);
});
