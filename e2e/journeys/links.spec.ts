import { disconnectApi } from '@/e2e/support/downloads';
import { expect, test } from '@/e2e/support/fixtures';
import { openCaseBySlug, waitForChapter } from '@/e2e/support/reader';

const CASE_SLUG = 'mary-celeste';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('a shared link opens the case on another device, with Home behind it', async ({
  page,
  secondPage,
  api,
  t,
}) => {
  const { title } = await api.getCase(CASE_SLUG);
  await openCaseBySlug(page, api, CASE_SLUG);
  await page.getByRole('button', { name: t('links.share') }).click();
  await expect(page.getByText('Copied.')).toBeVisible();
  const message = await page.evaluate(() => navigator.clipboard.readText());
  const link = new URL(message.split('\n').at(-1)!);

  await test.step('without the app, the link shows the web page of the case', async () => {
    await secondPage.goto(link.href);
    await expect(secondPage.getByRole('heading', { name: title })).toBeVisible();
  });

  await test.step('with the app, it opens the reader', async () => {
    await secondPage.goto(link.pathname + link.search);
    await waitForChapter(secondPage);
    await expect(secondPage.getByRole('heading', { name: title })).toBeVisible();
  });

  await test.step('Back leads to Home', async () => {
    await secondPage.getByRole('button', { name: t('common.back') }).click();
    await expect(secondPage.getByRole('tab', { name: t('common.tabs.home') })).toBeVisible();
    await expect(secondPage).toHaveURL(/:\d+\/(\?|$)/);
  });
});

for (const [description, caseId] of [
  ['an unknown', '00000000-0000-4000-8000-000000000000'],
  ['a malformed', 'not%20an%20id'],
  ['a slash in the', 'a%2Fb'],
  ['a missing', ''],
]) {
  test(`${description} id shows "Case not found"`, async ({ page, t }) => {
    await page.goto(`/case/${caseId}`);

    await expect(page.getByText(t('reader.notFound.title'))).toBeVisible();
  });
}

test('a scheduled case shows "Case not found"', async ({ page, api, t }) => {
  const { id, releaseAt } = (await api.getCases())[0]!;
  await api.setClock(new Date(Date.parse(releaseAt) - 3_600_000));

  await page.goto(`/case/${id}`);

  await expect(page.getByText(t('reader.notFound.title'))).toBeVisible();
});

test('offline, a case that is not on the device says so', async ({ page, api, apiUrl, t }) => {
  await disconnectApi(page, apiUrl);

  await openCaseBySlug(page, api, CASE_SLUG);

  await expect(page.getByText(t('common.offline.title'))).toBeVisible();
});
