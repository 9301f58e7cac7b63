import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { ApiDriver } from '@/e2e/support/apiDriver';
import { pressButton } from '@/e2e/support/controls';
import { openCaseBySlug, waitForChapter } from '@/e2e/support/reader';

export async function startListening(
  page: Page,
  api: ApiDriver,
  t: TFunction,
  slug: string
): Promise<void> {
  await openCaseBySlug(page, api, slug);
  await waitForChapter(page);
  await pressButton(page, t('player.listen'));
}

export async function getPositionSec(page: Page, t: TFunction): Promise<number> {
  const seekBar = page.getByRole('slider', { name: t('player.position') });
  return Number(await seekBar.getAttribute('aria-valuenow'));
}

/** The position comes from the browser's audio element, so it advances only if audio is decoded. */
export async function expectAudioPlaying(page: Page, t: TFunction): Promise<void> {
  const pauseButton = page.getByRole('button', { name: t('player.pause'), exact: true });
  await expect(pauseButton).toHaveAttribute('aria-busy', 'false');
  const startSec = await getPositionSec(page, t);
  await expect.poll(() => getPositionSec(page, t)).toBeGreaterThan(startSec);
}

/** `fraction` is from 0 to 1. */
export async function seekToFraction(page: Page, t: TFunction, fraction: number): Promise<void> {
  const seekBar = page.getByRole('slider', { name: t('player.position') });
  const { width, height } = (await seekBar.boundingBox())!;
  await seekBar.click({ position: { x: width * fraction, y: height / 2 } });
}
