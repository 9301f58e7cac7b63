import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { ApiDriver } from '@/e2e/support/apiDriver';

export async function openCaseFileTab(
  page: Page,
  api: ApiDriver,
  slug: string,
  tabName: string
): Promise<void> {
  await page.goto(`/case/${(await api.getCase(slug)).id}/file`);
  await page.getByRole('tab', { name: tabName }).click();
}

export async function confirmUnlock(page: Page, t: TFunction): Promise<void> {
  await page.getByRole('button', { name: t('unlock.use') }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('unlock.use') })
    .click();
}

export async function waitForMap(page: Page): Promise<void> {
  await expect(page.locator('.maplibregl-map')).toHaveAttribute('aria-busy', 'false');
}
