import { confirmUnlock } from '@/e2e/support/caseFile';
import { pressButton } from '@/e2e/support/controls';
import { expect, test } from '@/e2e/support/fixtures';
import {
  expectAudioPlaying,
  getPositionSec,
  seekToFraction,
  startListening,
} from '@/e2e/support/player';
import { startTrial } from '@/e2e/support/premium';
import { getBlock } from '@/e2e/support/reader';
import { signInByApi } from '@/e2e/support/signIn';

test('a free account hears the weekly case without the Paywall', async ({ page, api, t }) => {
  await signInByApi(page, api);

  await startListening(page, api, t, 'flannan-isles');

  await expect(page.getByText('Chapter 1 of 5')).toBeVisible();
  await expectAudioPlaying(page, t);
});

test('the weekly unlock starts the audio of an older case', async ({ page, api, t }) => {
  await signInByApi(page, api);
  await startListening(page, api, t, 'mary-celeste');
  await expect(page).toHaveURL(/\/paywall/);

  await confirmUnlock(page, t);

  await expectAudioPlaying(page, t);
});

test('a subscriber hears an older case into its next chapter, away from the Player', async ({
  page,
  api,
  t,
}) => {
  await signInByApi(page, api, 'subscriber@example.com');
  await startListening(page, api, t, 'db-cooper');
  await expectAudioPlaying(page, t);
  await page.getByRole('radio', { name: '1.5×' }).click();

  await seekToFraction(page, t, 0.95);
  await pressButton(page, t('player.minimize'));

  await page.getByRole('button', { name: /^Open player: The Rear Stairs/i }).click();
  await expectAudioPlaying(page, t);
  expect(await page.evaluate(() => navigator.mediaSession.metadata?.title)).toMatch(/Rear Stairs/i);
});

test('the position carries over to another voice, to the text and back', async ({
  page,
  api,
  t,
}) => {
  await signInByApi(page, api);
  await startListening(page, api, t, 'flannan-isles');
  await expectAudioPlaying(page, t);
  await seekToFraction(page, t, 0.5);

  await pressButton(page, t('player.voice'));
  await page.getByRole('dialog').getByRole('radio', { checked: false }).click();
  await expectAudioPlaying(page, t);
  await pressButton(page, t('player.readHere'));

  await expect(page.getByText(/^5\d% · /)).toBeVisible();
  await expect(getBlock(page, 0)).not.toBeInViewport();
  await page
    .getByRole('button', { name: t('player.listen'), exact: true })
    .last()
    .click();
  await expectAudioPlaying(page, t);
  expect(await getPositionSec(page, t)).toBeGreaterThan(60);
});

test('downloaded audio plays without the server', async ({ page, api, t }) => {
  await signInByApi(page, api);
  await startListening(page, api, t, 'flannan-isles');
  await pressButton(page, t('player.download.action'));
  await pressButton(page, t('player.download.done'));
  await page.route(`${api.url}/**`, (route) => route.abort());

  await pressButton(page, t('reader.chapters'));
  await page.getByRole('dialog').getByRole('radio').last().click();

  await expect(page.getByText('Chapter 5 of 5')).toBeVisible();
  await expectAudioPlaying(page, t);
});

test('a purchase starts the audio of an older case', async ({ page, api, t }) => {
  await signInByApi(page, api);
  await startListening(page, api, t, 'mary-celeste');

  await startTrial(page, t, 'Confirm purchase');

  await expectAudioPlaying(page, t);
});
