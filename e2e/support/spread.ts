import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

export function hasSpread(page: Page): boolean {
  const { width, height } = page.viewportSize()!;
  return Math.min(width, height) >= 600;
}

/** The pager is mounted once the chapter is paginated, or is known to have no text to show. */
export async function waitForSpread(page: Page): Promise<void> {
  await expect(page.getByTestId('pager')).toBeVisible();
  await expect(page.getByTestId('spread-reader').getByRole('progressbar')).toBeHidden();
  await expect(page.getByTestId('pager')).toBeVisible();
}

/** In Arabic, a label such as "2 / 5" starts with a direction mark and isolates each number. */
export function getPageLabels(page: Page): Locator {
  return page.getByText(/^\u200f?\W?\d+\W? \/ \W?\d+\W?$/);
}

export function getLastPageLabel(page: Page): Locator {
  return page.getByText(/^\u200f?(\W?\d+\W?) \/ \1$/);
}

export async function getPageNumbers(page: Page): Promise<number[]> {
  const labels = await getPageLabels(page).allInnerTexts();
  return labels.map((label) => Number(label.match(/\d+/)));
}

export async function turnPage(page: Page, t: TFunction): Promise<void> {
  await waitForSpread(page);
  await page.getByRole('button', { name: t('spread.nextPage') }).click();
}

/** Turns until `element` is in the spread. */
export async function turnToElement(page: Page, t: TFunction, element: Locator): Promise<void> {
  await waitForSpread(page);
  while (!(await element.isVisible())) await turnPage(page, t);
}

/** Drags across the middle of the window, by `distance` pixels to the right. */
export async function swipePage(page: Page, distance: number): Promise<void> {
  const { width, height } = page.viewportSize()!;
  await page.mouse.move(width / 2, height / 2);
  await page.mouse.down();
  await page.mouse.move(width / 2 + distance, height / 2, { steps: 5 });
  await page.mouse.up();
}

/**
 * Returns the characters that the spread shows, in reading order and without white space. One that
 * is cut by its fragment or lies outside its page is returned as U+FFFD.
 */
export function getVisibleText(page: Page): Promise<string> {
  return page.evaluate(() => {
    let visibleText = '';
    for (const fragment of Array.from(document.querySelectorAll('[data-testid^="fragment-"]'))) {
      const clip = fragment.getBoundingClientRect();
      const isInsidePage =
        clip.bottom <= fragment.parentElement!.getBoundingClientRect().bottom + 1;
      for (const span of Array.from(
        fragment.querySelectorAll('[data-testid="block-text"] :not(:has(*))')
      )) {
        const range = document.createRange();
        for (const { 0: character, index } of span.textContent.matchAll(/\S/gu)) {
          range.setStart(span.firstChild!, index);
          range.setEnd(span.firstChild!, index + character.length);
          const { top, bottom } = range.getBoundingClientRect();
          // A font's box can be slightly taller than its line.
          const tolerance = (bottom - top) / 10;
          if (bottom - tolerance < clip.top || top + tolerance > clip.bottom) continue;
          const isWhole = top + tolerance >= clip.top && bottom - tolerance <= clip.bottom;
          visibleText += isWhole && isInsidePage ? character : '\uFFFD';
        }
      }
    }
    return visibleText;
  });
}
