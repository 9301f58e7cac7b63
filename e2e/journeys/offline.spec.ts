import {
  disconnectApi,
  downloadCaseBySlug,
  expectStoredImages,
  waitForDownload,
} from '@/e2e/support/downloads';
import { expect, test } from '@/e2e/support/fixtures';
import { getBlock, scrollToReadingLine, waitForChapter } from '@/e2e/support/reader';
import { signInByApi } from '@/e2e/support/signIn';

const OLDER_CASE_SLUG = 'mary-celeste';

test('a cold start offline shows Home, the Library and all of an opened case', async ({
  page,
  api,
  apiUrl,
  t,
}) => {
  const cases = await api.getCases();
  const latestCase = cases[0]!;
  const openedCase = await api.getCase(OLDER_CASE_SLUG);
  await signInByApi(page, api);
  const lastThumbnail = page.waitForResponse(
    (response) =>
      response.request().resourceType() === 'fetch' &&
      response.url().endsWith(cases.at(-1)!.cover.thumbnailUrl)
  );
  await downloadCaseBySlug(page, api, OLDER_CASE_SLUG);
  await waitForDownload(page, latestCase.id);
  await (await lastThumbnail).finished();
  await disconnectApi(page, apiUrl);

  await test.step('Home', async () => {
    await page.goto('/');
    await expect(page.getByText(t('sync.offline'), { exact: true })).toBeVisible();
    await expect(page.getByText(latestCase.title).first()).toBeVisible();
    await expectStoredImages(page, 1);
  });

  await test.step('the Library', async () => {
    await page.goto('/library');
    await expect(page.getByText(openedCase.title).last()).toBeVisible();
    await expectStoredImages(page, 4);
  });

  for (const { id, title, chapterCount } of [openedCase, latestCase]) {
    await test.step(`the last chapter, case file and verdict of ${title}`, async () => {
      await page.goto(`/case/${id}?chapter=${chapterCount - 1}`);
      await waitForChapter(page);
      await page.goto(`/case/${id}/file`);
      await expect(page.getByRole('tab').first()).toBeVisible();
      await page.goto(`/case/${id}/verdict`);
      await expect(page.getByRole('radio').first()).toBeVisible();
    });
  }
});

test('a removed download is no longer available offline', async ({ page, api, apiUrl, t }) => {
  const { id, title } = await api.getCase(OLDER_CASE_SLUG);
  await downloadCaseBySlug(page, api, OLDER_CASE_SLUG);
  await page.goto('/downloads');

  await page.getByRole('button', { name: t('downloads.remove', { title }) }).click();
  await page.getByRole('button', { name: t('downloads.removeOne.confirm'), exact: true }).click();
  await expect(page.getByText(title, { exact: true })).toBeHidden();
  await disconnectApi(page, apiUrl);
  await page.goto(`/case/${id}`);

  await expect(page.getByText(t('common.offline.title'))).toBeVisible();
});

test('reading forward and back offline syncs the position and the furthest one', async ({
  page,
  api,
  apiUrl,
}) => {
  const { token } = await signInByApi(page, api);
  const { id } = await api.getCase(OLDER_CASE_SLUG);
  await downloadCaseBySlug(page, api, OLDER_CASE_SLUG);
  await disconnectApi(page, apiUrl);
  for (const chapterIndex of [2, 1]) {
    await page.goto(`/case/${id}?chapter=${chapterIndex}`);
    await scrollToReadingLine(page, getBlock(page, 3));
    await page.waitForFunction(
      (index) =>
        JSON.parse(localStorage.getItem('store.writeQueue') ?? '{}').value?.[0]?.payload
          .chapterIndex === index,
      chapterIndex
    );
  }

  await page.unrouteAll();
  await page.goto('/');

  await expect
    .poll(() => api.getProgress(token))
    .toMatchObject([{ chapterIndex: 1, furthestChapterIndex: 2 }]);
});
