import { disconnectApi } from '@/e2e/support/downloads';
import { expect, test } from '@/e2e/support/fixtures';
import { saveScreenshot } from '@/e2e/support/screenshots';

test('About and the licenses', async ({ page, t }) => {
  await page.goto('/about');
  const licensesRow = page.getByRole('button', { name: t('about.licenses') });
  await expect(licensesRow).toBeVisible();
  await saveScreenshot(page, 'about');

  await page.getByText(t('about.credits.maps.text')).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'about-credits');

  await licensesRow.click();
  await page.getByRole('button', { name: 'hammerjs' }).click();
  await saveScreenshot(page, 'licenses');
});

test('the terms', async ({ page }) => {
  await page.goto('/terms');
  await expect(page.frameLocator('iframe').getByRole('heading', { level: 1 })).toBeVisible();
  await saveScreenshot(page, 'terms');
});

test('the privacy policy', async ({ page }) => {
  await page.goto('/privacy');
  await expect(page.frameLocator('iframe').getByRole('heading', { level: 1 })).toBeVisible();
  await saveScreenshot(page, 'privacy');
});

test('the terms, offline', async ({ page, apiUrl, t }) => {
  await disconnectApi(page, apiUrl);
  await page.goto('/terms');
  await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
  await saveScreenshot(page, 'terms-offline');
});
