import { addWeeks } from 'date-fns/addWeeks';
import { expect, test } from '@/e2e/support/fixtures';
import { saveScreenshot } from '@/e2e/support/screenshots';

test('Home for a guest', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('timer')).toBeVisible();
  await saveScreenshot(page, 'home-guest');
});

test('Home while loading', async ({ page, apiUrl }) => {
  await page.route(`${apiUrl}/**`, () => {});
  await page.goto('/');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await saveScreenshot(page, 'home-loading');
});

test('Home with nothing scheduled', async ({ page, api, t }) => {
  await api.setClock(addWeeks(new Date(), 4));
  await page.goto('/');
  await expect(page.getByText(t('home.countdown.nothingScheduled'))).toBeVisible();
  await saveScreenshot(page, 'home-nothing-scheduled');
});
