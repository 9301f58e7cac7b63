import { expect, test } from '@/e2e/support/fixtures';
import { createSession, signInByApi } from '@/e2e/support/signIn';

test('deleting an account takes its vote out of the count', async ({ page, api, t }) => {
  const deletedAccount = await signInByApi(page, api);
  const otherAccount = await createSession(api);
  const caseDetail = await api.getCaseDetail('dyatlov-pass');
  await api.putVote(caseDetail, 0, deletedAccount.token);
  await api.putVote(caseDetail, 0, otherAccount.token);
  const initialResults = await api.getResults(caseDetail.id, otherAccount.token);
  await page.goto('/settings');

  await page.getByRole('button', { name: deletedAccount.email }).click();
  await page.getByRole('button', { name: t('account.delete.label') }).click();
  await page.getByRole('button', { name: t('account.delete.confirm') }).click();

  await expect(page.getByRole('button', { name: t('settings.account.guestTitle') })).toBeVisible();
  const results = await api.getResults(caseDetail.id, otherAccount.token);
  expect(results.totalCount).toBe(initialResults.totalCount - 1);
});
