import { act, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { router } from 'expo-router';
import { BackHandler } from 'react-native';
import { throwApiError } from '@/dev/standIns/api/defaultHandlers';
import { advanceTime, emitNetworkChange, QUERY_RETRY_DURATION_MS } from '@/tests/support/device';
import { pressButton } from '@/tests/support/interactions';
import { getButton } from '@/tests/support/queries';
import { signInWithEmail } from '@/tests/support/signInSteps';
import {
  createResults,
  QUARREL_ID,
  renderVerdict,
  sendServerEvent,
  setStoredVote,
  submitOption,
  VERDICT_URL,
} from '@/tests/support/verdict';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

const RESULTS_ROUTE = 'GET /votes/{case_id}/results';
const VOTE_ROUTE = 'PUT /votes/{case_id}';

describe('voting', () => {
  test('disables Submit until an option is chosen', async () => {
    await renderVerdict();

    expect(getButton('Submit')).toBeDisabled();
  });

  test('requests no results before the vote', async () => {
    const { api } = await renderVerdict();

    expect(api.getRequests(RESULTS_ROUTE)).toEqual([]);
  });

  test('shows the percentages and the total after the vote', async () => {
    await renderVerdict();

    await submitOption('A quarrel');

    expect(screen.getByLabelText('An accident, 67%')).toBeOnTheScreen();
    expect(screen.getByLabelText('A quarrel, 33%, Your verdict')).toBeOnTheScreen();
    expect(screen.getByText('3 readers have voted')).toBeOnTheScreen();
  });

  test('confirms the vote with haptics', async () => {
    await renderVerdict();

    await submitOption('A quarrel');

    expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
  });

  test('fetches the results again after a changed verdict', async () => {
    const { api } = await renderVerdict({ hasVoted: true });
    api.setHandler(RESULTS_ROUTE, () => createResults(1, 2));

    await pressButton('Change verdict');
    await submitOption('A quarrel');

    expect(screen.getByLabelText('A quarrel, 67%, Your verdict')).toBeOnTheScreen();
  });

  test('keeps the vote when the change is canceled', async () => {
    await renderVerdict({ hasVoted: true });

    await pressButton('Change verdict');
    await pressButton('Cancel');

    expect(screen.getByLabelText('An accident, 67%, Your verdict')).toBeOnTheScreen();
  });

  test('removes its back listener when a screen covers the ballot', async () => {
    const removeListener = jest.fn();
    await renderVerdict({ hasVoted: true });
    jest.spyOn(BackHandler, 'addEventListener').mockReturnValueOnce({ remove: removeListener });
    await pressButton('Change verdict');

    act(() => router.push('/player'));
    await advanceTime();

    expect(removeListener).toHaveBeenCalledTimes(1);
  });

  test('returns to the ballot when the server refuses the option', async () => {
    const { api } = await renderVerdict();
    api.setHandler(VOTE_ROUTE, () => throwApiError(404, 'option_not_found'));

    await submitOption('A quarrel');

    expect(screen.getByText(/that option was removed/)).toBeOnTheScreen();
    expect(getButton('Submit')).toBeOnTheScreen();
  });

  test('completes a guest’s vote after sign-in', async () => {
    const { api } = await renderVerdict({ isSignedIn: false });
    await submitOption('A quarrel');

    await pressButton('Create free account');
    await signInWithEmail();
    await advanceTime(50);

    expect(api.getRequests(VOTE_ROUTE)).toMatchObject([{ body: { optionId: QUARREL_ID } }]);
  });

  test('opens from the reader’s bar', async () => {
    const { getPathname } = await renderVerdict({ url: '/case/weekly-case?chapter=1' });

    await pressButton('Verdict');

    expect(getPathname()).toBe(VERDICT_URL);
  });
});

describe('a queued vote', () => {
  async function voteOffline() {
    const app = await renderVerdict();
    app.api.isReachable = false;
    await emitNetworkChange(false);
    await submitOption('A quarrel');
    return app;
  }

  test('shows the choice without counts, and "Will sync"', async () => {
    await voteOffline();

    expect(screen.getByLabelText('A quarrel, Your verdict')).toBeOnTheScreen();
    expect(screen.getByText('Will sync')).toBeOnTheScreen();
    expect(screen.getByText('Will sync when you’re back online.')).toBeOnTheScreen();
  });

  test('survives a restart', async () => {
    const { restartApp } = await voteOffline();

    await restartApp(VERDICT_URL);

    expect(screen.getByLabelText('A quarrel, Your verdict')).toBeOnTheScreen();
  });

  test('gets its results after the reconnect', async () => {
    const { api } = await voteOffline();

    api.isReachable = true;
    await emitNetworkChange(true);
    await advanceTime(50);

    expect(screen.getByLabelText('A quarrel, 33%, Your verdict')).toBeOnTheScreen();
  });

  test('shows "Will sync" while the server fails', async () => {
    const { api } = await renderVerdict();
    api.setHandler(VOTE_ROUTE, () => throwApiError(503, 'database_unavailable'));

    await submitOption('A quarrel');
    await advanceTime(3_000);

    expect(screen.getByText('Will sync')).toBeOnTheScreen();
  });
});

describe('results', () => {
  test('refreshes the counts and the reader’s choice on opening', async () => {
    const { api } = await renderVerdict({ hasVoted: true });
    act(() => router.back());
    setStoredVote(api, QUARREL_ID);
    api.setHandler(RESULTS_ROUTE, () => createResults(1, 3));

    act(() => router.push(VERDICT_URL));
    await advanceTime(50);

    expect(screen.getByLabelText('A quarrel, 75%, Your verdict')).toBeOnTheScreen();
  });

  test('shows live counts', async () => {
    const { api } = await renderVerdict({ hasVoted: true });

    await sendServerEvent(api, { type: 'results', results: createResults(1_000, 284) });

    expect(screen.getByText('1,284 readers have voted')).toBeOnTheScreen();
  });

  test('replaces the ballot when the reader votes on another device', async () => {
    const { api } = await renderVerdict();
    setStoredVote(api, QUARREL_ID);

    await sendServerEvent(api, { type: 'results', results: createResults(2, 1) });

    expect(screen.getByLabelText('A quarrel, 33%, Your verdict')).toBeOnTheScreen();
  });

  test('loads them on retry after a failure', async () => {
    const { api } = await renderVerdict();
    api.setHandler(RESULTS_ROUTE, () => throwApiError(503, 'database_unavailable'));
    await submitOption('A quarrel');
    await advanceTime(QUERY_RETRY_DURATION_MS);
    api.setHandler(RESULTS_ROUTE, () => createResults(0, 1));

    await pressButton('Try again');

    expect(screen.getByText('1 reader has voted')).toBeOnTheScreen();
  });
});
