import { randomUUID } from 'node:crypto';
import { openCaseFileTab } from '@/e2e/support/caseFile';
import { failRequests } from '@/e2e/support/failures';
import { expect, test } from '@/e2e/support/fixtures';
import { startTrial } from '@/e2e/support/premium';
import { saveScreenshot } from '@/e2e/support/screenshots';
import { signInByApi } from '@/e2e/support/signIn';

test('Paywall', async ({ page, api, t }) => {
  await signInByApi(page, api);
  await page.goto('/paywall');
  await expect(page.getByRole('radio').first()).toBeVisible();
  await saveScreenshot(page, 'paywall');

  await startTrial(page, t, 'Decline payment');
  await expect(page.getByText(t('premium.notices.purchaseFailed.title'))).toBeVisible();
  await saveScreenshot(page, 'paywall-failed');

  await startTrial(page, t, 'Ask for approval');
  await expect(page.getByText(t('premium.notices.pending.title'))).toBeVisible();
  await saveScreenshot(page, 'paywall-pending');

  await page.getByRole('button', { name: t('premium.restore') }).click();
  await expect(page.getByText(t('premium.activeTitle'), { exact: true })).toBeVisible();
  await saveScreenshot(page, 'paywall-subscribed');

  await page.goto('/account');
  await page.getByText(t('subscription.manage.app_store')).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'account-subscriber');
});

test('Paywall with an unsent receipt', async ({ page, api, t }) => {
  await signInByApi(page, api);
  await page.route(`${api.url}/subscriptions/receipt`, (route) => route.abort());
  await page.goto('/paywall');
  await startTrial(page, t, 'Confirm purchase');
  await expect(page.getByText(t('premium.notices.unsent.title'))).toBeVisible();
  await saveScreenshot(page, 'paywall-unsent');
});

test('Paywall for a locked case', async ({ page, api, t }) => {
  await signInByApi(page, api);
  await openCaseFileTab(page, api, 'mary-celeste', t('caseFile.tabs.timeline'));
  await page.getByRole('button', { name: t('premium.gateLink') }).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'paywall-link');

  await page.getByRole('button', { name: t('premium.gateLink') }).click();
  await expect(page.getByRole('radio').first()).toBeVisible();
  await saveScreenshot(page, 'paywall-case');
});

test('Paywall without a store', async ({ page, api, t }) => {
  await signInByApi(page, api);
  await page.addInitScript(() => localStorage.setItem('preview.withoutBilling', 'true'));
  await page.goto(`/paywall?caseId=${(await api.getCase('mary-celeste')).id}`);
  await expect(page.getByRole('button', { name: t('unlock.use') })).toBeVisible();
  await saveScreenshot(page, 'paywall-unavailable');
});

for (const state of ['paid', 'grace', 'expired']) {
  test(`Subscription: ${state}`, async ({ page, api, t }) => {
    const { token } = await signInByApi(page, api);
    await api.request.post('/subscriptions/receipt', {
      headers: { Authorization: `Bearer ${token}` },
      data: { store: 'app_store', receipt: `dev:${state}:yearly:${randomUUID()}` },
    });
    await page.goto('/subscription');
    await expect(page.getByText(t('subscription.plans.yearly'))).toBeVisible();
    await saveScreenshot(page, `subscription-${state}`);
  });
}

test('Paywall for a guest', async ({ page, t }) => {
  await page.goto('/paywall');
  await expect(page.getByRole('button', { name: t('premium.purchase.guest') })).toBeVisible();
  await saveScreenshot(page, 'paywall-guest');
});

test('Subscription: none', async ({ page, api, t }) => {
  await signInByApi(page, api);
  await page.goto('/subscription');
  await expect(page.getByText(t('subscription.none.title'))).toBeVisible();
  await saveScreenshot(page, 'subscription-none');
});

for (const screen of ['paywall', 'subscription']) {
  test(`${screen} while the profile loads`, async ({ page, api }) => {
    await signInByApi(page, api);
    await page.route(`${api.url}/me`, () => undefined);
    await page.goto(`/${screen}`);
    await expect(page.getByRole('progressbar').last()).toBeVisible();
    await saveScreenshot(page, `${screen}-loading`);
  });

  test(`${screen} after the profile failed to load`, async ({ page, api, t }) => {
    await signInByApi(page, api);
    await failRequests(page, `${api.url}/me`);
    await page.goto(`/${screen}`);
    await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
    await saveScreenshot(page, `${screen}-load-failed`);
  });
}
