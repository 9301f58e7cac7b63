import { expect, test } from '@/e2e/support/fixtures';
import { saveScreenshot } from '@/e2e/support/screenshots';

test('Alerts on', async ({ page, t }) => {
  await page.goto('/');
  await page.getByRole('button', { name: t('notifications.turnOn') }).click();
  await page.getByRole('button', { name: 'Allow' }).click();
  await expect(page.getByText(t('notifications.turnedOn'))).toBeVisible();
  await expect(page.getByText(t('notifications.turnedOn'))).toBeHidden();
  await saveScreenshot(page, 'alerts-home');

  await page.goto('/settings');
  await expect(page.getByRole('switch', { name: t('notifications.label') })).toBeChecked();
  await saveScreenshot(page, 'alerts-settings');
});

test('Alerts denied', async ({ page, t }) => {
  const settingsLink = { name: t('notifications.denied.openSettings') };
  await page.goto('/');
  await page.getByRole('button', { name: t('notifications.turnOn') }).click();
  await page.getByRole('button', { name: 'Deny' }).click();
  await expect(page.getByRole('button', settingsLink)).toBeInViewport({ ratio: 1 });
  await saveScreenshot(page, 'alerts-denied-home');

  await page.goto('/settings');
  await expect(page.getByRole('link', settingsLink)).toBeVisible();
  await saveScreenshot(page, 'alerts-denied-settings');
});
