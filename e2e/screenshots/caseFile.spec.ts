import { confirmUnlock, openCaseFileTab, waitForMap } from '@/e2e/support/caseFile';
import { failRequests } from '@/e2e/support/failures';
import { expect, test } from '@/e2e/support/fixtures';
import { saveScreenshot, waitForStableMarkup } from '@/e2e/support/screenshots';
import { signInByApi } from '@/e2e/support/signIn';

test('Case file for a guest', async ({ page, api, t }) => {
  await page.goto(`/case/${(await api.getCase('flannan-isles')).id}/file`);
  await expect(page.getByText(t('caseFile.guest.message'))).toBeVisible();
  await saveScreenshot(page, 'case-file-guest');
});

test.describe('with an account', () => {
  test.beforeEach(({ page, api }) => signInByApi(page, api));

  test('Case file tabs', async ({ page, api, t }) => {
    await page.goto(`/case/${(await api.getCase('flannan-isles')).id}/file`);
    for (const section of ['evidence', 'timeline', 'map', 'theories'] as const) {
      await page.getByRole('tab', { name: t(`caseFile.tabs.${section}`) }).click();
      if (section === 'map') await waitForMap(page);
      await saveScreenshot(page, `case-file-${section}`);
    }
  });

  test('Weekly unlock', async ({ page, api, t }) => {
    await page.goto('/library');
    await expect(page.getByText(t('unlock.available'))).toBeVisible();
    await saveScreenshot(page, 'library-unlock-available');
    await openCaseFileTab(page, api, 'mary-celeste', t('caseFile.tabs.map'));
    await saveScreenshot(page, 'case-file-locked');
    await page.getByRole('button', { name: t('unlock.use') }).click();
    await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 1 });
    await saveScreenshot(page, 'case-file-unlock-confirmation');
    await page
      .getByRole('dialog')
      .getByRole('button', { name: t('unlock.use') })
      .click();
    await waitForMap(page);
    await saveScreenshot(page, 'case-file-map-ocean');
    await openCaseFileTab(page, api, 'dyatlov-pass', t('caseFile.tabs.theories'));
    await expect(page.getByText(t('unlock.next'))).toBeVisible();
    await saveScreenshot(page, 'case-file-unlock-used');
    await page.goto('/library');
    await expect(page.getByText(t('unlock.next'))).toBeVisible();
    await saveScreenshot(page, 'library-unlock-used');
  });

  test('Map of nearby places', async ({ page, api, t }) => {
    await openCaseFileTab(page, api, 'hinterkaifeck', t('caseFile.tabs.map'));
    // A click during the slide would scroll the pager to reach the button.
    await waitForStableMarkup(page);
    await confirmUnlock(page, t);
    await waitForMap(page);
    await saveScreenshot(page, 'case-file-map-town');
    await page.getByRole('button', { name: /^2/ }).click();
    await waitForMap(page);
    await saveScreenshot(page, 'case-file-map-selected');
  });

  test('Map with failed tiles', async ({ page, api, t }) => {
    await page.route(/\.pmtiles/, (route) => route.abort());
    await openCaseFileTab(page, api, 'flannan-isles', t('caseFile.tabs.map'));
    await expect(page.getByText(t('caseFile.map.failed'))).toBeVisible();
    await saveScreenshot(page, 'case-file-map-failed');
  });

  test('Gate offline', async ({ page, api, t }) => {
    await openCaseFileTab(page, api, 'mary-celeste', t('caseFile.tabs.timeline'));
    await page.context().setOffline(true);
    await expect(page.getByText(t('unlock.offline'))).toBeVisible();
    await saveScreenshot(page, 'case-file-locked-offline');
  });

  test('Case file with a missing translation', async ({ page, api, t }) => {
    await page.route(`${api.url}/casefiles/*`, async (route) => {
      const response = await route.fetch({ url: route.request().url().split('?')[0] });
      await route.fulfill({ response, json: { ...(await response.json()), isFallback: true } });
    });
    await page.goto(`/case/${(await api.getCase('flannan-isles')).id}/file`);
    await expect(page.getByText(t('reader.missingTranslation')).first()).toBeVisible();
    await saveScreenshot(page, 'case-file-missing-translation');
  });

  test('Case file loading', async ({ page, api, t }) => {
    await page.route(`${api.url}/casefiles/**`, () => undefined);
    await page.goto(`/case/${(await api.getCase('flannan-isles')).id}/file`);
    await expect(page.getByRole('progressbar', { name: t('common.loading') })).toBeVisible();
    await saveScreenshot(page, 'case-file-loading');
  });

  test('Case file that failed to load', async ({ page, api, t }) => {
    await failRequests(page, `${api.url}/casefiles/**`);
    await page.goto(`/case/${(await api.getCase('flannan-isles')).id}/file`);
    await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
    await saveScreenshot(page, 'case-file-failed');
  });
});
