import { expect, type Page } from '@playwright/test';

export async function chooseArabic(page: Page): Promise<void> {
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Language, English' }).click();
  await page.getByRole('radio', { name: 'العربية' }).click();
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  await expect(page).toHaveURL(/\/settings$/);
}
