import { addWeeks } from 'date-fns/addWeeks';
import { disconnectApi } from '@/e2e/support/downloads';
import { expect, test } from '@/e2e/support/fixtures';
import { saveScreenshot } from '@/e2e/support/screenshots';
import { signInByApi } from '@/e2e/support/signIn';

test('Home for a guest', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('timer')).toBeVisible();
  await saveScreenshot(page, 'home-guest');
});

test('Home with a case in progress', async ({ page, api, t }) => {
  const { token } = await signInByApi(page, api);
  const { id: caseId } = await api.getCase('mary-celeste');
  await api.request.put('/progress', {
    headers: { Authorization: `Bearer ${token}` },
    data: { caseId, chapterIndex: 2, offset: 0.3, updatedAt: new Date() },
  });
  await page.goto('/');
  await page.getByText(t('home.continueReading')).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'home');

  await page.context().setOffline(true);
  await expect(page.getByText(t('sync.offline'), { exact: true })).toBeVisible();
  await saveScreenshot(page, 'home-offline');
});

test('Home offline with nothing cached', async ({ page, apiUrl, t }) => {
  await disconnectApi(page, apiUrl);
  await page.goto('/');
  await expect(page.getByText(t('case.noCases'))).toBeVisible();
  await saveScreenshot(page, 'home-offline-empty');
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
