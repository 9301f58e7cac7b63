import { expect, test } from '@/e2e/support/fixtures';
import { saveScreenshot } from '@/e2e/support/screenshots';

test('the language sheet', async ({ page, t }) => {
  await page.goto('/settings');
  await page.getByRole('button', { name: t('settings.language') }).click();
  await expect(page.getByRole('radio', { name: 'Deutsch' })).toBeInViewport();
  await saveScreenshot(page, 'settings-language');
});
