import { test, type Page } from '@playwright/test';

const MAX_CAPTURE_COUNT = 12;

export function getScreenshotPath(name: string): string {
  const directory = test.info().project.name.replace('screenshots-', '');
  return `screenshots/${directory}/${name}.png`;
}

/** Saves `screenshots/<size>-<language>/<name>.png`, once two captures in a row are equal. */
export async function saveScreenshot(page: Page, name: string): Promise<void> {
  const path = getScreenshotPath(name);
  // Images load lazily, so one below the fold or on a covered screen never completes.
  await page.waitForFunction(() =>
    Array.from(document.images)
      .filter((image) => image.checkVisibility() && image.getBoundingClientRect().top < innerHeight)
      .every((image) => image.complete)
  );

  let previousCapture = await page.screenshot({ path });
  for (let captureCount = 1; captureCount < MAX_CAPTURE_COUNT; captureCount++) {
    const capture = await page.screenshot({ path });
    if (capture.equals(previousCapture)) return;
    previousCapture = capture;
  }
}
