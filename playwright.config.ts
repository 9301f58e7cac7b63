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
    use: {
      viewport,
      locale,
      // Rendering at 2x is slow without a GPU, so only the README's pictures use it.
      deviceScaleFactor: size === '390' && locale === 'en' ? 2 : 1,
      contextOptions: { reducedMotion: 'reduce' as const },
    },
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
    {
      name: 'benchmarks',
      testDir: 'e2e/benchmarks',
      use: { viewport: VIEWPORTS['390'], locale: 'en' },
    },
    ...screenshotProjects,
  ],
});
