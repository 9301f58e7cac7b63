import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { millisecondsInMinute } from 'date-fns/constants';
import { router } from 'expo-router';
import { ScrollView, View } from 'react-native';
import CaseCard from '@/components/case/caseCard';
import TextRunRenderer from '@/components/highlights/textRunRenderer';
import { ApiStandIn } from '@/dev/standIns/api/apiStandIn';
import { ACCOUNT_CASES, WEEKLY_CASE } from '@/dev/standIns/api/caseData';
import { createLargeCaseList } from '@/dev/standIns/api/caseListData';
import { SilentAudioPlayer } from '@/dev/standIns/silentAudioPlayer';
import { advanceTime } from '@/tests/support/device';
import {
  emitScroll,
  layOutChapter,
  renderReader,
  waitForProgressWrite,
} from '@/tests/support/reader';
import { renderApp } from '@/tests/support/renderApp';

// Both components still render as they are; the wrappers only count the renders.
jest.mock('@/components/case/caseCard', () => ({
  __esModule: true,
  default: jest.fn(jest.requireActual('@/components/case/caseCard').default),
}));
jest.mock('@/components/highlights/textRunRenderer', () => {
  const actual = jest.requireActual('@/components/highlights/textRunRenderer');
  return { ...actual, __esModule: true, default: jest.fn(actual.default) };
});

function getRenderCounts() {
  return {
    caseCards: jest.mocked(CaseCard).mock.calls.length,
    textRuns: jest.mocked(TextRunRenderer).mock.calls.length,
  };
}

describe('with cached content and an API that never responds', () => {
  async function restartWithPendingApi(url: string) {
    const { api, restartApp } = await renderReader({ isSignedIn: true });
    await restartApp('/');
    api.isResponding = false;
    jest.mocked(AsyncStorage.getItem).mockClear();
    await restartApp(url);
  }

  test('the start shows Home', async () => {
    await restartWithPendingApi('/');

    expect(screen.getAllByText(WEEKLY_CASE.title)[0]).toBeOnTheScreen();
  });

  test('the start reads no chapter from storage', async () => {
    await restartWithPendingApi('/');

    expect(AsyncStorage.getItem).not.toHaveBeenCalledWith(expect.stringContaining('chapter'));
  });

  test('a case shows its text', async () => {
    await restartWithPendingApi('/case/weekly-case');

    expect(screen.getByText('The first paragraph of chapter 1.')).toBeOnTheScreen();
  });
});

test('scrolling a chapter and saving the position renders no text', async () => {
  await renderReader({ isSignedIn: true });
  await layOutChapter();
  const countsBefore = getRenderCounts();

  for (const scrollY of [700, 1400, 2100, 1400]) await emitScroll(scrollY);
  await waitForProgressWrite();

  expect(countsBefore.textRuns).toBeGreaterThan(0);
  expect(getRenderCounts()).toEqual(countsBefore);
});

test.each(['/', '/library'])('scrolling %s renders no mounted card', async (url) => {
  await renderApp({ url });
  const countsBefore = getRenderCounts();

  fireEvent.scroll(screen.UNSAFE_getAllByType(ScrollView)[0]!, {
    nativeEvent: { contentOffset: { x: 0, y: 40 } },
  });
  await advanceTime(1000);

  expect(countsBefore.caseCards).toBeGreaterThan(0);
  expect(getRenderCounts()).toEqual(countsBefore);
});

test('a countdown tick renders no card', async () => {
  await renderApp();
  const countsBefore = getRenderCounts();

  await advanceTime(millisecondsInMinute);

  expect(screen.getByRole('timer', { name: /59 min/ })).toBeOnTheScreen();
  expect(getRenderCounts()).toEqual(countsBefore);
});

test('audio ticks render no text and no card', async () => {
  const audioPlayer = new SilentAudioPlayer();
  const { user } = await renderApp({ isSignedIn: true, services: { audioPlayer } });
  act(() => router.push('/case/weekly-case'));
  await advanceTime(1000);
  await user.press(screen.getAllByRole('button', { name: 'Listen' })[0]!);
  await advanceTime(1000);
  act(() => router.back());
  await act(async () => audioPlayer.emitStatus('playing', 0));
  await advanceTime(1000);
  const countsBefore = getRenderCounts();

  for (let positionSec = 1; positionSec <= 20; positionSec++) {
    await act(async () => audioPlayer.emitStatus('playing', positionSec));
    await advanceTime(1000);
  }

  expect(screen.getByText(/3:00 left/)).toBeOnTheScreen();
  expect(getRenderCounts()).toEqual(countsBefore);
});

test('a Library of 520 cases mounts only the cards near the viewport', async () => {
  const api = new ApiStandIn();
  api.setHandler('GET /cases', () => ({ items: createLargeCaseList(ACCOUNT_CASES) }));
  // Jest lays nothing out, and rows of no height would all fit into the viewport.
  jest
    .mocked(View.prototype.measureLayout)
    .mockImplementation((_, onSuccess) => onSuccess(0, 0, 390, 300));

  await renderApp({ url: '/library', api });
  await advanceTime(1000);

  expect(screen.UNSAFE_getAllByType(CaseCard).length).toBeLessThanOrEqual(20);
});
