import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { ApiDriver } from '@/e2e/support/apiDriver';
import { createSession } from '@/e2e/support/signIn';
import type { CaseDetail, VoteResults } from '@/types/api';

export async function getCaseDetail(api: ApiDriver, slug: string): Promise<CaseDetail> {
  const { id } = await api.getCase(slug);
  return (await api.request.get(`/cases/${id}`)).json();
}

/** Casts the vote of a new account. */
export async function addVote(api: ApiDriver, caseDetail: CaseDetail, optionIndex: number) {
  const { token } = await createSession(api);
  await api.request.put(`/votes/${caseDetail.id}`, {
    headers: { Authorization: `Bearer ${token}` },
    data: { optionId: caseDetail.verdictOptions[optionIndex]?.id, updatedAt: new Date() },
  });
}

export async function getResults(
  api: ApiDriver,
  caseId: string,
  token: string
): Promise<VoteResults> {
  const headers = { Authorization: `Bearer ${token}` };
  return (await api.request.get(`/votes/${caseId}/results`, { headers })).json();
}

export async function submitOption(page: Page, t: TFunction, optionIndex: number): Promise<void> {
  await page.getByRole('radio').nth(optionIndex).click();
  await page.getByRole('button', { name: t('verdict.submit') }).click();
}

export function getOwnResult(page: Page, t: TFunction) {
  return page.getByRole('listitem', { name: t('verdict.ownChoice') });
}

export async function waitForResults(page: Page, t: TFunction): Promise<void> {
  await expect(getOwnResult(page, t)).toContainText('%');
}

export async function downloadCard(page: Page, t: TFunction) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: t('verdict.share') }).click();
  return download;
}
