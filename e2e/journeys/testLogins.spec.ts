import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { TestLoginEmail } from '@/dev/standIns/testLogins';
import { expect, test } from '@/e2e/support/fixtures';
import { signInAsTestLogin, signInThroughScreen } from '@/e2e/support/signIn';

async function openSignIn(page: Page, t: TFunction) {
  await page.goto('/settings');
  await page.getByRole('button', { name: t('settings.account.guestTitle') }).click();
}

const LOGINS: { email: TestLoginEmail; plan: 'free' | 'premium' }[] = [
  { email: 'reader@example.com', plan: 'free' },
  { email: 'subscriber@example.com', plan: 'premium' },
];

for (const { email, plan } of LOGINS) {
  test(`${email} signs in to a ${plan} account`, async ({ page, t }) => {
    await openSignIn(page, t);

    await signInAsTestLogin(page, email);

    await expect(page.getByRole('button', { name: email })).toContainText(
      t(`settings.account.${plan}`)
    );
  });
}

test('preferences follow the account to a second device and sign-in method', async ({
  page,
  secondPage,
  api,
  t,
}) => {
  const textSizeRow = { name: t('settings.textSize') };
  await openSignIn(page, t);
  await signInAsTestLogin(page, 'new@example.com');
  await page.getByRole('button', textSizeRow).click();
  const saveResponse = page.waitForResponse(
    (response) => response.request().postDataJSON()?.textSize === 19
  );
  await page.getByRole('button', { name: t('reader.settings.largerText') }).click();
  await saveResponse;

  await openSignIn(secondPage, t);
  await signInThroughScreen(secondPage, api, 'new@example.com');

  await expect(secondPage.getByRole('button', textSizeRow)).toContainText('19');
});
