import type { Locator } from '@playwright/test';
import { expect, test } from '@/e2e/support/fixtures';
import { chooseArabic } from '@/e2e/support/language';
import {
  getBlock,
  openCaseBySlug,
  revealBars,
  scrollToReadingLine,
  waitForChapter,
} from '@/e2e/support/reader';
import { signInByApi } from '@/e2e/support/signIn';
import { i18n } from '@/lib/i18n';

const ARABIC_LETTER_PATTERN = /[ء-ي]/;
const tArabic = i18n.getFixedT('ar');

async function getLeftEdge(element: Locator): Promise<number> {
  return (await element.boundingBox())!.x;
}

test('switching to Arabic mirrors the menus and stays on Settings', async ({ page }) => {
  await chooseArabic(page);

  await expect(page.getByRole('button', { name: 'اللغة, العربية' })).toBeVisible();
  const homeTab = page.getByRole('tab', { name: tArabic('common.tabs.home') });
  const settingsTab = page.getByRole('tab', { name: tArabic('common.tabs.settings') });
  expect(await getLeftEdge(homeTab)).toBeGreaterThan(await getLeftEdge(settingsTab));
});

test('a case reads right to left in Arabic, with the next chapter on the left', async ({
  page,
  api,
}) => {
  await chooseArabic(page);

  await openCaseBySlug(page, api, 'flannan-isles', 1);
  await scrollToReadingLine(page, getBlock(page, 3));
  await revealBars(page);

  const paragraph = getBlock(page, 0).getByText(ARABIC_LETTER_PATTERN).first();
  await expect(paragraph).toHaveCSS('direction', 'rtl');
  const nextButton = page.getByRole('button', { name: tArabic('reader.nextChapter') });
  const previousButton = page.getByRole('button', { name: tArabic('reader.previousChapter') });
  expect(await getLeftEdge(nextButton)).toBeLessThan(await getLeftEdge(previousButton));
});

test('a slider in Arabic increases as the finger moves left', async ({ page }) => {
  await chooseArabic(page);
  await page.getByRole('button', { name: tArabic('settings.textSize') }).click();
  const slider = page.getByRole('slider');
  await slider.hover();
  const { x, y, width, height } = (await slider.boundingBox())!;

  await page.mouse.down();
  await page.mouse.move(x + width / 14, y + height / 2, { steps: 10 });
  await page.mouse.up();

  await expect(slider).toHaveAttribute('aria-valuenow', /27|28/);
});

test('Arabic chosen on another device keeps the reader at its position', async ({
  page,
  secondPage,
  api,
}) => {
  const { email } = await signInByApi(page, api);
  await signInByApi(secondPage, api, email);
  await openCaseBySlug(page, api, 'flannan-isles', 1);
  await scrollToReadingLine(page, getBlock(page, 6));
  await chooseArabic(secondPage);

  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  await waitForChapter(page);
  await expect(getBlock(page, 6)).toContainText(ARABIC_LETTER_PATTERN);
  await expect(getBlock(page, 6)).toBeInViewport();
});
