import { expect, test } from '@/e2e/support/fixtures';
import { saveScreenshot } from '@/e2e/support/screenshots';

test('Library for a guest', async ({ page, t }) => {
  await page.goto('/library');
  await expect(page.getByText(t('case.badges.free_preview')).first()).toBeVisible();
  await saveScreenshot(page, 'library-guest');

  await page.context().setOffline(true);
  await expect(page.getByText(t('sync.offline'), { exact: true })).toBeVisible();
  await saveScreenshot(page, 'library-offline');
});

test('Library while loading', async ({ page, apiUrl }) => {
  await page.route(`${apiUrl}/**`, () => {});
  await page.goto('/library');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await saveScreenshot(page, 'library-loading');
});

test('Library search without a match', async ({ page, t }) => {
  await page.goto('/library');
  await page.getByRole('button', { name: t('library.search') }).click();
  await page.getByRole('searchbox').fill('Zodiac');
  await expect(page.getByText(t('library.noMatches.title'))).toBeVisible();
  await saveScreenshot(page, 'library-no-matches');
});

test('Library offline with nothing cached', async ({ page, apiUrl, t }) => {
  await page.route(`${apiUrl}/**`, (route) => route.abort());
  await page.goto('/library');
  await expect(page.getByText(t('case.noCases'))).toBeVisible();
  await saveScreenshot(page, 'library-offline-empty');
});
