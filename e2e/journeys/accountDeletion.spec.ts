import { expect, test } from '@/e2e/support/fixtures';
import { signInByApi } from '@/e2e/support/signIn';
import type { CaseDetail } from '@/types/api';

function createHeaders(token: string) {
  return { Authorization: `Bearer ${token}` };
}

test('deleting an account takes its vote out of the count', async ({
  page,
  secondPage,
  api,
  t,
}) => {
  const deletedAccount = await signInByApi(page, api);
  const otherAccount = await signInByApi(secondPage, api);
  const { id: caseId } = await api.getCase('dyatlov-pass');
  const caseDetail: CaseDetail = await (await api.request.get(`/cases/${caseId}`)).json();
  for (const { token } of [deletedAccount, otherAccount]) {
    await api.request.put(`/votes/${caseId}`, {
      headers: createHeaders(token),
      data: { optionId: caseDetail.verdictOptions[0]?.id, updatedAt: new Date() },
    });
  }
  async function getTotalCount(): Promise<number> {
    const headers = createHeaders(otherAccount.token);
    const response = await api.request.get(`/votes/${caseId}/results`, { headers });
    return (await response.json()).totalCount;
  }
  const initialCount = await getTotalCount();
  await page.goto('/settings');

  await page.getByRole('button', { name: deletedAccount.email }).click();
  await page.getByRole('button', { name: t('account.delete.label') }).click();
  await page.getByRole('button', { name: t('account.delete.confirm') }).click();

  await expect(page.getByRole('button', { name: t('settings.account.guestTitle') })).toBeVisible();
  expect(await getTotalCount()).toBe(initialCount - 1);
});
