import { readFile } from 'node:fs/promises';
import { expect, test } from '@/e2e/support/fixtures';
import { createSession, signInByApi, signInThroughScreen } from '@/e2e/support/signIn';
import { downloadCard, getOwnResult, submitOption, waitForResults } from '@/e2e/support/verdict';

test('a changed verdict moves one vote and keeps the total', async ({ page, api, t }) => {
  const { id } = await api.getCaseDetail('flannan-isles');
  const { token } = await signInByApi(page, api);
  await page.goto(`/case/${id}/verdict`);
  await submitOption(page, t, 0);
  await waitForResults(page, t);
  const before = await api.getResults(id, token);

  await page.getByRole('button', { name: t('verdict.change') }).click();
  await submitOption(page, t, 1);
  await waitForResults(page, t);

  const after = await api.getResults(id, token);
  const differences = after.options.map(
    ({ voteCount }, index) => voteCount - (before.options[index]?.voteCount ?? 0)
  );
  expect(differences.slice(0, 2)).toEqual([-1, 1]);
  expect(after.totalCount).toBe(before.totalCount);
  await expect(page.getByText(new RegExp(`^${before.totalCount} readers? ha`))).toBeVisible();
  await expect(page.getByRole('listitem').nth(1)).toHaveAccessibleName(/[1-9]\d*%, Your verdict/);
});

test('an offline vote is queued and syncs on reconnect', async ({ page, api, t }) => {
  const { id, verdictOptions } = await api.getCaseDetail('mary-celeste');
  const { token } = await signInByApi(page, api);
  await page.goto(`/case/${id}/verdict`);
  await expect(page.getByRole('radiogroup')).toBeVisible();
  await page.context().setOffline(true);

  await submitOption(page, t, 2);
  await expect(page.getByText(t('sync.willSync'))).toBeVisible();
  await expect(getOwnResult(page, t)).not.toContainText('%');
  await page.context().setOffline(false);

  await waitForResults(page, t);
  expect(await api.getJson('/votes', token)).toMatchObject({
    items: [{ optionId: verdictOptions[2]?.id }],
  });
});

test('another reader’s vote changes the open results', async ({ page, api, t }) => {
  const caseDetail = await api.getCaseDetail('dyatlov-pass');
  const { token } = await signInByApi(page, api);
  await page.goto(`/case/${caseDetail.id}/verdict`);
  await submitOption(page, t, 0);
  await waitForResults(page, t);
  const { totalCount } = await api.getResults(caseDetail.id, token);

  await api.putVote(caseDetail, 1, (await createSession(api)).token);

  await expect(page.getByText(`${totalCount + 1} readers have voted`)).toBeVisible();
});

test('a second device shows the reader’s own choice', async ({ page, secondPage, api, t }) => {
  const { id } = await api.getCaseDetail('mary-celeste');
  const { email } = await signInByApi(page, api);
  await page.goto(`/case/${id}/verdict`);
  await submitOption(page, t, 1);
  await waitForResults(page, t);

  await signInByApi(secondPage, api, email);
  await secondPage.goto(page.url());

  await expect(secondPage.getByRole('listitem').nth(1)).toHaveAccessibleName(/Your verdict/);
});

test('a guest’s vote completes after sign-in', async ({ page, api, t }) => {
  const { id } = await api.getCaseDetail('mary-celeste');
  await page.goto(`/case/${id}/verdict`);

  await submitOption(page, t, 1);
  await page.getByRole('button', { name: t('gate.createAccount') }).click();
  await signInThroughScreen(page, api);

  await expect(page.getByRole('listitem').nth(1)).toHaveAccessibleName(/%, Your verdict/);
});

test('the share card is a PNG of 1080 by 1350 pixels', async ({ page, api, t }) => {
  const { id } = await api.getCaseDetail('mary-celeste');
  await signInByApi(page, api);
  await page.goto(`/case/${id}/verdict`);
  await submitOption(page, t, 0);

  const download = await downloadCard(page, t);

  // A PNG's header has the width at byte 16 and the height at byte 20.
  const png = await readFile(await download.path());
  expect([png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([1080, 1350]);
});
