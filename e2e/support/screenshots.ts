import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

const MARKUP_POLL_INTERVAL_MS = 250;
const MAX_MARKUP_POLL_COUNT = 12;
/** Roles and colors are the same in every language, so two projects cover them. */
const AUDITED_PROJECT_NAMES = ['screenshots-320-en', 'screenshots-390-en'];

export function getScreenshotPath(name: string): string {
  const directory = test.info().project.name.replace('screenshots-', '');
  return `screenshots/${directory}/${name}.png`;
}

/** Animations write inline styles. The poll count is bounded because playback never settles. */
export async function waitForStableMarkup(page: Page): Promise<void> {
  await page.evaluate(
    async ({ intervalMs, maxPollCount }) => {
      for (let pollCount = 0; pollCount < maxPollCount; pollCount++) {
        const previousMarkup = document.body.innerHTML;
        await new Promise((resolve) => setTimeout(resolve, intervalMs));
        await new Promise(requestAnimationFrame);
        if (document.body.innerHTML === previousMarkup) return;
      }
    },
    { intervalMs: MARKUP_POLL_INTERVAL_MS, maxPollCount: MAX_MARKUP_POLL_COUNT }
  );
}

/** Images load lazily, so one outside the window or on a covered screen never completes. */
async function waitForVisibleImages(page: Page): Promise<void> {
  await page.waitForFunction(() =>
    Array.from(document.images)
      .filter((image) => {
        const { top, bottom, left, right } = image.getBoundingClientRect();
        const isInWindow = top < innerHeight && bottom > 0 && left < innerWidth && right > 0;
        return isInWindow && image.checkVisibility();
      })
      .every((image) => image.complete)
  );
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  // Legacy mode opens no second page. It skips cross-origin frames: the server's legal pages.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Saves `screenshots/<size>-<language>/<name>.png`, and checks the screen's accessibility. */
export async function saveScreenshot(page: Page, name: string): Promise<void> {
  await waitForStableMarkup(page);
  await waitForVisibleImages(page);
  await page.screenshot({ path: getScreenshotPath(name), animations: 'disabled' });

  if (AUDITED_PROJECT_NAMES.includes(test.info().project.name)) {
    expect.soft(await findSeriousViolations(page), `Axe violations in ${name}`).toEqual([]);
  }
}
