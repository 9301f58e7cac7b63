import { screen } from '@testing-library/react-native';
import { ApiStandIn } from '@/dev/standIns/api/apiStandIn';
import { OLDER_CASE, SERVER_TIME, WEEKLY_CASE } from '@/dev/standIns/api/caseData';
import { WEEKLY_CASE_FILE } from '@/dev/standIns/api/caseFileData';
import { DOWNLOAD_DELAY_MS } from '@/store/downloads/downloader';
import { createDeferred } from '@/tests/support/deferred';
import { advanceTime, emitAppStateChange, emitNetworkChange } from '@/tests/support/device';
import { createProgress } from '@/tests/support/progress';
import { getButton } from '@/tests/support/queries';
import { layOutChapter, emitScroll, waitForProgressWrite } from '@/tests/support/reader';
import { renderApp } from '@/tests/support/renderApp';
import { setSavedCases } from '@/tests/support/shelf';

const CASE_URL = `/case/${WEEKLY_CASE.id}`;

async function renderWithDownloads(url = '/') {
  const app = await renderApp({ url, isSignedIn: true });
  await advanceTime(2 * DOWNLOAD_DELAY_MS);
  return app;
}

describe('a cold start offline', () => {
  async function restartOffline(url: string) {
    const { api, restartApp } = await renderWithDownloads();
    api.isReachable = false;
    await restartApp(url);
  }

  test('shows the Library', async () => {
    await restartOffline('/library');

    expect(screen.getByText(OLDER_CASE.title)).toBeOnTheScreen();
    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });

  test('shows the Shelf', async () => {
    const api = setSavedCases(new ApiStandIn(), [OLDER_CASE.id]);
    const { restartApp } = await renderApp({ isSignedIn: true, api });
    api.isReachable = false;

    await restartApp('/shelf');

    expect(screen.getByText(OLDER_CASE.title)).toBeOnTheScreen();
  });

  test('shows a chapter that was never opened', async () => {
    await restartOffline(`${CASE_URL}?chapter=${WEEKLY_CASE.chapterCount - 1}`);

    expect(screen.getAllByTestId('chapter-block')).not.toHaveLength(0);
  });

  test('shows the case file', async () => {
    await restartOffline(`${CASE_URL}/file`);

    expect(screen.getByText(WEEKLY_CASE_FILE.evidence[0]!.title)).toBeOnTheScreen();
  });

  test('shows the verdict options', async () => {
    await restartOffline(`${CASE_URL}/verdict`);

    expect(screen.getAllByRole('radio')).toHaveLength(WEEKLY_CASE.verdictOptions.length);
  });
});

describe('a change of language offline', () => {
  async function chooseGermanOffline() {
    const app = await renderWithDownloads('/settings');
    app.api.isReachable = false;
    await emitNetworkChange(false);
    await app.user.press(getButton(/^Language/));
    await app.user.press(screen.getByRole('radio', { name: 'Deutsch' }));
    return app;
  }

  test('keeps the downloaded cases readable, also after a restart', async () => {
    const { restartApp } = await chooseGermanOffline();

    await restartApp(CASE_URL);
    await advanceTime(50);

    expect(screen.getAllByTestId('chapter-block')).not.toHaveLength(0);
  });

  test('loads the cases in that language after a reconnect', async () => {
    const { api } = await chooseGermanOffline();

    api.isReachable = true;
    await emitNetworkChange(true);
    await advanceTime(50);

    expect(api.getRequests('GET /cases').at(-1)?.query).toEqual({ lang: 'de' });
  });
});

test("opening a case at an old position does not erase another device's progress", async () => {
  const api = new ApiStandIn();
  api.setHandler('GET /progress', () => ({ items: [createProgress({ offset: 0.5 })] }));
  const { restartApp } = await renderApp({ isSignedIn: true, api });
  await advanceTime(2 * DOWNLOAD_DELAY_MS);
  const newerRecord = createProgress({ chapterIndex: 3, updatedAt: SERVER_TIME });
  api.setHandler('GET /progress', () => ({ items: [newerRecord] }));
  api.isReachable = false;

  await restartApp(CASE_URL);
  await layOutChapter();
  await waitForProgressWrite();
  api.isReachable = true;
  await emitAppStateChange('active');
  await waitForProgressWrite();

  expect(api.getRequests('PUT /progress')).toEqual([]);
  expect(screen.getByText('The first paragraph of chapter 4.')).toBeOnTheScreen();
});

describe('when only chapter requests fail', () => {
  async function renderFailedChapter() {
    const api = new ApiStandIn();
    api.setHandler('GET /chapters/{chapter_id}', () => Promise.reject(new Error('Timeout')));
    const app = await renderApp({ url: CASE_URL, api });
    await advanceTime(1_500);
    return app;
  }

  test('the error stays during an automatic refetch', async () => {
    const { api } = await renderFailedChapter();
    api.setHandler('GET /chapters/{chapter_id}', () => createDeferred<never>().promise);

    await emitAppStateChange('active');

    expect(getButton('Try again')).toBeOnTheScreen();
  });

  test('the refetches back off', async () => {
    const { api } = await renderFailedChapter();

    await advanceTime(120_000);

    expect(api.getRequests('GET /chapters/{chapter_id}').length).toBeLessThan(30);
  });
});

describe('the Downloads screen', () => {
  test('opens from Settings and lists the stored case with its size', async () => {
    const { user } = await renderWithDownloads('/settings');

    await user.press(getButton(/^Downloads, 1 case/));

    expect(getButton(new RegExp(`^${WEEKLY_CASE.title}, [\\d.]+ KB`))).toBeOnTheScreen();
  });

  test.each([
    [`Remove download: ${WEEKLY_CASE.title}`, 'Remove download'],
    ['Remove all', 'Remove all downloads'],
  ])('"%s" clears the download once it is confirmed', async (action, confirmation) => {
    const { user } = await renderWithDownloads('/downloads');

    await user.press(getButton(action));
    await user.press(getButton(confirmation));

    expect(screen.getByRole('heading', { name: 'No downloads' })).toBeOnTheScreen();
  });
});

describe('an unsent write', () => {
  async function voteOffline() {
    const app = await renderWithDownloads(`${CASE_URL}/verdict`);
    app.api.isReachable = false;
    await emitNetworkChange(false);
    await app.user.press(screen.getAllByRole('radio')[0]!);
    await app.user.press(getButton(/SUBMIT/i));
    await advanceTime();
    return app;
  }

  test('is counted in Settings, also after a restart', async () => {
    const { restartApp } = await voteOffline();

    await restartApp('/settings');

    expect(screen.getByText('1 change not synced yet')).toBeOnTheScreen();
  });

  test('shows "Will sync" if it is a saved case', async () => {
    const { user } = await renderWithDownloads(CASE_URL);
    await emitNetworkChange(false);

    await user.press(screen.getAllByRole('button', { name: 'Save' })[0]!);
    await advanceTime(100);

    expect(screen.getByText('Will sync when you’re back online.')).toBeOnTheScreen();
  });

  test('shows no toast if it is progress', async () => {
    await renderWithDownloads(CASE_URL);
    await layOutChapter();
    await emitNetworkChange(false);

    await emitScroll(1500);
    await waitForProgressWrite();
    await advanceTime(100);

    expect(screen.queryByText(/Will sync/)).toBeNull();
  });
});
