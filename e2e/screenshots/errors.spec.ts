import { expect, test } from '@/e2e/support/fixtures';
import { saveScreenshot } from '@/e2e/support/screenshots';

test('an unmatched route', async ({ page, t }) => {
  await page.goto('/unknown');
  await expect(page.getByText(t('links.notFound.title'))).toBeVisible();
  await saveScreenshot(page, 'route-not-found');
});

test('a data layer that fails to load', async ({ page, t }) => {
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key.startsWith('store.')) throw new Error(`Reading ${key} failed.`);
      return getItem.call(this, key);
    };
  });
  await page.goto('/');
  await expect(page.getByText(t('crash.title'))).toBeVisible();
  await saveScreenshot(page, 'error-boundary');
});
