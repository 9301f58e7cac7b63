import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

export async function submitOption(page: Page, t: TFunction, optionIndex: number): Promise<void> {
  await page.getByRole('radio').nth(optionIndex).click();
  await page.getByRole('button', { name: t('verdict.submit') }).click();
}

export function getOwnResult(page: Page, t: TFunction) {
  return page.getByRole('listitem', { name: t('verdict.ownChoice') });
}

export async function waitForResults(page: Page, t: TFunction): Promise<void> {
  await expect(getOwnResult(page, t)).toContainText('%');
}

export async function downloadCard(page: Page, t: TFunction) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: t('verdict.share') }).click();
  return download;
}
