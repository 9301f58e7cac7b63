import { expect, type Page } from '@playwright/test';
import type { ApiDriver } from '@/e2e/support/apiDriver';
import { openCaseBySlug } from '@/e2e/support/reader';

/** Waits for the case's download to complete. */
export async function waitForDownload(page: Page, caseId: string): Promise<void> {
  await page.waitForFunction(
    (id) => JSON.parse(localStorage.getItem('store.downloads') ?? '{}').value?.[id]?.version,
    caseId
  );
}

export async function downloadCaseBySlug(page: Page, api: ApiDriver, slug: string): Promise<void> {
  await openCaseBySlug(page, api, slug);
  await waitForDownload(page, (await api.getCase(slug)).id);
}

/** Fails every request to the API. The preview's own files still load, as an installed app's do. */
export async function disconnectApi(page: Page, apiUrl: string): Promise<void> {
  await page.route(`${apiUrl}/**`, (route) => route.abort('internetdisconnected'));
  await page.routeWebSocket(/\/events$/, (socket) => socket.close());
}

export async function expectStoredImages(page: Page, imageCount: number): Promise<void> {
  await expect
    .poll(() =>
      page.evaluate(
        () =>
          Array.from(document.images).filter(
            (image) => image.src.startsWith('blob:') && image.naturalWidth > 0
          ).length
      )
    )
    .toBeGreaterThanOrEqual(imageCount);
}
