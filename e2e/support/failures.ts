import type { Page } from '@playwright/test';

/** Answers the matching requests as the server does without its database. */
export async function failRequests(page: Page, urlPattern: string): Promise<void> {
  await page.route(urlPattern, (route) =>
    route.fulfill({
      status: 503,
      json: { code: 'database_unavailable', detail: 'The database is unavailable.' },
    })
  );
}
