import { RenderHTMLSource } from '@native-html/render';
import { fireEvent, screen } from '@testing-library/react-native';
import { ApiStandIn } from '@/dev/standIns/api/apiStandIn';
import { TOP_BAR_HEIGHT } from '@/lib/readerLayout';
import { advanceTime, emitAppStateChange } from '@/tests/support/device';
import { createProgress, getSentPositions } from '@/tests/support/progress';
import { getButton } from '@/tests/support/queries';
import {
  BLOCK_HEIGHT,
  emitScroll,
  getRequestedScrollY,
  HEADER_HEIGHT,
  layOutChapter,
  renderReader,
  waitForProgressWrite,
} from '@/tests/support/reader';
import type { ReadingProgress } from '@/types/api';

// The wrapper is not memoized, so it counts every render of a block's text.
jest.mock('@native-html/render', () => {
  const library = jest.requireActual('@native-html/render');
  return {
    ...library,
    RenderHTMLSource: jest.fn((props) => <library.RenderHTMLSource {...props} />),
  };
});

/** The stand-in's second block starts at character 34 of 93. */
const SECOND_BLOCK_OFFSET = 34 / 93;

function getSecondBlockScrollY(blockHeight = BLOCK_HEIGHT) {
  return HEADER_HEIGHT + blockHeight - TOP_BAR_HEIGHT;
}

async function renderSignedInReader(storedProgress?: Partial<ReadingProgress>) {
  const api = new ApiStandIn();
  const items = storedProgress ? [createProgress(storedProgress)] : [];
  api.setHandler('GET /progress', () => ({ items }));
  const app = await renderReader({ api, isSignedIn: true });
  await layOutChapter();
  return app;
}

describe('restoring', () => {
  test('opens at the stored chapter and offset', async () => {
    await renderSignedInReader({ chapterIndex: 1, offset: SECOND_BLOCK_OFFSET });

    expect(screen.getByText('The first paragraph of chapter 2.')).toBeOnTheScreen();
    expect(getRequestedScrollY()).toBeCloseTo(getSecondBlockScrollY());
  });

  test('keeps the passage in view when the blocks change height', async () => {
    await renderSignedInReader();
    await emitScroll(getSecondBlockScrollY());

    await layOutChapter(1500);

    expect(getRequestedScrollY()).toBeCloseTo(getSecondBlockScrollY(1500));
  });

  test('returns a guest to the same passage after a restart', async () => {
    const { restartApp } = await renderReader();
    await layOutChapter();
    await emitScroll(getSecondBlockScrollY());
    await waitForProgressWrite();

    await restartApp('/case/weekly-case');
    await advanceTime(100);
    await layOutChapter(700);

    expect(getRequestedScrollY()).toBeCloseTo(getSecondBlockScrollY(700));
  });
});

describe('writing', () => {
  test('saves only the position at which scrolling stops', async () => {
    const { api } = await renderSignedInReader();

    await emitScroll(900);
    await emitScroll(getSecondBlockScrollY());
    await waitForProgressWrite();

    expect(getSentPositions(api)).toEqual([[0, SECOND_BLOCK_OFFSET]]);
  });

  test('saves nothing for the scroll that restores a position', async () => {
    const { api } = await renderSignedInReader({ offset: SECOND_BLOCK_OFFSET });

    await emitScroll(getSecondBlockScrollY() + 0.5);
    await waitForProgressWrite();

    expect(getSentPositions(api)).toEqual([]);
  });

  test('saves nothing for the scrolls that a resize causes', async () => {
    const { api } = await renderSignedInReader({ offset: SECOND_BLOCK_OFFSET });

    await layOutChapter(500);
    await emitScroll(1400);
    await emitScroll(getSecondBlockScrollY(500));
    await waitForProgressWrite();

    expect(getSentPositions(api)).toEqual([]);
  });

  test('saves at once when the app leaves the foreground', async () => {
    const { api } = await renderSignedInReader();
    await emitScroll(getSecondBlockScrollY());

    await emitAppStateChange('background');

    expect(getSentPositions(api)).toEqual([[0, SECOND_BLOCK_OFFSET]]);
  });

  test('saves when the reader leaves the screen', async () => {
    const { api } = await renderSignedInReader();
    await emitScroll(getSecondBlockScrollY());
    fireEvent.press(screen.getByTestId('chapter-page'));

    fireEvent.press(getButton('Back'));
    await waitForProgressWrite();

    expect(getSentPositions(api)).toEqual([[0, SECOND_BLOCK_OFFSET]]);
  });

  test('saves a seek', async () => {
    const { api } = await renderSignedInReader({ chapterIndex: 1 });

    fireEvent(
      screen.getByRole('adjustable', { name: 'Position in chapter' }),
      'accessibilityAction',
      {
        nativeEvent: { actionName: 'increment' },
      }
    );
    await waitForProgressWrite();

    expect(getSentPositions(api)).toEqual([[1, 0.1]]);
  });

  test('does not save a locked chapter as the position', async () => {
    const { user, restartApp } = await renderReader();
    await user.press(getButton('Read chapter 2'));
    await user.press(getButton('Read chapter 3'));
    await waitForProgressWrite();

    await restartApp('/case/weekly-case');

    expect(await screen.findByText('The first paragraph of chapter 2.')).toBeOnTheScreen();
  });
});

describe('when another device went further', () => {
  const storedProgress = { chapterIndex: 1, furthestChapterIndex: 3 };

  test('continues from the furthest chapter on request', async () => {
    const { user } = await renderSignedInReader(storedProgress);

    await user.press(getButton('Continue from chapter 4'));

    expect(await screen.findByText('The first paragraph of chapter 4.')).toBeOnTheScreen();
  });

  test('hides the offer when it is declined', async () => {
    const { user } = await renderSignedInReader(storedProgress);

    await user.press(getButton('Not now'));

    expect(screen.queryByText(/Continue from/)).toBeNull();
  });
});

test('makes no offer to continue after the reader goes back a chapter', async () => {
  const { user } = await renderSignedInReader({ chapterIndex: 2 });

  await user.press(getButton('Previous chapter'));

  expect(screen.queryByText(/Continue from/)).toBeNull();
});

test('makes no offer to continue in a finished case that is read again', async () => {
  await renderSignedInReader({ chapterIndex: 1, furthestChapterIndex: 3, furthestOffset: 1 });

  expect(screen.queryByText(/Continue from/)).toBeNull();
});

test('renders no text while scrolling hides the bars and saves progress', async () => {
  const { api } = await renderSignedInReader();
  expect(RenderHTMLSource).toHaveBeenCalled();
  jest.mocked(RenderHTMLSource).mockClear();

  for (let scrollY = 100; scrollY <= 3000; scrollY += 100) await emitScroll(scrollY);
  await waitForProgressWrite();

  expect(getSentPositions(api)).toHaveLength(1);
  expect(RenderHTMLSource).not.toHaveBeenCalled();
});
