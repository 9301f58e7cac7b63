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
