import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { addYears } from 'date-fns/addYears';
import { testRouter } from 'expo-router/testing-library';
import { Text } from 'react-native';
import { CHAPTERS, WEEKLY_CASE } from '@/dev/standIns/api/caseData';
import { useCase } from '@/hooks/useCases';
import { useChapter } from '@/hooks/useChapter';
import { useSaveProgress } from '@/hooks/useProgress';
import { createDeferred } from '@/tests/support/deferred';
import { advanceTime, emitAppStateChange, emitNetworkChange } from '@/tests/support/device';
import { renderApp } from '@/tests/support/renderApp';
import { signInWithEmail } from '@/tests/support/signInSteps';
import type { CaseDetail } from '@/types/api';

const CHAPTER = CHAPTERS[0]!;

function ContentScreen() {
  const caseDetail = useCase(WEEKLY_CASE.id).data;
  const chapter = useChapter(CHAPTER.id).data;
  return (
    <>
      <Text>{caseDetail?.access.badge}</Text>
      <Text>{chapter?.title}</Text>
    </>
  );
}

function renderContent() {
  return renderApp({ url: '/content', extraRoutes: { content: ContentScreen } });
}

test('a cached case shows while its request is still in flight', async () => {
  const { api, restartApp } = await renderContent();
  api.setHandler('GET /cases/{case_id}', () => createDeferred<CaseDetail>().promise);

  await restartApp('/content');

  expect(screen.getByText('free_preview')).toBeOnTheScreen();
});

test('a cached chapter shows offline a year later', async () => {
  const { api, restartApp } = await renderContent();
  api.isReachable = false;
  jest.setSystemTime(addYears(Date.now(), 1));

  await restartApp('/content');

  expect(screen.getByText(CHAPTER.title)).toBeOnTheScreen();
});

test('a cached case is revalidated after the device clock was set back', async () => {
  const { api, restartApp } = await renderContent();
  jest.setSystemTime(addYears(Date.now(), -1));

  await restartApp('/content');

  expect(api.getRequests('GET /cases/{case_id}')).toHaveLength(2);
});

test('the start reads no chapter from storage', async () => {
  const { restartApp } = await renderContent();
  jest.mocked(AsyncStorage.getItem).mockClear();

  await restartApp('/settings');

  expect(AsyncStorage.getItem).not.toHaveBeenCalledWith(expect.stringContaining('chapter'));
});

test('a corrupt cache entry is fetched again', async () => {
  const { restartApp } = await renderContent();
  await AsyncStorage.setItem(`query-["chapter","${CHAPTER.id}"]`, '{"state":');

  await restartApp('/content');

  expect(screen.getByText(CHAPTER.title)).toBeOnTheScreen();
});

test('a chapter of the current revision is not fetched again', async () => {
  const { api, restartApp } = await renderContent();

  await restartApp('/content');
  await emitAppStateChange('active');

  expect(api.getRequests('GET /chapters/{chapter_id}')).toHaveLength(1);
});

test('a correction replaces the cached chapter on reconnect', async () => {
  const { api } = await renderContent();
  await emitNetworkChange(false);
  api.setHandler('GET /cases/{case_id}', () => ({ ...WEEKLY_CASE, revision: 2 }));
  api.setHandler('GET /chapters/{chapter_id}', () => ({
    ...CHAPTER,
    revision: 2,
    title: 'Corrected title',
  }));

  await emitNetworkChange(true);

  expect(await screen.findByText('Corrected title')).toBeOnTheScreen();
});

test('access is refreshed at sign-in', async () => {
  await renderContent();
  testRouter.push('/sign-in');

  await signInWithEmail();

  expect(screen.getByText('open')).toBeOnTheScreen();
});

test('saving progress does not render the caller', async () => {
  const onRender = jest.fn();
  function SavingScreen() {
    onRender(useSaveProgress());
    return null;
  }
  await renderApp({ url: '/saving', extraRoutes: { saving: SavingScreen }, isSignedIn: true });
  const [saveProgress] = onRender.mock.lastCall;
  onRender.mockClear();

  act(() => saveProgress({ caseId: WEEKLY_CASE.id, chapterIndex: 0, offset: 0.5 }));
  await advanceTime();

  expect(onRender).not.toHaveBeenCalled();
});
