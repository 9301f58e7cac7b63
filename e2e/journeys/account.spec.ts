import { createAuthHeaders, createEmailAddress } from '@/e2e/support/apiDriver';
import { getButton } from '@/e2e/support/controls';
import { expect, test } from '@/e2e/support/fixtures';
import {
  getCodeField,
  signInByApi,
  signInThroughScreen,
  submitEmail,
  submitMailedCode,
  waitForCode,
} from '@/e2e/support/signIn';

test('a reader signs in from Settings and is still signed in after a restart', async ({
  page,
  api,
  t,
}) => {
  const email = createEmailAddress();
  await page.goto('/settings');
  await getButton(page, t('settings.account.guestTitle')).click();

  await signInThroughScreen(page, api, email);
  await page.reload();

  await expect(page.getByText(email)).toBeVisible();
});

test('the mailed code still works after a wrong one', async ({ page, api, t }) => {
  const email = createEmailAddress();
  await page.goto('/sign-in');
  await submitEmail(page, email);
  await expect(getCodeField(page)).toBeAttached();
  const wrongCode = (await waitForCode(api, email)) === '000000' ? '111111' : '000000';
  await getCodeField(page).fill(wrongCode);
  await expect(page.getByText(t('signIn.errors.invalidCode'))).toBeVisible();

  await submitMailedCode(page, api, email);

  await page.goto('/settings');
  await expect(page.getByText(email)).toBeVisible();
});

test('a text size chosen offline reaches another device', async ({ page, secondPage, api, t }) => {
  const { email } = await signInByApi(page, api);
  await page.goto('/settings');
  await expect(page.getByText(email)).toBeVisible();
  await page.context().setOffline(true);
  await getButton(page, t('settings.textSize')).click();
  await getButton(page, t('reader.settings.largerText')).click();

  const patchResponse = page.waitForResponse((response) => response.request().method() === 'PATCH');
  await page.context().setOffline(false);
  await patchResponse;
  await signInByApi(secondPage, api, email);
  await secondPage.goto('/settings');

  await expect(getButton(secondPage, t('settings.textSize'))).toContainText('19');
});

test('signing out revokes the token', async ({ page, api, t }) => {
  const { token } = await signInByApi(page, api);
  const label = t('settings.signOut.label');
  await page.goto('/settings');

  await getButton(page, label).click();
  await page.getByRole('dialog').getByRole('button', { name: label }).click();

  const options = { headers: createAuthHeaders(token), failOnStatusCode: false };
  await expect.poll(async () => (await api.request.get('/me', options)).status()).toBe(401);
});
