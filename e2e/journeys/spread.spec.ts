import type { Page } from '@playwright/test';
import type { ApiDriver } from '@/e2e/support/apiDriver';
import { expect, test } from '@/e2e/support/fixtures';
import { openCaseBySlug, waitForChapter } from '@/e2e/support/reader';
import { signInByApi } from '@/e2e/support/signIn';
import {
  getPageNumbers,
  getVisibleText,
  hasSpread,
  swipePage,
  turnPage,
  waitForSpread,
} from '@/e2e/support/spread';
import { LANGUAGES, type Language } from '@/lib/languages';
import { MAX_TEXT_SIZE, MIN_TEXT_SIZE } from '@/lib/preferences';
import type { CaseDetail, Chapter } from '@/types/api';

const SLUG = 'flannan-isles';
const TABLET = { width: 1180, height: 820 };
const FOLDABLE = { width: 690, height: 830 };

test.use({ viewport: TABLET, contextOptions: { reducedMotion: 'reduce' } });

async function getSecondChapterText(api: ApiDriver, language: Language): Promise<string> {
  const { id } = await api.getCase(SLUG);
  const caseResponse = await api.request.get(`/cases/${id}`, { params: { lang: language } });
  const { chapters }: CaseDetail = await caseResponse.json();
  const chapter: Chapter = await (await api.request.get(`/chapters/${chapters[1]!.id}`)).json();
  expect(chapter.language).toBe(language);
  return chapter.body.map(({ text }) => text.replace(/\s/g, '')).join('');
}

async function isLastPageInView(page: Page): Promise<boolean> {
  const [number, total] = (await getPageNumbers(page).last().innerText()).split(' / ');
  return number === total;
}

for (const language of LANGUAGES) {
  test.describe(`in ${language}`, () => {
    test.use({ locale: language });

    test('no line is cut, lost or repeated', async ({ page, api, t }) => {
      const expectedText = await getSecondChapterText(api, language);

      for (const [viewport, textSize] of [
        [TABLET, MAX_TEXT_SIZE],
        [FOLDABLE, MIN_TEXT_SIZE],
      ] as const) {
        await page.setViewportSize(viewport);
        await openCaseBySlug(page, api, SLUG, 1);
        await page.getByRole('button', { name: t('reader.settings.title') }).click();
        const isLarger = textSize === MAX_TEXT_SIZE;
        const sizeButton = page.getByRole('button', {
          name: t(isLarger ? 'reader.settings.largerText' : 'reader.settings.smallerText'),
        });
        await expect(sizeButton).toBeEnabled();
        while (await sizeButton.isEnabled()) await sizeButton.click();
        await page.mouse.click(viewport.width / 2, 10);
        await expect(page.getByRole('dialog')).toBeHidden();
        await waitForSpread(page);
        while (!(await getPageNumbers(page).first().innerText()).startsWith('1 ')) {
          await page.getByRole('button', { name: t('spread.previousPage') }).click();
        }

        let text = await getVisibleText(page);
        while (!(await isLastPageInView(page))) {
          await turnPage(page, t);
          text += await getVisibleText(page);
        }

        expect(text).toBe(expectedText);
      }
    });
  });
}

test('ten resizes keep the stored position and the passage in view', async ({ page, api, t }) => {
  const { token } = await signInByApi(page, api);
  async function getStoredProgress() {
    const response = await api.request.get('/progress', {
      headers: { Authorization: `Bearer ${token}` },
    });
    return (await response.json()).items;
  }
  await openCaseBySlug(page, api, SLUG, 1);
  await turnPage(page, t);
  await expect.poll(getStoredProgress).toHaveLength(1);
  const expectedProgress = await getStoredProgress();
  const expectedText = await getVisibleText(page);
  const viewports = [FOLDABLE, { width: 390, height: 844 }, { width: 820, height: 1180 }];

  for (const viewport of [...viewports, ...viewports, ...viewports, TABLET]) {
    await page.setViewportSize(viewport);
    if (hasSpread(page)) {
      await expect.poll(() => getVisibleText(page)).toContain(expectedText.slice(10, 20));
    } else {
      await waitForChapter(page);
    }
  }

  await expect.poll(() => getVisibleText(page)).toBe(expectedText);
  expect(await getStoredProgress()).toEqual(expectedProgress);
});

test('the case file opens beside the story, which then turns by one page', async ({
  page,
  api,
  t,
}) => {
  await signInByApi(page, api);
  await openCaseBySlug(page, api, SLUG, 1);

  await page.getByRole('button', { name: 'Case file' }).click();
  await page.getByRole('complementary').getByRole('tab', { name: 'Timeline' }).click();
  await expect(getPageNumbers(page)).toHaveText([/^1 /]);

  await turnPage(page, t);
  await expect(getPageNumbers(page)).toHaveText([/^2 /]);

  await page.getByRole('button', { name: 'Close the case file' }).click();
  await expect(getPageNumbers(page)).toHaveText([/^1 /, /^2 /]);
});

test.describe('in Arabic', () => {
  test.use({ locale: 'ar' });

  test('pages are ordered from the right and turn from the left', async ({ page, api }) => {
    await openCaseBySlug(page, api, SLUG, 1);
    await expect(getPageNumbers(page)).toHaveText([/^1 /, /^2 /]);
    expect((await getPageNumbers(page).first().boundingBox())!.x).toBeGreaterThan(TABLET.width / 2);

    await page.mouse.click(10, TABLET.height / 2);
    await expect(getPageNumbers(page).first()).toHaveText(/^3 /);

    await swipePage(page, -200);
    await expect(getPageNumbers(page).first()).toHaveText(/^1 /);
  });
});
