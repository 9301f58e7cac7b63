import { confirmUnlock, openCaseFileTab, waitForMap } from '@/e2e/support/caseFile';
import { expect, test } from '@/e2e/support/fixtures';
import { signInByApi } from '@/e2e/support/signIn';

const MARY_CELESTE_DATE = /^\d+ December 1872$/;

test.beforeEach(({ page, api }) => signInByApi(page, api));

test('a free account opens the timeline of the weekly case', async ({ page, api, t }) => {
  await page.goto(`/case/${(await api.getCase('flannan-isles')).id}`);

  await page
    .getByTestId('chapter-scroll')
    .getByRole('button', { name: t('caseFile.title') })
    .click();
  await page.getByRole('tab', { name: t('caseFile.tabs.timeline') }).click();

  await expect(page.getByText('26 December 1900', { exact: true })).toBeInViewport();
});

test('the map draws the bundled tiles', async ({ page, api, t }) => {
  await openCaseFileTab(page, api, 'flannan-isles', t('caseFile.tabs.map'));

  await waitForMap(page);

  await expect(page.getByRole('img', { name: t('caseFile.map.label') })).toBeInViewport();
});

test('the weekly unlock opens an older case and shows as used', async ({ page, api, t }) => {
  await openCaseFileTab(page, api, 'mary-celeste', t('caseFile.tabs.timeline'));

  await confirmUnlock(page, t);

  await expect(page.getByText(MARY_CELESTE_DATE).first()).toBeVisible();
  await page.goto('/library');
  await expect(page.getByText(t('case.badges.unlocked'), { exact: true })).toBeVisible();
  await expect(page.getByText(t('unlock.next'))).toBeVisible();
});

test('a second unlock in one week shows the countdown', async ({ page, api, t }) => {
  await openCaseFileTab(page, api, 'mary-celeste', t('caseFile.tabs.timeline'));
  await confirmUnlock(page, t);
  await expect(page.getByText(t('caseFile.locked.timeline'))).toBeHidden();

  await openCaseFileTab(page, api, 'dyatlov-pass', t('caseFile.tabs.timeline'));

  await expect(page.getByText(t('unlock.next'))).toBeInViewport();
  await expect(page.getByRole('timer')).toBeInViewport();
  await expect(page.getByRole('button', { name: t('unlock.use') })).toBeHidden();
});

test('a retry after a lost response opens the case', async ({ page, api, t }) => {
  await openCaseFileTab(page, api, 'mary-celeste', t('caseFile.tabs.timeline'));
  await expect(page.getByText(t('unlock.available'))).toBeVisible();
  await page.route(`${api.url}/**`, async (route) => {
    if (route.request().url().endsWith('/unlocks')) await route.fetch();
    await route.abort();
  });
  await confirmUnlock(page, t);
  await expect(page.getByText(t('unlock.offline')).first()).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();

  // Only the retry restores the connection, so that no automatic refetch opens the case first.
  await page.route(`${api.url}/unlocks`, async (route) => {
    await page.unroute(`${api.url}/**`);
    await route.continue();
  });
  await confirmUnlock(page, t);

  await expect(page.getByText(t('caseFile.locked.timeline'))).toBeHidden();
  await expect(page.getByText(MARY_CELESTE_DATE).first()).toBeVisible();
});
