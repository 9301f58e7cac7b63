import { createEmailAddress } from '@/e2e/support/apiDriver';
import { expect, test } from '@/e2e/support/fixtures';
import { saveScreenshot } from '@/e2e/support/screenshots';
import { getCodeField, signInByApi, submitEmail } from '@/e2e/support/signIn';

test('sign-in', async ({ page, t }) => {
  await page.goto('/sign-in');
  await expect(page.locator('img').last()).toBeVisible();
  await saveScreenshot(page, 'sign-in');

  await submitEmail(page, 'reader@');
  await expect(page.getByText(t('signIn.errors.invalidEmail'))).toBeVisible();
  await saveScreenshot(page, 'sign-in-invalid-email');

  await submitEmail(page, createEmailAddress());
  await getCodeField(page).fill('042');
  await saveScreenshot(page, 'sign-in-code');

  await getCodeField(page).fill('042000');
  await expect(page.getByText(t('signIn.errors.invalidCode'))).toBeVisible();
  await saveScreenshot(page, 'sign-in-wrong-code');
});

test('sign-in without a server', async ({ page, api, t }) => {
  await page.route(`${api.url}/**`, (route) => route.abort());
  await page.goto('/sign-in');
  await submitEmail(page, createEmailAddress());
  await expect(page.getByText(t('signIn.errors.unreachable'))).toBeVisible();
  await saveScreenshot(page, 'sign-in-offline');
});

test('Settings for a guest', async ({ page, t }) => {
  await page.goto('/settings');
  await expect(page.getByText(t('settings.account.guestTitle'))).toBeVisible();
  await saveScreenshot(page, 'settings-guest');
});

test('Settings for an account', async ({ page, api, t }) => {
  const { email } = await signInByApi(page, api);
  await page.goto('/settings');
  await expect(page.getByText(email)).toBeVisible();
  await saveScreenshot(page, 'settings');

  await page.route(`${api.url}/**`, (route) => route.abort());
  await page.getByRole('button', { name: t('settings.textSize') }).click();
  await page.getByRole('button', { name: t('reader.settings.largerText') }).click();
  await page.reload();
  await page.getByRole('button', { name: t('settings.signOut.label') }).click();
  await expect(page.getByText(t('settings.signOut.unsentTitle'))).toBeInViewport();
  await saveScreenshot(page, 'settings-offline-sign-out');
});

test('platform sign-in', async ({ page, api, t }) => {
  await page.route(`${api.url}/auth/platform`, (route) =>
    route.fulfill({ status: 503, json: { code: 'provider_not_configured', detail: '' } })
  );
  await page.goto('/sign-in');
  await page.getByRole('button', { name: t('signIn.continueWith.apple') }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await saveScreenshot(page, 'sign-in-test-logins');

  await page.getByRole('button', { name: 'new@example.com' }).click();
  const message = t('signIn.errors.providerUnavailable', { provider: 'Apple' });
  await expect(page.getByText(message)).toBeVisible();
  await saveScreenshot(page, 'sign-in-provider-unavailable');
});

test('Account', async ({ page, api, t }) => {
  const { email } = await signInByApi(page, api);
  await page.goto('/account');
  await expect(page.getByText(email)).toBeVisible();
  await saveScreenshot(page, 'account');

  await page.context().setOffline(true);
  await page.getByText(t('account.delete.offline')).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'account-offline');

  await page.context().setOffline(false);
  await page.getByRole('button', { name: t('account.delete.label') }).click();
  const confirmButton = page.getByRole('button', { name: t('account.delete.confirm') });
  await expect(confirmButton).toBeInViewport();
  await saveScreenshot(page, 'account-delete');

  await confirmButton.click();
  await expect(page.getByText(t('account.delete.done'))).toBeVisible();
  await saveScreenshot(page, 'account-deleted');
});
