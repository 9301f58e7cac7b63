import { test, type Page } from '@playwright/test';

const MAX_CAPTURE_COUNT = 12;

/** Saves `screenshots/<size>-<language>/<name>.png`, once two captures in a row are equal. */
export async function saveScreenshot(page: Page, name: string): Promise<void> {
  const directory = test.info().project.name.replace('screenshots-', '');
  const path = `screenshots/${directory}/${name}.png`;
  await page.waitForFunction(() => Array.from(document.images).every((image) => image.complete));

  let previousCapture = await page.screenshot({ path });
  for (let captureCount = 1; captureCount < MAX_CAPTURE_COUNT; captureCount++) {
    const capture = await page.screenshot({ path });
    if (capture.equals(previousCapture)) return;
    previousCapture = capture;
  }
}
