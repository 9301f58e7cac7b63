import { screen } from '@testing-library/react-native';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { UNLOCK_RESULT, UNLOCKED_CASE_FILE } from '@/dev/standIns/api/caseFileData';
import { throwApiError } from '@/dev/standIns/api/defaultHandlers';
import { renderCaseFile } from '@/tests/support/caseFile';
import { advanceTime, emitNetworkChange, QUERY_RETRY_DURATION_MS } from '@/tests/support/device';
import { pressElement } from '@/tests/support/interactions';
import { createApiWithProfile, setProfile } from '@/tests/support/profile';
import { getButton } from '@/tests/support/queries';
import { renderApp } from '@/tests/support/renderApp';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

const TIMELINE_EVENT = 'The relief boat arrives.';
const USED_UNLOCK = { ...UNLOCK_RESULT.weeklyUnlock, caseId: 'another-case' };

/** The confirmation's button has the gate's label, and follows it in the tree. */
async function pressUnlockButton() {
  await pressElement(screen.getAllByRole('button', { name: 'Use weekly unlock' }).at(-1)!);
}

async function confirmUnlock() {
  await pressUnlockButton();
  await pressUnlockButton();
}

describe('the gate', () => {
  test('"Not now" in the confirmation sends no request', async () => {
    const { api, user } = await renderCaseFile('older-case', 'Timeline');
    await pressUnlockButton();

    await user.press(getButton('Not now'));

    expect(screen.queryByText('Unlock The Mary Celeste?')).toBeNull();
    expect(api.getRequests('POST /unlocks')).toEqual([]);
  });

  test('a confirmed unlock opens the section', async () => {
    const { api } = await renderCaseFile('older-case', 'Timeline');
    api.setHandler('GET /casefiles/{case_id}', () => UNLOCKED_CASE_FILE);

    await confirmUnlock();

    expect(api.getRequests('POST /unlocks')).toMatchObject([{ body: { caseId: 'older-case' } }]);
    expect(screen.getByText(TIMELINE_EVENT)).toBeOnTheScreen();
  });

  test('a confirmed unlock plays the success haptic', async () => {
    await renderCaseFile('older-case', 'Timeline');

    await confirmUnlock();

    expect(notificationAsync).toHaveBeenCalledWith(NotificationFeedbackType.Success);
  });

  test('a used unlock shows the countdown instead of the button', async () => {
    const api = createApiWithProfile({ weeklyUnlock: USED_UNLOCK });

    await renderCaseFile('older-case', 'Timeline', { api });

    expect(screen.getByText('Next unlock Friday')).toBeOnTheScreen();
    expect(screen.getByRole('timer', { name: /3 days, 12 hours/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Use weekly unlock' })).toBeNull();
  });

  test('an unlock that another device used is refused with the countdown', async () => {
    const { api } = await renderCaseFile('older-case', 'Timeline');
    api.setHandler('POST /unlocks', () => throwApiError(409, 'weekly_unlock_used'));
    setProfile(api, { weeklyUnlock: USED_UNLOCK });

    await confirmUnlock();

    expect(screen.getByText('Next unlock Friday')).toBeOnTheScreen();
  });

  test('offline, it says that a connection is needed', async () => {
    const { api } = await renderCaseFile('older-case', 'Timeline');
    api.isReachable = false;

    await emitNetworkChange(false);

    expect(screen.getByText('You need a connection to use your unlock.')).toBeOnTheScreen();
  });

  test('case_already_open, the response to a retry, opens the section', async () => {
    const { api } = await renderCaseFile('older-case', 'Timeline');
    api.setHandler('POST /unlocks', () => throwApiError(409, 'case_already_open'));
    api.setHandler('GET /casefiles/{case_id}', () => UNLOCKED_CASE_FILE);

    await confirmUnlock();

    expect(screen.getByText(TIMELINE_EVENT)).toBeOnTheScreen();
  });

  test('a connection that drops after the unlock offers a retry, not the gate', async () => {
    const { api } = await renderCaseFile('older-case', 'Timeline');
    api.setHandler('POST /unlocks', () => {
      api.isReachable = false;
      return UNLOCK_RESULT;
    });

    await confirmUnlock();
    await advanceTime(QUERY_RETRY_DURATION_MS);

    expect(getButton('Try again')).toBeOnTheScreen();
    expect(screen.queryByText('The timeline is locked')).toBeNull();
  });
});

describe('the Library', () => {
  test('shows an available unlock', async () => {
    await renderApp({ url: '/library', isSignedIn: true });

    expect(screen.getByText('1 free unlock this week')).toBeOnTheScreen();
  });

  test('shows a used unlock as available from nextAvailableAt, offline too', async () => {
    const api = createApiWithProfile({
      weeklyUnlock: { ...USED_UNLOCK, nextAvailableAt: '2027-01-11T12:01:00.000Z' },
    });
    await renderApp({ url: '/library', isSignedIn: true, api });
    expect(screen.getByText('Next unlock Friday')).toBeOnTheScreen();
    api.isReachable = false;

    await advanceTime(60_000);

    expect(screen.getByText('1 free unlock this week')).toBeOnTheScreen();
  });

  test('shows the unlock once Premium ends offline', async () => {
    const api = createApiWithProfile({ premiumUntil: '2027-01-11T12:01:00.000Z' });
    await renderApp({ url: '/library', isSignedIn: true, api });
    api.isReachable = false;

    await advanceTime(60_000);

    expect(screen.getByText('1 free unlock this week')).toBeOnTheScreen();
  });

  test.each([
    ['a guest', false],
    ['a subscriber', true],
  ])('shows no unlock to %s', async (_, isSignedIn) => {
    const api = createApiWithProfile({ premiumUntil: '2027-02-01T00:00:00.000Z' });

    await renderApp({ url: '/library', isSignedIn, api });

    expect(screen.getByText('The Mary Celeste')).toBeOnTheScreen();
    expect(screen.queryByText('1 free unlock this week')).toBeNull();
  });
});
