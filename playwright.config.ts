import { defineConfig } from '@playwright/test';
import { findChromiumPath } from './e2e/support/chromium';
import { LANGUAGES } from './lib/languages';

const VIEWPORTS = {
  '320': { width: 320, height: 640 },
  '390': { width: 390, height: 844 },
  foldable: { width: 690, height: 830 },
  tablet: { width: 1180, height: 820 },
};

const screenshotProjects = Object.entries(VIEWPORTS).flatMap(([size, viewport]) =>
  LANGUAGES.map((locale) => ({
    name: `screenshots-${size}-${locale}`,
    testDir: 'e2e/screenshots',
    use: { viewport, locale, deviceScaleFactor: viewport.width >= 600 ? 1 : 2 },
  }))
);

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    timezoneId: 'UTC',
    launchOptions: { executablePath: findChromiumPath() },
  },
  projects: [
    {
      name: 'journeys',
      testDir: 'e2e/journeys',
      use: { viewport: VIEWPORTS['390'], locale: 'en' },
    },
    ...screenshotProjects,
  ],
});
