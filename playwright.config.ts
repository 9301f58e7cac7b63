import { defineConfig } from '@playwright/test';
import { findChromiumPath } from './e2e/support/chromium';
import type { TestOptions } from './e2e/support/fixtures';
import { LANGUAGES } from './lib/languages';

const DEVICES = {
  '320': { viewport: { width: 320, height: 640 } },
  '390': { viewport: { width: 390, height: 844 } },
  largeText: { viewport: { width: 390, height: 844 }, isMobile: true, fontScale: 2 },
  foldable: { viewport: { width: 690, height: 830 } },
  tablet: { viewport: { width: 1180, height: 820 } },
  tabletPortrait: { viewport: { width: 820, height: 1180 } },
};

/** German has the longest words, and Arabic is mirrored. The narrowest screen gets every language. */
const SCREENSHOT_SETS = [
  { deviceName: '320', locales: LANGUAGES },
  { deviceName: '390', locales: ['en', 'de', 'ar'] },
  { deviceName: 'tablet', locales: ['en', 'de', 'ar'] },
  { deviceName: 'tabletPortrait', locales: ['en'] },
  { deviceName: 'foldable', locales: ['de'] },
  { deviceName: 'largeText', locales: ['de'] },
] as const;

const screenshotProjects = SCREENSHOT_SETS.flatMap(({ deviceName, locales }) =>
  locales.map((locale) => ({
    name: `screenshots-${deviceName}-${locale}`,
    testDir: 'e2e/screenshots',
    use: {
      ...DEVICES[deviceName],
      locale,
      // Rendering at 2x is slow without a GPU, so only the README's pictures use it.
      deviceScaleFactor: deviceName === '390' && locale === 'en' ? 2 : 1,
      contextOptions: { reducedMotion: 'reduce' as const },
    },
  }))
);

export default defineConfig<TestOptions>({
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
      use: { ...DEVICES['390'], locale: 'en' },
    },
    {
      name: 'benchmarks',
      testDir: 'e2e/benchmarks',
      use: { ...DEVICES['390'], locale: 'en' },
    },
    ...screenshotProjects,
  ],
});
