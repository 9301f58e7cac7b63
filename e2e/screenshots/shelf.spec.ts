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
