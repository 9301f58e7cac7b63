import { SIGN_IN_RESULT } from '@/dev/standIns/api/accountData';
import { updatePreferences } from '@/store/preferences';
import { startSession } from '@/store/session';
import { advanceTime, emitNetworkChange } from '@/tests/support/device';
import { setProfile } from '@/tests/support/profile';
import { startDataLayer } from '@/tests/support/startDataLayer';

async function startGuestWithLargeText() {
  const app = await startDataLayer({ isSignedIn: false });
  updatePreferences(app.dataLayer, { textSize: 24 });
  return app;
}

test("a guest's preferences survive a restart", async () => {
  const { stopApp } = await startGuestWithLargeText();

  const { getState } = await startDataLayer(await stopApp());

  expect(getState().preferences.textSize).toBe(24);
});

test("a new account takes the guest's preferences", async () => {
  const { dataLayer, api, getState } = await startGuestWithLargeText();

  await startSession(dataLayer, { ...SIGN_IN_RESULT, isNewAccount: true });
  await advanceTime();

  expect(api.getRequests('PATCH /me')).toMatchObject([{ body: { textSize: 24 } }]);
  expect(getState().preferences.textSize).toBe(24);
});

test("an existing account's preferences replace the guest's", async () => {
  const { dataLayer, api, getState } = await startGuestWithLargeText();
  setProfile(api, { textSize: 16 });

  await startSession(dataLayer, SIGN_IN_RESULT);
  await advanceTime();

  expect(getState().preferences.textSize).toBe(16);
});

test('offline changes are sent as one request with only the changed fields', async () => {
  const { dataLayer, api } = await startDataLayer();
  await emitNetworkChange(false);
  updatePreferences(dataLayer, { textSize: 24 });
  updatePreferences(dataLayer, { pageTheme: 'sepia' });

  await emitNetworkChange(true);

  const bodies = api.getRequests('PATCH /me').map((request) => request.body);
  expect(bodies).toEqual([{ textSize: 24, pageTheme: 'sepia' }]);
});

test("an offline change combines with another device's change to another field", async () => {
  const { dataLayer, api, getState } = await startDataLayer();
  await emitNetworkChange(false);
  updatePreferences(dataLayer, { textSize: 24 });
  setProfile(api, { pageTheme: 'black' });

  await emitNetworkChange(true);

  expect(getState().preferences).toMatchObject({ textSize: 24, pageTheme: 'black' });
});
