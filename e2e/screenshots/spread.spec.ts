import { expect, test } from '@/e2e/support/fixtures';
import { openCaseBySlug } from '@/e2e/support/reader';
import { saveScreenshot } from '@/e2e/support/screenshots';
import { signInByApi } from '@/e2e/support/signIn';
import {
  getLastPageLabel,
  hasSpread,
  turnPage,
  turnToElement,
  waitForSpread,
} from '@/e2e/support/spread';

const SLUG = 'flannan-isles';

test.beforeEach(({ page }) => test.skip(!hasSpread(page), 'A phone has no spread.'));

test('the first chapter', async ({ page, api, t }) => {
  await openCaseBySlug(page, api, SLUG);
  await waitForSpread(page);
  await saveScreenshot(page, 'spread-title');
  await turnPage(page, t);
  await saveScreenshot(page, 'spread-first-pages');
  await turnPage(page, t);
  await saveScreenshot(page, 'spread-next-pages');
  await turnToElement(page, t, getLastPageLabel(page));
  await saveScreenshot(page, 'spread-chapter-end');
});

test('the case file beside the story', async ({ page, api, t }) => {
  await signInByApi(page, api);
  await openCaseBySlug(page, api, SLUG, 1);
  await page.getByRole('button', { name: t('caseFile.title') }).click();
  await page.getByRole('tab', { name: t('caseFile.tabs.timeline') }).click();
  await turnPage(page, t);
  await saveScreenshot(page, 'spread-case-file');
});

test('the verdict page', async ({ page, api, t }) => {
  await signInByApi(page, api);
  await openCaseBySlug(page, api, SLUG, 4);
  await turnToElement(page, t, page.getByText(t('reader.closing.overline')));
  await saveScreenshot(page, 'spread-closing');
});

test('the largest text', async ({ page, api, t }) => {
  await openCaseBySlug(page, api, SLUG, 1);
  await page.getByRole('button', { name: t('reader.settings.title') }).click();
  const largerButton = page.getByRole('button', { name: t('reader.settings.largerText') });
  while (await largerButton.isEnabled()) await largerButton.click();
  await page.mouse.click(page.viewportSize()!.width / 2, 10);
  await expect(page.getByRole('dialog')).toBeHidden();
  await waitForSpread(page);
  await saveScreenshot(page, 'spread-large-text');
});
