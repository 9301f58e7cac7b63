import { SIGN_IN_RESULT } from '@/dev/standIns/api/accountData';
import { MAX_RETRY_DELAY_MS } from '@/lib/backoff';
import { submitReceipts } from '@/store/receipts';
import { deleteAccount, endSession, startSession } from '@/store/session';
import { advanceTime } from '@/tests/support/device';
import { acceptReceipts } from '@/tests/support/premium';
import { startDataLayer } from '@/tests/support/startDataLayer';

jest.mock('@/lib/toast');

const RECEIPT = { store: 'app_store', receipt: 'dev:paid:yearly:1' } as const;

async function startWithUnsentReceipt() {
  const app = await startDataLayer();
  acceptReceipts(app.api);
  app.api.isReachable = false;
  await submitReceipts(app.dataLayer, SIGN_IN_RESULT.userId, [RECEIPT]);
  return app;
}

test.each([
  ['user-1', [RECEIPT]],
  ['user-2', []],
])("after user-1's sign-out, a sign-in as %s sends %j", async (userId, expectedReceipts) => {
  const { api, dataLayer } = await startWithUnsentReceipt();
  await endSession(dataLayer);
  api.isReachable = true;

  await startSession(dataLayer, { ...SIGN_IN_RESULT, userId, token: 'token-2' });
  await advanceTime(MAX_RETRY_DELAY_MS);

  const requests = api.getRequests('POST /subscriptions/receipt');
  expect(requests.map(({ body }) => body)).toEqual(expectedReceipts);
});

test('deleting the account discards its unsent receipt', async () => {
  const { api, dataLayer, getState } = await startWithUnsentReceipt();
  api.isReachable = true;

  await deleteAccount(dataLayer);

  expect(getState().receipts).toEqual([]);
});
