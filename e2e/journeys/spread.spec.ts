import { createAuthHeaders, type ApiDriver } from '@/e2e/support/apiDriver';
import { expect, test } from '@/e2e/support/fixtures';
import { chooseArabic } from '@/e2e/support/language';
import { openCaseBySlug, waitForChapter } from '@/e2e/support/reader';
import { signInByApi } from '@/e2e/support/signIn';
import {
  getLastPageLabel,
  getPageLabels,
  getPageNumbers,
  getVisibleText,
  hasSpread,
  swipePage,
  turnPage,
} from '@/e2e/support/spread';
import type { Language } from '@/lib/languages';
import { MAX_TEXT_SIZE, MIN_TEXT_SIZE } from '@/lib/preferences';

const SLUG = 'flannan-isles';
const TABLET = { width: 1180, height: 820 };
const FOLDABLE = { width: 690, height: 830 };

test.use({ viewport: TABLET, contextOptions: { reducedMotion: 'reduce' } });

async function getSecondChapterText(api: ApiDriver, language: Language): Promise<string> {
  const chapter = await api.getChapter(SLUG, 1, language);
  expect(chapter.language).toBe(language);
  return chapter.body.map(({ text }) => text.replace(/\s/g, '')).join('');
}

const LAYOUTS = [
  { language: 'en', viewport: TABLET, textSize: 18 },
  { language: 'ar', viewport: TABLET, textSize: MAX_TEXT_SIZE },
  { language: 'ar', viewport: FOLDABLE, textSize: MIN_TEXT_SIZE },
  { language: 'de', viewport: FOLDABLE, textSize: MAX_TEXT_SIZE },
  { language: 'ja', viewport: FOLDABLE, textSize: 21 },
  { language: 'ru', viewport: TABLET, textSize: MIN_TEXT_SIZE },
] as const;

for (const { language, viewport, textSize } of LAYOUTS) {
  test.describe(`in ${language} at ${viewport.width} dp and text size ${textSize}`, () => {
    test.use({ locale: language, viewport });

    test('no line is cut, lost or repeated', async ({ page, api, t }) => {
      const { token } = await signInByApi(page, api);
      await api.request.patch('/me', {
        headers: createAuthHeaders(token),
        data: { language, textSize },
      });
      await openCaseBySlug(page, api, SLUG, 1);
      const firstText = page.getByTestId('fragment-0').locator('span').first();
      await expect(firstText).toHaveCSS('font-size', `${textSize}px`);

      let text = await getVisibleText(page);
      while (!(await getLastPageLabel(page).isVisible())) {
        await turnPage(page, t);
        text += await getVisibleText(page);
      }

      expect(text).toBe(await getSecondChapterText(api, language));
    });
  });
}

test('ten resizes keep the stored position and the passage in view', async ({ page, api, t }) => {
  const { token } = await signInByApi(page, api);
  await openCaseBySlug(page, api, SLUG, 1);
  await turnPage(page, t);
  await expect.poll(() => api.getProgress(token)).toHaveLength(1);
  const expectedProgress = await api.getProgress(token);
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
  expect(await api.getProgress(token)).toEqual(expectedProgress);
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
  await expect.poll(() => getPageNumbers(page)).toEqual([1]);

  await turnPage(page, t);
  await expect.poll(() => getPageNumbers(page)).toEqual([2]);

  await page.getByRole('button', { name: 'Close the case file' }).click();
  await expect.poll(() => getPageNumbers(page)).toEqual([1, 2]);
});

test('after a switch to Arabic, pages start on the right and turn from the left', async ({
  page,
  api,
}) => {
  await chooseArabic(page);

  await openCaseBySlug(page, api, SLUG, 1);
  await expect.poll(() => getPageNumbers(page)).toEqual([1, 2]);
  expect((await getPageLabels(page).first().boundingBox())!.x).toBeGreaterThan(TABLET.width / 2);

  await page.mouse.click(10, TABLET.height / 2);
  await expect.poll(() => getPageNumbers(page)).toContain(3);

  await swipePage(page, -200);
  await expect.poll(() => getPageNumbers(page)).toEqual([1, 2]);
});
