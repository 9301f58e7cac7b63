import { failRequests } from '@/e2e/support/failures';
import { expect, test } from '@/e2e/support/fixtures';
import { openCaseBySlug, waitForChapter } from '@/e2e/support/reader';
import { saveScreenshot } from '@/e2e/support/screenshots';
import { highlightParagraphByApi, saveCaseByApi, startSelection } from '@/e2e/support/shelf';
import { signInByApi } from '@/e2e/support/signIn';

test('Shelf for a guest', async ({ page, t }) => {
  await page.goto('/shelf');
  await expect(page.getByText(t('shelf.gate.title'))).toBeVisible();
  await saveScreenshot(page, 'shelf-guest');
});

test('empty Shelf', async ({ page, api, t }) => {
  await signInByApi(page, api);
  await page.goto('/shelf');
  await expect(page.getByText(t('shelf.cases.empty.message'))).toBeVisible();
  await saveScreenshot(page, 'shelf-empty');

  await page.getByRole('tab', { name: t('shelf.highlights.title') }).click();
  await saveScreenshot(page, 'shelf-highlights-empty');
});

test('Shelf while loading', async ({ page, api }) => {
  await signInByApi(page, api);
  await page.route(`${api.url}/shelf`, () => undefined);
  await page.goto('/shelf');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await saveScreenshot(page, 'shelf-loading');
});

test('Shelf that failed to load', async ({ page, api, t }) => {
  await signInByApi(page, api);
  await failRequests(page, `${api.url}/shelf`);
  await page.goto('/shelf');
  await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
  await saveScreenshot(page, 'shelf-failed');
});

test('Shelf with cases and highlights', async ({ page, api, t }) => {
  const account = await signInByApi(page, api);
  const cases = (await api.getCases()).slice(0, 4);
  for (const { slug } of cases) {
    await saveCaseByApi(api, account, slug);
    await highlightParagraphByApi(api, account, slug);
  }
  await page.goto('/shelf');
  await page.getByTestId('shelf-list').getByRole('button').nth(1).click();
  await expect(page.getByRole('button', { name: t('shelf.undo') })).toBeVisible();
  await saveScreenshot(page, 'shelf-cases');

  await page.getByRole('tab', { name: t('shelf.highlights.title') }).click();
  await saveScreenshot(page, 'shelf-highlights');

  await page.context().setOffline(true);
  await expect(page.getByText(t('sync.offline'), { exact: true })).toBeVisible();
  await saveScreenshot(page, 'shelf-offline');
  await page.context().setOffline(false);

  await page.getByTestId('shelf-list').getByRole('button').nth(2).click();
  await waitForChapter(page);
  await saveScreenshot(page, 'reader-highlight');
});

test('reader with a selection', async ({ page, api, t }) => {
  await openCaseBySlug(page, api, 'flannan-isles', 1);
  await startSelection(page, t('highlights.select'));
  await expect(page.getByText(t('highlights.hint'))).toBeVisible();
  await saveScreenshot(page, 'reader-selection');
});
