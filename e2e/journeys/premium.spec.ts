import { openCaseFileTab } from '@/e2e/support/caseFile';
import { expect, test } from '@/e2e/support/fixtures';
import { startTrial } from '@/e2e/support/premium';
import { signInByApi } from '@/e2e/support/signIn';

test.beforeEach(({ page, api }) => signInByApi(page, api));

test("a purchase opens an older case's file", async ({ page, api, t }) => {
  await openCaseFileTab(page, api, 'mary-celeste', t('caseFile.tabs.timeline'));
  await page.getByRole('button', { name: t('premium.gateLink') }).click();

  await startTrial(page, t, 'Confirm purchase');
  await page.getByRole('button', { name: t('premium.continue'), exact: true }).click();

  await expect(page.getByText(/^\d+ December 1872$/).first()).toBeVisible();
});

test('a receipt that did not reach the server is sent at the next start', async ({
  page,
  api,
  t,
}) => {
  await page.goto('/paywall');
  await page.route(`${api.url}/subscriptions/receipt`, (route) => route.abort());
  await startTrial(page, t, 'Confirm purchase');
  await expect(page.getByText(t('premium.notices.unsent.title'))).toBeVisible();

  await page.goto('about:blank');
  await page.unrouteAll();
  await page.goto('/subscription');

  await expect(page.getByText(t('subscription.statuses.trialing'), { exact: true })).toBeVisible();
});
