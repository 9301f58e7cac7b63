import { screen } from '@testing-library/react-native';
import { ApiStandIn } from '@/dev/standIns/api/apiStandIn';
import { WEEKLY_CASE_FILE } from '@/dev/standIns/api/caseFileData';
import { throwApiError } from '@/dev/standIns/api/defaultHandlers';
import { openTab, renderCaseFile } from '@/tests/support/caseFile';
import { advanceTime, QUERY_RETRY_DURATION_MS } from '@/tests/support/device';
import { getButton } from '@/tests/support/queries';
import { renderApp } from '@/tests/support/renderApp';
import { signInWithEmail } from '@/tests/support/signInSteps';

const FILE_URL = '/case/weekly-case/file';

test('an older case shows its evidence and sources to an account', async () => {
  await renderCaseFile('older-case', 'Evidence');

  expect(screen.getByRole('heading', { name: 'The oilskins' })).toBeOnTheScreen();
  expect(screen.getByText('Official report')).toBeOnTheScreen();
});

test('the timeline shows each date at its own precision', async () => {
  await renderCaseFile('weekly-case', 'Timeline');

  expect(screen.getByText('26 December 1900')).toBeOnTheScreen();
  expect(screen.getByText('1912')).toBeOnTheScreen();
});

test('a theory shows the arguments for and against it', async () => {
  await renderCaseFile('weekly-case', 'Theories');

  expect(screen.getByText('The railings were bent.')).toBeOnTheScreen();
  expect(screen.getByText('One keeper should have stayed inside.')).toBeOnTheScreen();
});

test.each([
  ['Timeline', 'The timeline is locked'],
  ['Map', 'The map is locked'],
  ['Theories', 'The theories are locked'],
])('the %s tab of an older case shows the gate', async (tabName, title) => {
  await renderCaseFile('older-case', tabName);

  expect(screen.getByText(title)).toBeOnTheScreen();
});

test('a section without entries shows the empty state', async () => {
  const api = new ApiStandIn();
  api.setHandler('GET /casefiles/{case_id}', () => ({ ...WEEKLY_CASE_FILE, timeline: [] }));

  await renderCaseFile('weekly-case', 'Timeline', { api });

  expect(screen.getByText('Nothing on file')).toBeOnTheScreen();
});

test('a missing translation shows a notice', async () => {
  const api = new ApiStandIn();
  api.setHandler('GET /casefiles/{case_id}', () => ({ ...WEEKLY_CASE_FILE, isFallback: true }));

  await renderCaseFile('weekly-case', 'Evidence', { api });

  expect(screen.getByText(/shown in English/)).toBeOnTheScreen();
});

test('a guest gets the file after signing in at the gate', async () => {
  const { user } = await renderApp({ url: FILE_URL });

  await user.press(getButton('Create free account'));
  await signInWithEmail();

  expect(await screen.findByText('The oilskins')).toBeOnTheScreen();
});

test('an unknown case shows "Case not found"', async () => {
  await renderApp({ url: '/case/unknown/file', isSignedIn: true });

  expect(screen.getByText('Case not found')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const api = new ApiStandIn();
  api.setHandler('GET /casefiles/{case_id}', () => throwApiError(500, 'internal_error'));
  const { user } = await renderApp({ url: FILE_URL, isSignedIn: true, api });
  await advanceTime(QUERY_RETRY_DURATION_MS);
  api.resetHandler('GET /casefiles/{case_id}');

  await user.press(getButton('Try again'));

  expect(await screen.findByText('The oilskins')).toBeOnTheScreen();
});

test('a cached file opens offline after a restart', async () => {
  const { api, restartApp } = await renderCaseFile('weekly-case', 'Evidence');
  api.isReachable = false;

  await restartApp(FILE_URL);
  await openTab('Timeline');

  expect(screen.getByText('The relief boat arrives.')).toBeOnTheScreen();
});

test('the timeline closes at fullAccessUntil while offline', async () => {
  const api = new ApiStandIn();
  api.setHandler('GET /casefiles/{case_id}', () => ({
    ...WEEKLY_CASE_FILE,
    access: { ...WEEKLY_CASE_FILE.access, fullAccessUntil: '2027-01-11T12:01:00.000Z' },
  }));
  await renderCaseFile('weekly-case', 'Timeline', { api });
  expect(screen.getByText('The relief boat arrives.')).toBeOnTheScreen();
  api.isReachable = false;

  await advanceTime(60_000);

  expect(screen.getByText('The timeline is locked')).toBeOnTheScreen();
});

test('the reader opens the case file', async () => {
  const { user, getPathname } = await renderApp({ url: '/case/weekly-case', isSignedIn: true });

  await user.press(screen.getAllByRole('button', { name: 'Case file' })[0]!);

  expect(getPathname()).toBe(FILE_URL);
});
