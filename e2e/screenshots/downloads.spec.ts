import { disconnectApi, downloadCaseBySlug } from '@/e2e/support/downloads';
import { expect, test } from '@/e2e/support/fixtures';
import { saveScreenshot } from '@/e2e/support/screenshots';
import { signInByApi } from '@/e2e/support/signIn';

test('Downloads', async ({ page, api, t }) => {
  await signInByApi(page, api);
  for (const { slug } of await api.getCases()) await downloadCaseBySlug(page, api, slug);
  await page.goto('/downloads');
  await expect(page.getByText(t('downloads.explanation'))).toBeVisible();
  await saveScreenshot(page, 'downloads');

  await page.getByRole('button', { name: t('downloads.removeAll.label') }).click();
  const confirmButton = page
    .getByRole('dialog')
    .getByRole('button', { name: t('downloads.removeAll.confirm') });
  await expect(confirmButton).toBeInViewport({ ratio: 1 });
  await saveScreenshot(page, 'downloads-remove-all');

  await confirmButton.click();
  await expect(confirmButton).toBeHidden();
  await saveScreenshot(page, 'downloads-empty');
});

test('Settings with an unsent change', async ({ page, api, apiUrl, t }) => {
  await signInByApi(page, api);
  const { id, slug } = (await api.getCases())[0]!;
  await downloadCaseBySlug(page, api, slug);
  await disconnectApi(page, apiUrl);
  await page.goto(`/case/${id}/verdict`);
  await page.getByRole('radio').first().click();
  await page.getByRole('button', { name: t('verdict.submit') }).click();
  await expect(page.getByText(t('sync.willSync'))).toBeVisible();

  await page.goto('/settings');
  await page.getByText(t('sync.unsent.description')).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'settings-unsent');
});
