import { test, type Page } from '@playwright/test';

const MAX_CAPTURE_COUNT = 12;

/** Saves `screenshots/<size>-<language>/<name>.png`, once two captures in a row are equal. */
export async function saveScreenshot(page: Page, name: string): Promise<void> {
  const directory = test.info().project.name.replace('screenshots-', '');
  const path = `screenshots/${directory}/${name}.png`;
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
