import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { renderCaseFile } from '@/tests/support/caseFile';
import { advanceTime } from '@/tests/support/device';
import { pressButton } from '@/tests/support/interactions';
import { createSubscriberApi } from '@/tests/support/premium';
import { renderApp } from '@/tests/support/renderApp';
import type { SubscriptionDetails } from '@/types/api';

function renderSubscription(changes?: Partial<SubscriptionDetails>) {
  return renderApp({ url: '/subscription', isSignedIn: true, api: createSubscriberApi(changes) });
}

test('the Settings row opens the Paywall for a reader without a subscription', async () => {
  const { getPathname } = await renderApp({ url: '/settings', isSignedIn: true });

  await pressButton(/^Subscription/);

  expect(getPathname()).toBe('/paywall');
});

test("the Settings row opens a subscriber's plan", async () => {
  await renderApp({ url: '/settings', isSignedIn: true, api: createSubscriberApi() });

  await pressButton('Subscription, Active');

  expect(screen.getByText('Yearly plan')).toBeOnTheScreen();
});

test.each([
  [{}, 'Active', 'Renews on'],
  [{ status: 'trialing' }, 'Free trial', 'First payment'],
  [{ willRenew: false }, 'Active', 'Ends on'],
  [{ status: 'expired', willRenew: false }, 'Expired', 'Ended on'],
] as const)('%j shows "%s" and "%s" with the date', async (changes, status, dateLabel) => {
  await renderSubscription(changes);

  expect(screen.getByText(status)).toBeOnTheScreen();
  expect(screen.getByText(dateLabel)).toBeOnTheScreen();
  expect(screen.getByText(/^1[56] June 2027$/)).toBeOnTheScreen();
});

test('a payment problem is explained', async () => {
  await renderSubscription({ status: 'past_due', hasPaymentProblem: true });

  expect(screen.getByText(/Update your payment method/)).toBeOnTheScreen();
});

test('a refunded subscription links to the Paywall', async () => {
  const { getPathname } = await renderSubscription({ status: 'canceled' });

  await pressButton('See plans');

  expect(getPathname()).toBe('/paywall');
});

test.each([
  ['app_store', 'https://apps.apple.com/account/subscriptions'],
  [
    'google_play',
    'https://play.google.com/store/account/subscriptions?sku=premium_yearly&package=',
  ],
] as const)('the manage button opens the page of %s', async (store, url) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderSubscription({ store });

  await pressButton(/^Manage in/);

  expect(openUrl).toHaveBeenLastCalledWith(expect.stringContaining(url));
});

test.each([
  [true, 'The relief boat arrives.'],
  [false, 'The timeline is locked'],
])('offline past the period end with willRenew %s shows "%s"', async (willRenew, expectedText) => {
  const api = createSubscriberApi({ willRenew, currentPeriodEnd: '2027-01-11T12:01:00.000Z' });
  await renderCaseFile('older-case', 'Timeline', { api });
  api.isReachable = false;

  await advanceTime(60_000);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
