import type { Locator, Page } from '@playwright/test';

/** A string matches any part of the button's name. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name });
}

/** Presses the first button whose whole name is `name`. */
export async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).first().click();
}
