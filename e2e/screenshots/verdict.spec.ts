import { failRequests } from '@/e2e/support/failures';
import { expect, test } from '@/e2e/support/fixtures';
import { getScreenshotPath, saveScreenshot } from '@/e2e/support/screenshots';
import { signInByApi } from '@/e2e/support/signIn';
import { downloadCard, submitOption, waitForResults } from '@/e2e/support/verdict';

test('ballot, results and share card', async ({ page, api, t }) => {
  const { id } = await api.getCase('flannan-isles');
  await signInByApi(page, api);
  await page.goto(`/case/${id}/verdict`);
  await expect(page.getByRole('radiogroup')).toBeVisible();
  await saveScreenshot(page, 'verdict-ballot');

  await submitOption(page, t, 1);
  await waitForResults(page, t);
  await saveScreenshot(page, 'verdict-results');

  const download = await downloadCard(page, t);
  await download.saveAs(getScreenshotPath('verdict-card'));

  await page.getByRole('button', { name: t('verdict.change') }).click();
  await saveScreenshot(page, 'verdict-change');

  await page.context().setOffline(true);
  await submitOption(page, t, 0);
  await expect(page.getByText(t('sync.willSync'))).toBeVisible();
  await saveScreenshot(page, 'verdict-will-sync');
});

test('results that fail to load', async ({ page, api, t }) => {
  const { id } = await api.getCase('dyatlov-pass');
  await signInByApi(page, api);
  await page.routeWebSocket(/\/events$/, () => undefined);
  await failRequests(page, `${api.url}/votes/*/results`);
  await page.goto(`/case/${id}/verdict`);
  await submitOption(page, t, 0);
  await expect(page.getByText(t('verdict.resultsFailed'))).toBeVisible();
  await saveScreenshot(page, 'verdict-results-error');
});

test('a guest’s vote', async ({ page, api, t }) => {
  const { id } = await api.getCase('mary-celeste');
  await page.goto(`/case/${id}/verdict`);
  await submitOption(page, t, 0);
  await expect(page.getByText(t('gate.signIn'))).toBeInViewport();
  await saveScreenshot(page, 'verdict-guest');
});

test('a case that is loading', async ({ page, api, t }) => {
  const { id } = await api.getCase('mary-celeste');
  await page.route(`${api.url}/cases/**`, () => undefined);
  await page.goto(`/case/${id}/verdict`);
  await expect(page.getByRole('progressbar', { name: t('common.loading') }).last()).toBeVisible();
  await saveScreenshot(page, 'verdict-loading');
});

test('a case that failed to load', async ({ page, api, t }) => {
  const { id } = await api.getCase('mary-celeste');
  await failRequests(page, `${api.url}/cases/**`);
  await page.goto(`/case/${id}/verdict`);
  await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
  await saveScreenshot(page, 'verdict-failed');
});
