import { screen } from '@testing-library/react-native';
import { testRouter } from 'expo-router/testing-library';
import { ApiStandIn } from '@/dev/standIns/api/apiStandIn';
import { OLDER_CASE, WEEKLY_CASE } from '@/dev/standIns/api/caseData';
import { advanceTime } from '@/tests/support/device';
import { getButton, getTab } from '@/tests/support/queries';
import { renderApp } from '@/tests/support/renderApp';

async function searchLibrary(query: string) {
  const { user } = await renderApp({ url: '/library' });
  await user.press(getButton('Search by title'));
  await user.type(screen.getByLabelText('Search by title'), query);
  return user;
}

test.each([
  ['free_preview', 'Free preview'],
  ['open', 'Open'],
  ['unlocked', 'Unlocked'],
  ['premium', 'Premium'],
] as const)('shows the %s badge that the server sent', async (badge, label) => {
  const api = new ApiStandIn();
  const access = { ...OLDER_CASE.access, badge };
  api.setHandler('GET /cases', () => ({ items: [{ ...OLDER_CASE, access }] }));

  await renderApp({ url: '/library', api });

  expect(screen.getByText(label)).toBeOnTheScreen();
});

test('filters by title, ignoring case and accents', async () => {
  await searchLibrary('CÉLESTE');

  expect(screen.getByText(OLDER_CASE.title)).toBeOnTheScreen();
  expect(screen.queryByText(WEEKLY_CASE.title)).not.toBeOnTheScreen();
});

test('says when no title matches', async () => {
  await searchLibrary('zodiac');

  expect(screen.getByText(/Nothing matches “zodiac”/)).toBeOnTheScreen();
});

test('shows every case again when the search closes', async () => {
  const user = await searchLibrary('zodiac');

  await user.press(getButton('Close search'));

  expect(screen.getByText(WEEKLY_CASE.title)).toBeOnTheScreen();
});

test('See all on Home closes a search that was left open', async () => {
  const user = await searchLibrary('zodiac');
  await user.press(getTab('Home'));

  await user.press(screen.getByText('See all'));

  expect(getButton(/^The Mary Celeste/)).toBeOnTheScreen();
  expect(screen.queryByText(/Nothing matches/)).toBeNull();
});

test('keeps the search while one of its cases is open', async () => {
  const user = await searchLibrary('celeste');
  await user.press(getButton(/^The Mary Celeste/));

  testRouter.back();

  expect(screen.getByDisplayValue('celeste')).toBeOnTheScreen();
});

test('asks to check the connection when no case has loaded', async () => {
  const api = new ApiStandIn();
  api.isReachable = false;

  await renderApp({ url: '/library', api });
  await advanceTime(1_500);

  expect(screen.getByText('No cases yet — check your connection.')).toBeOnTheScreen();
});
