import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { ApiDriver } from '@/e2e/support/apiDriver';
import { startApiServer, startPreviewServer } from '@/e2e/support/servers';
import { emulateFontScale } from '@/e2e/support/systemFontScale';
import { i18n } from '@/lib/i18n';

export type TestOptions = { fontScale: number };
type WorkerFixtures = { apiUrl: string; previewUrl: string };
type TestFixtures = TestOptions & {
  api: ApiDriver;
  /** The app's strings in the project's language. */
  t: TFunction;
  /** The app on another device, with storage of its own. */
  secondPage: Page;
};

async function connectToApi(context: BrowserContext, apiUrl: string): Promise<void> {
  await context.addInitScript((url) => {
    // The script also runs in about:blank, which has no storage.
    if (location.protocol === 'http:') localStorage.setItem('preview.apiUrl', url);
  }, apiUrl);
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  fontScale: [1, { option: true }],
  apiUrl: [
    async ({}, provide) => {
      const server = await startApiServer();
      await provide(server.url);
      await server.stop();
    },
    { scope: 'worker', timeout: 300_000 },
  ],
  previewUrl: [
    async ({}, provide) => {
      const server = await startPreviewServer();
      await provide(server.url);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ previewUrl }, provide) => provide(previewUrl),
  t: ({ locale }, provide) => provide(i18n.getFixedT(locale ?? 'en')),
  context: async ({ context, apiUrl, fontScale }, provide) => {
    const uncaughtErrors: string[] = [];
    context.on('weberror', (webError) => uncaughtErrors.push(webError.error().message));
    await connectToApi(context, apiUrl);
    if (fontScale !== 1) await emulateFontScale(context, fontScale);
    await provide(context);
    // A route handler that is still serving a background request would throw as the context closes.
    for (const page of context.pages()) await page.unrouteAll({ behavior: 'ignoreErrors' });
    expect(uncaughtErrors).toEqual([]);
  },
  secondPage: async ({ browser, apiUrl }, provide) => {
    const context = await browser.newContext();
    await connectToApi(context, apiUrl);
    await provide(await context.newPage());
    await context.close();
  },
  api: async ({ playwright, apiUrl }, provide) => {
    const request = await playwright.request.newContext({
      baseURL: apiUrl,
      failOnStatusCode: true,
    });
    const api = new ApiDriver(apiUrl, request);
    await provide(api);
    await api.setClock(null);
    await request.dispose();
  },
});

export { expect };
