import type { Page } from '@playwright/test';
import { getButton } from '@/e2e/support/controls';
import { expect, test } from '@/e2e/support/fixtures';
import {
  getBlock,
  getDistanceFromReadingLine,
  openCaseBySlug,
  revealBars,
  scrollToChapterEnd,
  scrollToReadingLine,
  waitForChapter,
} from '@/e2e/support/reader';
import { signInThroughScreen } from '@/e2e/support/signIn';

const MAX_POSITION_ERROR = 3;

async function readOnToChapter(page: Page, chapterNumber: number) {
  await scrollToChapterEnd(page);
  await getButton(page, `Read chapter ${chapterNumber}`).click();
}

async function expectBlockAtReadingLine(page: Page, blockIndex: number) {
  await expect
    .poll(() => getDistanceFromReadingLine(getBlock(page, blockIndex)))
    .toBeLessThan(MAX_POSITION_ERROR);
}

test('a guest reads a case, signs in at the gate and resumes after a restart', async ({
  page,
  api,
}) => {
  await test.step('open the case from Home', async () => {
    await page.goto('/');
    await getButton(page, /The Dark Light/).click();
    await expect(page.getByRole('heading', { name: 'No Answer' })).toBeVisible();
  });

  await test.step('see an illustration trace in', async () => {
    const illustration = page.getByRole('img', { name: /A steamer lies below/ });
    await expect(illustration.getByTestId('stroke-drawing')).toBeAttached();
    await scrollToReadingLine(page, illustration);
    await expect(illustration.getByTestId('stroke-drawing')).not.toBeAttached();
  });

  await test.step('meet the gate at chapter 3 and sign in', async () => {
    await readOnToChapter(page, 2);
    await readOnToChapter(page, 3);
    await getButton(page, 'Create free account').click();
    await signInThroughScreen(page, api);
    await expect(getBlock(page, 0)).toBeVisible();
  });

  await test.step('read to the end', async () => {
    await readOnToChapter(page, 4);
    await readOnToChapter(page, 5);
    await scrollToChapterEnd(page);
    await expect(page.getByText('100%', { exact: true })).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Sources' })).toBeVisible();
  });

  await test.step('go back to a passage, restart and continue from it', async () => {
    const progressSaved = page.waitForResponse((response) => {
      const offset = response.request().postDataJSON()?.offset;
      return response.url().endsWith('/progress') && offset > 0 && offset < 1;
    });
    await scrollToReadingLine(page, getBlock(page, 2));
    await progressSaved;
    await page.goto('/');
    await getButton(page, /^Continue reading.*Chapter 5/).click();
    await expectBlockAtReadingLine(page, 2);
  });
});

test('the passage stays in view when the text size changes', async ({ page, api }) => {
  await openCaseBySlug(page, api, 'flannan-isles', 1);
  await scrollToReadingLine(page, getBlock(page, 3));
  await revealBars(page);
  await getButton(page, 'Reading settings').click();

  for (let pressCount = 0; pressCount < 6; pressCount++) {
    await getButton(page, 'Larger text').click();
  }

  await expect(page.getByRole('slider', { name: 'Text size' })).toHaveAttribute(
    'aria-valuenow',
    '24'
  );
  await expectBlockAtReadingLine(page, 3);
});

test('the passage stays in view when the phone rotates and back', async ({ page, api }) => {
  const portrait = page.viewportSize()!;
  await openCaseBySlug(page, api, 'flannan-isles', 1);
  await scrollToReadingLine(page, getBlock(page, 3));
  await revealBars(page);

  await page.setViewportSize({ width: portrait.height, height: portrait.width });
  await expectBlockAtReadingLine(page, 3);
  await page.setViewportSize(portrait);

  await expectBlockAtReadingLine(page, 3);
});

test('the seek bar moves through the chapter', async ({ page, api }) => {
  await openCaseBySlug(page, api, 'flannan-isles', 1);
  await waitForChapter(page);

  await page.getByRole('slider', { name: 'Position in chapter' }).click();

  await expect(page.getByText(/^5\d% · /)).toBeVisible();
  await expect(getBlock(page, 0)).not.toBeInViewport();
});
