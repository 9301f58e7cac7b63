import { act, screen, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { ApiStandIn } from '@/dev/standIns/api/apiStandIn';
import {
  GUEST_CASES,
  NEXT_RELEASE_AT,
  OLDER_CASE,
  SCHEDULE,
  SERVER_TIME,
  WEEKLY_CASE,
} from '@/dev/standIns/api/caseData';
import { advanceTime, TABLET_WINDOW } from '@/tests/support/device';
import { createSubscriberApi } from '@/tests/support/premium';
import { createProgress } from '@/tests/support/progress';
import { getButton } from '@/tests/support/queries';
import { renderApp } from '@/tests/support/renderApp';

test('features the weekly case', async () => {
  await renderApp();

  expect(getButton(/^This week\. The Dark Light/)).toBeOnTheScreen();
});

test('shows the featured case once, beside the recent cases, on a tablet', async () => {
  await renderApp({ windowSize: TABLET_WINDOW });

  const columns = within(screen.getByTestId('home-columns'));
  expect(columns.getAllByRole('button', { name: /The Dark Light/ })).toHaveLength(1);
  expect(columns.getByRole('button', { name: /^The Mary Celeste/ })).toBeOnTheScreen();
});

test('features the latest case in a week without a release', async () => {
  const api = new ApiStandIn();
  api.setHandler('GET /cases', () => ({ items: [OLDER_CASE] }));

  await renderApp({ api });

  expect(getButton(/^Latest case\. The Mary Celeste/)).toBeOnTheScreen();
});

test('counts down by the server clock when the device clock is a day ahead', async () => {
  await renderApp({ deviceTime: '2027-01-12T12:00:00.000Z' });

  expect(screen.getByRole('timer', { name: '3 days, 12 hours, 0 min' })).toBeOnTheScreen();
});

test('updates the countdown each minute', async () => {
  await renderApp();

  await advanceTime(60_000);

  expect(screen.getByRole('timer', { name: '3 days, 11 hours, 59 min' })).toBeOnTheScreen();
});

test('hides the countdown until the schedule loads', async () => {
  const api = new ApiStandIn();
  api.setHandler('GET /schedule', () => new Promise(() => {}));

  await renderApp({ api });

  expect(screen.getByText(WEEKLY_CASE.title)).toBeOnTheScreen();
  expect(screen.queryByRole('timer')).not.toBeOnTheScreen();
});

test('says when no case is scheduled', async () => {
  const api = new ApiStandIn();
  api.setHandler('GET /schedule', () => ({
    ...SCHEDULE,
    nextReleaseAt: null,
    upcomingReleaseTimes: [],
    nextCaseNumber: null,
  }));

  await renderApp({ api });

  expect(screen.getByText(/The next case has no date yet/)).toBeOnTheScreen();
});

test('shows the new case when the countdown ends', async () => {
  const api = new ApiStandIn();
  api.setHandler('GET /schedule', () => ({ ...SCHEDULE, serverTime: '2027-01-14T23:59:30.000Z' }));
  await renderApp({ api });
  const newCase = { ...WEEKLY_CASE, id: 'new', title: 'Flight 305', releaseAt: NEXT_RELEASE_AT };
  api.setHandler('GET /cases', () => ({ items: [newCase, ...GUEST_CASES] }));

  await advanceTime(30_000);

  expect(await screen.findByRole('button', { name: /^This week\. Flight 305/ })).toBeOnTheScreen();
});

test('offers to continue with the chapter and percentage last read', async () => {
  const api = new ApiStandIn();
  const progress = createProgress({ caseId: OLDER_CASE.id, chapterIndex: 1, offset: 0.5 });
  api.setHandler('GET /progress', () => ({ items: [progress] }));

  await renderApp({ api, isSignedIn: true });

  const name = 'Continue reading. The Mary Celeste. Chapter 2. 50% read';
  expect(getButton(name)).toBeOnTheScreen();
});

test('offers to continue an earlier case when the last one read is finished', async () => {
  const api = new ApiStandIn();
  const items = [
    createProgress({
      chapterIndex: WEEKLY_CASE.chapterCount - 1,
      offset: 1,
      updatedAt: SERVER_TIME,
    }),
    createProgress({ caseId: OLDER_CASE.id, chapterIndex: 1 }),
  ];
  api.setHandler('GET /progress', () => ({ items }));

  await renderApp({ api, isSignedIn: true });

  expect(getButton(/^Continue reading\. The Mary Celeste/)).toBeOnTheScreen();
});

test("shows another device's progress after a pull to refresh", async () => {
  const { api } = await renderApp({ isSignedIn: true });
  api.setHandler('GET /progress', () => ({ items: [createProgress({ chapterIndex: 1 })] }));

  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await advanceTime(10);

  expect(getButton(/^Continue reading\. The Dark Light/)).toBeOnTheScreen();
});

test('tells an account that the weekly case is free until Friday', async () => {
  await renderApp({ isSignedIn: true });

  expect(screen.getByText(/Free in full until Friday/)).toBeOnTheScreen();
});

test('shows no deadline to a subscriber', async () => {
  await renderApp({ api: createSubscriberApi(), isSignedIn: true });

  expect(getButton(/^This week/)).not.toHaveTextContent(/until Friday/);
});

test('shows the cached cases at a start without a connection', async () => {
  const { api, restartApp } = await renderApp();
  api.isReachable = false;

  await restartApp();

  expect(screen.getByText(WEEKLY_CASE.title)).toBeOnTheScreen();
});
