import { expect, type Locator, type Page } from '@playwright/test';
import type { ApiDriver } from '@/e2e/support/apiDriver';
import { hasSpread, waitForSpread } from '@/e2e/support/spread';
import { TOP_BAR_HEIGHT } from '@/lib/readerLayout';

export async function openCaseBySlug(
  page: Page,
  api: ApiDriver,
  slug: string,
  chapterIndex?: number
): Promise<void> {
  const { id } = await api.getCase(slug);
  await page.goto(`/case/${id}${chapterIndex === undefined ? '' : `?chapter=${chapterIndex}`}`);
}

/** A scrolling chapter is transparent until it has been measured and scrolled to its position. */
export async function waitForChapter(page: Page): Promise<void> {
  if (hasSpread(page)) return waitForSpread(page);
  await expect(page.getByTestId('chapter-scroll')).toHaveCSS('opacity', '1');
}

export function getBlock(page: Page, blockIndex: number): Locator {
  return page.getByTestId('chapter-block').nth(blockIndex);
}

/** The reading line is the bottom edge of the top bar. */
export async function getDistanceFromReadingLine(element: Locator): Promise<number> {
  const top = await element.evaluate((node) => node.getBoundingClientRect().top);
  return Math.abs(top - TOP_BAR_HEIGHT);
}

export async function scrollToReadingLine(page: Page, element: Locator): Promise<void> {
  await waitForChapter(page);
  const top = await element.evaluate((node) => node.getBoundingClientRect().top);
  await page
    .getByTestId('chapter-scroll')
    .evaluate((node, distance) => (node.scrollTop += distance), top - TOP_BAR_HEIGHT);
  // The scroll event fires in the next frame, and would hide bars that an earlier tap had shown.
  await page.evaluate(() => new Promise(requestAnimationFrame));
}

export async function scrollToChapterEnd(page: Page): Promise<void> {
  await waitForChapter(page);
  await page.getByTestId('chapter-scroll').evaluate((node) => (node.scrollTop = node.scrollHeight));
}

/** Taps the page once a scroll has hidden the bars. */
export async function revealBars(page: Page): Promise<void> {
  await expect(page.getByRole('slider')).toBeHidden();
  await page.mouse.click(page.viewportSize()!.width / 2, 200);
  await expect(page.getByRole('slider')).toBeVisible();
}
