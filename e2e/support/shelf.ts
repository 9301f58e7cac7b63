import { test, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { createAuthHeaders, type ApiDriver } from '@/e2e/support/apiDriver';
import { getBlock, revealBars, scrollToReadingLine } from '@/e2e/support/reader';
import type { TestAccount } from '@/e2e/support/signIn';
import { hasSpread } from '@/e2e/support/spread';

export async function saveCaseByApi(
  api: ApiDriver,
  account: TestAccount,
  slug: string
): Promise<void> {
  const { id } = await api.getCase(slug);
  await api.request.put(`/shelf/${id}`, {
    headers: createAuthHeaders(account.token),
    data: { updatedAt: new Date() },
  });
}

/** Highlights the third paragraph of the case's second chapter, and returns its text. */
export async function highlightParagraphByApi(
  api: ApiDriver,
  account: TestAccount,
  slug: string
): Promise<string> {
  const chapter = await api.getChapter(slug, 1, test.info().project.use.locale);
  const chapterId = chapter.id;
  const { text: quote, textStart: start } = chapter.body.filter(
    ({ kind }) => kind === 'paragraph'
  )[2]!;
  const range = { start, end: start + quote.length };
  await api.request.put('/highlights', {
    headers: createAuthHeaders(account.token),
    data: { id: randomUUID(), chapterId, ...range, quote, isDeleted: false, updatedAt: new Date() },
  });
  return quote;
}

/** The preview has no long press, so this uses the bar's action, labeled `actionLabel`. */
export async function startSelection(page: Page, actionLabel: string): Promise<void> {
  if (!hasSpread(page)) {
    await scrollToReadingLine(page, getBlock(page, 0));
    await revealBars(page);
  }
  await page.getByRole('button', { name: actionLabel }).click();
}
