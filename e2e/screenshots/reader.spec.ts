import { failRequests } from '@/e2e/support/failures';
import { expect, test } from '@/e2e/support/fixtures';
import {
  getBlock,
  openCaseBySlug,
  revealBars,
  scrollToChapterEnd,
  scrollToReadingLine,
  waitForChapter,
} from '@/e2e/support/reader';
import { saveScreenshot } from '@/e2e/support/screenshots';
import { signInByApi } from '@/e2e/support/signIn';
import { hasSpread } from '@/e2e/support/spread';

const SLUG = 'flannan-isles';

test('the first chapter', async ({ page, api }) => {
  test.skip(hasSpread(page), 'The spread has screenshots of its own.');
  await openCaseBySlug(page, api, SLUG);
  await waitForChapter(page);
  await saveScreenshot(page, 'reader-title');
  await scrollToReadingLine(page, getBlock(page, 2));
  await saveScreenshot(page, 'reader-illustration');
  await scrollToReadingLine(page, getBlock(page, 7));
  await revealBars(page);
  await saveScreenshot(page, 'reader-file-note');
  await scrollToChapterEnd(page);
  await saveScreenshot(page, 'reader-chapter-end');
});

test('the chapter list', async ({ page, api, t }) => {
  await openCaseBySlug(page, api, SLUG);
  const number = hasSpread(page) ? 1 : 2;
  await page.getByRole('button', { name: t('reader.footer.readChapter', { number }) }).click();
  await waitForChapter(page);
  await page.getByRole('button', { name: t('reader.chapters'), exact: true }).click();
  await expect(page.getByRole('dialog')).toBeInViewport();
  await saveScreenshot(page, 'reader-chapters');
});

test('the reading settings', async ({ page, api, t }) => {
  await openCaseBySlug(page, api, SLUG, 1);
  await page.getByRole('button', { name: t('reader.settings.title') }).click();
  await page.getByRole('radio', { name: t('reader.settings.pageThemes.sepia') }).click();
  await saveScreenshot(page, 'reader-settings');
});

test('the gate', async ({ page, api, t }) => {
  await openCaseBySlug(page, api, SLUG, 2);
  await expect(page.getByRole('button', { name: t('gate.createAccount') })).toBeVisible();
  await saveScreenshot(page, 'reader-gate');
});

test('the closing section', async ({ page, api, t }) => {
  test.skip(hasSpread(page), 'The spread has screenshots of its own.');
  await signInByApi(page, api);
  await openCaseBySlug(page, api, SLUG, 4);
  await scrollToReadingLine(page, page.getByText(t('reader.closing.overline')));
  await saveScreenshot(page, 'reader-closing');
});

test('the offer to continue', async ({ page, api, t }) => {
  const { token } = await signInByApi(page, api);
  const { id: caseId } = await api.getCase(SLUG);
  await api.request.put('/progress', {
    headers: { Authorization: `Bearer ${token}` },
    data: { caseId, chapterIndex: 4, offset: 0.2, updatedAt: new Date() },
  });
  await openCaseBySlug(page, api, SLUG, 1);
  await waitForChapter(page);
  await expect(page.getByText(t('reader.continueFrom', { number: 5 }))).toBeVisible();
  await saveScreenshot(page, 'reader-continue');
});

test('a missing translation', async ({ page, api, apiUrl, t }) => {
  await page.route(`${apiUrl}/cases/*`, async (route) => {
    const response = await route.fetch({ url: route.request().url().split('?')[0] });
    await route.fulfill({ response, json: { ...(await response.json()), isFallback: true } });
  });
  await openCaseBySlug(page, api, SLUG, 1);
  await waitForChapter(page);
  await expect(page.getByText(t('reader.missingTranslation'))).toBeVisible();
  await saveScreenshot(page, 'reader-missing-translation');
});

test('a chapter that is loading', async ({ page, api, apiUrl, t }) => {
  await page.route(`${apiUrl}/chapters/*`, () => {});
  await openCaseBySlug(page, api, SLUG);
  await expect(page.getByRole('button', { name: t('links.share') })).toBeVisible();
  await saveScreenshot(page, 'reader-title-loading');

  await openCaseBySlug(page, api, SLUG, 1);
  await expect(page.getByRole('button', { name: t('reader.nextChapter') })).toBeVisible();
  await saveScreenshot(page, 'reader-loading');
});

test('a chapter that is not cached, offline', async ({ page, api, apiUrl, t }) => {
  await page.route(`${apiUrl}/chapters/*`, async (route) => {
    await page.context().setOffline(true);
    await route.abort();
  });
  await openCaseBySlug(page, api, SLUG);
  await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
  await saveScreenshot(page, 'reader-offline');
});

test('a case that failed to load', async ({ page, api, t }) => {
  await failRequests(page, `${api.url}/cases/**`);
  await openCaseBySlug(page, api, SLUG);
  await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
  await saveScreenshot(page, 'reader-failed');
});

test('an unknown case', async ({ page, t }) => {
  await page.goto('/case/unknown');
  await expect(page.getByText(t('reader.notFound.title'))).toBeVisible();
  await saveScreenshot(page, 'reader-not-found');
});
