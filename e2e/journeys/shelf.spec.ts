import { expect, test } from '@/e2e/support/fixtures';
import { openCaseBySlug, waitForChapter } from '@/e2e/support/reader';
import { highlightParagraphByApi, startSelection } from '@/e2e/support/shelf';
import { signInByApi } from '@/e2e/support/signIn';

const SLUG = 'flannan-isles';

test('a case saved on one device is on the other’s Shelf after a refresh', async ({
  page,
  secondPage,
  api,
}) => {
  const { title } = await api.getCase(SLUG);
  const { email } = await signInByApi(page, api);
  await signInByApi(secondPage, api, email);
  await secondPage.goto('/shelf');
  await expect(secondPage.getByText('Save cases to find them here.')).toBeVisible();

  await openCaseBySlug(page, api, SLUG);
  await waitForChapter(page);
  const saveResponse = page.waitForResponse(
    (response) => response.request().method() === 'PUT' && response.url().includes('/shelf/')
  );
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await saveResponse;
  await secondPage.getByRole('button', { name: 'Refresh' }).click();

  await expect(secondPage.getByText(title)).toBeVisible();
});

test('a passage highlighted on one device is on the other’s Shelf', async ({
  page,
  secondPage,
  api,
}) => {
  const { email } = await signInByApi(page, api);
  await signInByApi(secondPage, api, email);
  await openCaseBySlug(page, api, SLUG, 1);

  await startSelection(page, 'Select a passage');
  const saveResponse = page.waitForResponse(
    (response) => response.request().method() === 'PUT' && response.url().endsWith('/highlights')
  );
  await page.getByRole('button', { name: 'Mark', exact: true }).click();
  const { quote } = await (await saveResponse).json();
  await secondPage.goto('/shelf');
  await secondPage.getByRole('tab', { name: 'Passages' }).click();

  await expect(secondPage.getByText(quote)).toBeVisible();
});

test('a highlight on the Shelf opens the reader at its passage', async ({ page, api }) => {
  const quote = await highlightParagraphByApi(api, await signInByApi(page, api), SLUG);
  await page.goto('/shelf');
  await page.getByRole('tab', { name: 'Passages' }).click();

  await page.getByText(quote).click();

  await expect(page.getByTestId('chapter-block').filter({ hasText: quote })).toBeInViewport({
    ratio: 0.9,
  });
});
