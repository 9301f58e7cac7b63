import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { WEEKLY_CASE } from '@/dev/standIns/api/caseData';
import { throwApiError } from '@/dev/standIns/api/defaultHandlers';
import { advanceTime, emitAppStateChange, emitNetworkChange } from '@/tests/support/device';
import { renderVerdict, sendServerEvent } from '@/tests/support/verdict';

const MAX_REFRESH_DELAY_MS = 5_000;

async function renderConnectedApp() {
  const { api } = await renderVerdict();
  api.events.acceptSocket();
  return api;
}

test('sends the token in the first message and not in the URL', async () => {
  const { events } = await renderConnectedApp();

  expect(events.sockets).toMatchObject([
    {
      url: 'wss://api.test/events',
      messages: [{ type: 'subscribe', token: 'token-1', caseId: 'weekly-case' }],
    },
  ]);
});

test('stops watching the results when the screen closes', async () => {
  const { events } = await renderConnectedApp();

  act(() => router.back());

  expect(events.getCurrentSocket().messages.at(-1)).toMatchObject({ caseId: null });
});

test('closes in the background', async () => {
  const { events } = await renderConnectedApp();

  await emitAppStateChange('background');
  await advanceTime(60_000);

  expect(events.sockets).toMatchObject([{ isClosed: true }]);
});

test('subscribes again in the foreground', async () => {
  const { events } = await renderConnectedApp();
  await emitAppStateChange('background');

  await emitAppStateChange('active');
  events.acceptSocket();

  expect(events.sockets[1]?.messages).toMatchObject([{ caseId: 'weekly-case' }]);
});

test('replaces the socket when the network returns', async () => {
  const { events } = await renderConnectedApp();

  await emitNetworkChange(false);
  await emitNetworkChange(true);

  expect(events.sockets).toMatchObject([{ isClosed: true }, { isClosed: false }]);
});

test('waits 2 to 4 seconds after a second failure in a row', async () => {
  const { events } = await renderConnectedApp();
  events.dropSocket();
  await advanceTime(2_000);
  events.dropSocket();

  await advanceTime(1_999);
  expect(events.sockets).toHaveLength(2);
  await advanceTime(2_001);
  expect(events.sockets).toHaveLength(3);
});

test('subscribes as a guest after the server refuses the token', async () => {
  const api = await renderConnectedApp();
  api.setHandler('GET /me', () => throwApiError(401, 'session_expired'));

  await sendServerEvent(api, { type: 'error', code: 'session_expired', detail: 'Expired.' });

  expect(api.events.getCurrentSocket().messages.at(-1)).toMatchObject({ token: null });
});

test('shows a correction of the open case', async () => {
  const api = await renderConnectedApp();
  api.setHandler('GET /cases/{case_id}', () => ({ ...WEEKLY_CASE, verdictQuestion: 'Who left?' }));

  await sendServerEvent(api, { type: 'case_revised', caseId: WEEKLY_CASE.id, revision: 2 });
  await advanceTime(MAX_REFRESH_DELAY_MS);

  expect(screen.getByText('Who left?')).toBeOnTheScreen();
});

test('fetches the cases once for the events of a release', async () => {
  const { api } = await renderVerdict({ url: '/' });
  const previousRequestCount = api.getRequests('GET /cases').length;

  await sendServerEvent(api, { type: 'case_released', caseId: 'new-case' });
  await sendServerEvent(api, { type: 'schedule_changed' });
  await advanceTime(MAX_REFRESH_DELAY_MS);

  expect(api.getRequests('GET /cases')).toHaveLength(previousRequestCount + 1);
});

test('refreshes content after a lost connection', async () => {
  const api = await renderConnectedApp();
  api.events.dropSocket();
  api.setHandler('GET /cases/{case_id}', () => ({ ...WEEKLY_CASE, verdictQuestion: 'Who left?' }));

  await advanceTime(2_000);
  api.events.acceptSocket();
  await advanceTime(MAX_REFRESH_DELAY_MS);

  expect(screen.getByText('Who left?')).toBeOnTheScreen();
});
