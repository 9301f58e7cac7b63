import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, StyleSheet } from 'react-native';
import { createFixedScreenReader } from '@/dev/standIns/fixedScreenReader';
import { applyOpacity, colors } from '@/lib/colors';
import * as spans from '@/lib/highlights/spans';
import { advanceTime } from '@/tests/support/device';
import { getButton } from '@/tests/support/queries';
import { emitScroll, layOutChapter, renderReader } from '@/tests/support/reader';
import { createApiWithHighlights, HIGHLIGHT } from '@/tests/support/shelf';
import { signInWithEmail } from '@/tests/support/signInSteps';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'new-highlight' }));

const FIRST_SENTENCE = 'The first paragraph of chapter 2.';

function getTextWithBackground(backgroundColor: string) {
  return screen
    .getAllByRole('text')
    .filter((span) => StyleSheet.flatten(span.props.style)?.backgroundColor === backgroundColor)
    .map((span) => span.props.children)
    .join('');
}

const getSelectedText = () => getTextWithBackground(applyOpacity(colors.accentFill, 0.6));
const getHighlightedText = () => getTextWithBackground(applyOpacity(colors.note, 0.25));

function renderChapter(options: Parameters<typeof renderReader>[0] = {}) {
  return renderReader({ chapter: 1, isSignedIn: true, ...options });
}

async function renderWithSelection(options?: Parameters<typeof renderReader>[0]) {
  const app = await renderChapter(options);
  await app.user.longPress(screen.getByText(FIRST_SENTENCE));
  return app;
}

describe('selecting', () => {
  test('selects the sentence under a long press', async () => {
    await renderWithSelection();

    expect(getSelectedText()).toBe(FIRST_SENTENCE);
  });

  test('moves the nearer end to a tapped word', async () => {
    const { user } = await renderWithSelection();

    await user.press(screen.getByText('first'));

    expect(getSelectedText()).toBe('first paragraph of chapter 2.');
  });

  test('extends into the next block by words', async () => {
    const { user } = await renderWithSelection();

    await user.press(screen.getByText('file'));

    expect(getSelectedText()).toBe(`${FIRST_SENTENCE}A file`);
  });

  test('closes on the back button and stays in the reader', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const { getPathname } = await renderWithSelection();

    await act(async () => addListener.mock.lastCall?.[1]({} as never));

    expect(getSelectedText()).toBe('');
    expect(getPathname()).toBe('/case/weekly-case');
  });

  test('starts and moves through buttons with a screen reader', async () => {
    const { user } = await renderChapter({
      services: { screenReader: createFixedScreenReader(true) },
    });

    await user.press(getButton('Select a passage'));
    await user.press(getButton('Select the next sentence'));
    await user.press(getButton('Start one word later'));
    await user.press(getButton('End one word earlier'));

    expect(getSelectedText()).toBe('file note in chapter');
  });

  test('shares the quote with the title of its case', async () => {
    const shareService = { shareView: jest.fn(), shareText: jest.fn(async () => {}) };
    const { user } = await renderWithSelection({ services: { shareService } });

    await user.press(getButton('Share'));

    expect(shareService.shareText).toHaveBeenCalledWith({
      text: `“${FIRST_SENTENCE}”\n\nThe Dark Light, on True Crime Story`,
    });
  });
});

describe('highlighting', () => {
  test('marks the selection and sends its offsets and quote', async () => {
    const { api, user } = await renderWithSelection();

    await user.press(getButton('Mark'));
    await advanceTime();

    expect(getHighlightedText()).toBe(FIRST_SENTENCE);
    expect(api.getRequests('PUT /highlights')).toMatchObject([
      { body: { chapterId: 'weekly-case-chapter-2', start: 0, end: 33, quote: FIRST_SENTENCE } },
    ]);
  });

  test('completes for a guest after the sign-in', async () => {
    const { user } = await renderWithSelection({ isSignedIn: false });

    await user.press(getButton('Mark'));
    await user.press(getButton('Create free account'));
    await signInWithEmail();

    expect(getHighlightedText()).toBe(FIRST_SENTENCE);
  });

  test('removes a highlight that a long press selected', async () => {
    const { api, user } = await renderChapter({ api: createApiWithHighlights(HIGHLIGHT) });

    await user.longPress(screen.getByText(HIGHLIGHT.quote));
    await user.press(getButton('Remove'));
    await advanceTime();

    expect(getHighlightedText()).toBe('');
    expect(api.getRequests('PUT /highlights')).toMatchObject([{ body: { isDeleted: true } }]);
  });

  test('selects a highlight on a tap', async () => {
    const { user } = await renderChapter({ api: createApiWithHighlights(HIGHLIGHT) });

    await user.press(screen.getByText(HIGHLIGHT.quote));

    expect(getSelectedText()).toBe(HIGHLIGHT.quote);
    expect(getButton('Remove')).toBeOnTheScreen();
  });

  test('explains the limit of 200 and keeps the selection', async () => {
    const highlights = Array.from({ length: 200 }, (_, index) => ({
      ...HIGHLIGHT,
      id: `${index}`,
    }));
    const { user } = await renderWithSelection({ api: createApiWithHighlights(...highlights) });

    await user.press(getButton('Mark'));

    expect(screen.getByText(/A chapter holds up to 200 marked passages/)).toBeOnTheScreen();
    expect(getSelectedText()).toBe(FIRST_SENTENCE);
  });
});

describe('a highlight from another device', () => {
  test.each([
    ['marks its words', {}, HIGHLIGHT.quote],
    ['follows its words after a correction moved them', { start: 4, end: 18 }, HIGHLIGHT.quote],
    ['marks nothing after a correction removed its words', { quote: 'next paragraph' }, ''],
    ['marks nothing in another language', { chapterId: 'german-chapter-2' }, ''],
  ])('%s', async (_, changes, expected) => {
    await renderChapter({ api: createApiWithHighlights({ ...HIGHLIGHT, ...changes }) });

    expect(getHighlightedText()).toBe(expected);
  });
});

describe('rendering', () => {
  test('builds no spans while the reader scrolls', async () => {
    await renderChapter({ api: createApiWithHighlights(HIGHLIGHT) });
    await layOutChapter();
    const createSpans = jest.spyOn(spans, 'createSpans').mockClear();

    await emitScroll(900);
    await advanceTime(10_000);

    expect(createSpans).not.toHaveBeenCalled();
  });

  test('builds the spans of only the block in which the selection moved', async () => {
    await renderWithSelection({ api: createApiWithHighlights(HIGHLIGHT) });
    const createSpans = jest.spyOn(spans, 'createSpans').mockClear();

    fireEvent.press(screen.getByText('first'));

    expect(createSpans.mock.calls.map(([blockRange]) => blockRange.start)).toEqual([0]);
  });
});
