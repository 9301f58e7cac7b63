import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

/** Presses the trial button on the Paywall, then `choice` in the fake store's dialog. */
export async function startTrial(
  page: Page,
  t: TFunction,
  choice: 'Confirm purchase' | 'Ask for approval' | 'Decline payment' | 'Cancel'
): Promise<void> {
  await page.getByRole('button', { name: t('premium.purchase.trial') }).click();
  await page.getByRole('dialog').getByRole('button', { name: choice }).click();
}
