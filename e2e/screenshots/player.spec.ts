import { pressButton } from '@/e2e/support/controls';
import { expect, test } from '@/e2e/support/fixtures';
import { expectAudioPlaying, seekToFraction, startListening } from '@/e2e/support/player';
import { saveScreenshot } from '@/e2e/support/screenshots';
import { signInByApi } from '@/e2e/support/signIn';

test.beforeEach(({ page, api }) => signInByApi(page, api));

test('the Player, its sheets and the mini player', async ({ page, api, t }) => {
  await startListening(page, api, t, 'flannan-isles');
  await expectAudioPlaying(page, t);
  await pressButton(page, t('player.pause'));
  await seekToFraction(page, t, 0.4);
  await saveScreenshot(page, 'player');

  const sheetLabels = {
    chapters: t('reader.chapters'),
    voice: t('player.voice'),
    sleep: t('player.sleep.title'),
  };
  for (const [name, label] of Object.entries(sheetLabels)) {
    await pressButton(page, label);
    const selectedOption = page.getByRole('dialog').getByRole('radio', { checked: true });
    await selectedOption.click({ trial: true });
    await saveScreenshot(page, `player-${name}`);
    await selectedOption.click();
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  await pressButton(page, t('player.download.action'));
  await expect(page.getByText(t('player.download.status.complete'))).toBeInViewport();
  await saveScreenshot(page, 'player-download');
  await pressButton(page, t('player.download.done'));

  await pressButton(page, t('player.readHere'));
  await saveScreenshot(page, 'player-mini-reader');
  await pressButton(page, t('common.back'));
  await page.getByRole('tab', { name: t('common.tabs.settings') }).click();
  await saveScreenshot(page, 'player-mini-tabs');
  await page.getByRole('button', { name: t('downloads.title') }).click();
  await saveScreenshot(page, 'player-mini-downloads');
});

test('audio that fails to load', async ({ page, api, t }) => {
  await page.route('**/media/audio/**', (route) => route.abort());
  await startListening(page, api, t, 'flannan-isles');
  await expect(page.getByText(t('player.failed'))).toBeVisible();
  await saveScreenshot(page, 'player-failed');
});

test('audio that the server refuses', async ({ page, api, t }) => {
  await page.route('**/chapters/*/audio', async (route) =>
    route.fulfill({
      response: await route.fetch(),
      status: 403,
      json: { code: 'full_access_required', detail: 'Audio requires full access to the case.' },
    })
  );
  await startListening(page, api, t, 'flannan-isles');
  await expect(page.getByRole('heading', { name: t('player.locked.title') })).toBeVisible();
  await saveScreenshot(page, 'player-locked');
});

test('audio that is loading', async ({ page, api, t }) => {
  await page.route('**/chapters/*/audio', () => undefined);
  await startListening(page, api, t, 'flannan-isles');
  await expect(page.getByRole('button', { name: t('player.minimize') })).toBeVisible();
  await saveScreenshot(page, 'player-loading');
});

test('a chapter without audio', async ({ page, api, t }) => {
  await page.route('**/chapters/*/audio', (route) => route.fulfill({ json: { items: [] } }));
  await startListening(page, api, t, 'flannan-isles');
  await expect(page.getByRole('heading', { name: t('player.noAudio.title') })).toBeVisible();
  await saveScreenshot(page, 'player-no-audio');
});

test('the Player with nothing playing', async ({ page, t }) => {
  await page.goto('/player');
  await expect(page.getByText(t('player.idle.title'))).toBeVisible();
  await saveScreenshot(page, 'player-idle');
});
