import { fireEvent, screen } from '@testing-library/react-native';
import TracedIllustration from '@/components/reader/tracedIllustration';
import { ApiStandIn } from '@/dev/standIns/api/apiStandIn';
import { WEEKLY_CASE } from '@/dev/standIns/api/caseData';
import StaticPager from '@/dev/standIns/staticPager';
import { advanceTime, PHONE_WINDOW, setWindowSize, TABLET_WINDOW } from '@/tests/support/device';
import { createProgress, getSentPositions } from '@/tests/support/progress';
import { getButton } from '@/tests/support/queries';
import { renderReader, waitForProgressWrite } from '@/tests/support/reader';
import { getPageNumbers, layOutSpread, turnPages } from '@/tests/support/spread';
import type { PagerProps } from '@/types/pager';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'new-highlight' }));

/** The stand-in's file note, on page 3, starts at character 34 of 93. */
const THIRD_PAGE_OFFSET = 34 / 93;

async function renderSpread(options: Parameters<typeof renderReader>[0] = {}) {
  const app = await renderReader({ windowSize: TABLET_WINDOW, isSignedIn: true, ...options });
  await layOutSpread();
  return app;
}

describe('the layout', () => {
  test('opens a case with its cover and its title page', async () => {
    await renderSpread();

    expect(screen.getByRole('img', { name: 'A lighthouse on a cliff' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'The Dark Light' })).toBeOnTheScreen();
  });

  test('omits Save from the top bar while the first chapter loads', async () => {
    const api = new ApiStandIn();
    api.setHandler('GET /chapters/{chapter_id}', () => new Promise(() => {}));

    await renderSpread({ api });

    expect(getButton('Share case')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  test.each([TABLET_WINDOW, { width: 600, height: 960 }])(
    'has two pages at %j',
    async (windowSize) => {
      await renderSpread({ chapter: 1, windowSize });

      expect(getPageNumbers()).toEqual([1, 2]);
    }
  );

  test('has one page when large text makes the lines too short', async () => {
    await renderSpread({ chapter: 1, windowSize: { width: 690, height: 830, fontScale: 2 } });

    expect(getPageNumbers()).toEqual([1]);
  });

  test('scrolls on a phone in landscape', async () => {
    await renderReader({ windowSize: { width: 844, height: 390 } });

    expect(screen.getByTestId('chapter-scroll')).toBeOnTheScreen();
  });

  test('gives a screen reader a split paragraph once', async () => {
    await renderSpread({ chapter: 1 });

    const text = 'The first paragraph of chapter 2.';
    expect(screen.getAllByText(text, { includeHiddenElements: true })).toHaveLength(2);
    expect(screen.getAllByText(text)).toHaveLength(1);
  });
});

describe('turning', () => {
  test('leaves the title page by its button', async () => {
    const { user } = await renderSpread();

    await user.press(getButton('Read chapter 1'));

    expect(getPageNumbers()).toEqual([1, 2]);
  });

  test('advances two pages on an edge tap', async () => {
    await renderSpread({ chapter: 1 });

    await turnPages('Next page');

    expect(getPageNumbers()).toEqual([3, 4]);
  });

  test('advances two pages on a swipe', async () => {
    await renderSpread({ chapter: 1 });
    const pager = screen.UNSAFE_getByType(StaticPager);

    fireEvent(pager, 'indexChange', pager.props.index + 1);

    expect(getPageNumbers()).toEqual([3, 4]);
  });

  test('is mirrored for an Arabic case', async () => {
    const api = new ApiStandIn();
    api.setHandler('GET /cases/{case_id}', () => ({ ...WEEKLY_CASE, language: 'ar' }));

    await renderSpread({ api });

    expect(screen.UNSAFE_getByType(StaticPager).props.direction).toBe('rtl');
    expect(screen.getByTestId('spread')).toHaveStyle({ direction: 'rtl' });
  });

  test('continues into the next chapter', async () => {
    await renderSpread({ chapter: 1 });

    await turnPages('Next page', 3);

    expect(screen.getByText('The first paragraph of chapter 3.')).toBeOnTheScreen();
  });

  test('returns to the last page of the previous chapter', async () => {
    await renderSpread({ chapter: 1 });

    await turnPages('Previous page');

    expect(screen.getByText('The last paragraph of chapter 1.')).toBeOnTheScreen();
  });

  test('ends at the gate for a guest', async () => {
    await renderSpread({ chapter: 1, isSignedIn: false });

    await turnPages('Next page', 3);

    expect(getButton('Create free account')).toBeOnTheScreen();
    expect(getButton('Next page')).toBeDisabled();
  });

  test('ends at the verdict after the last chapter', async () => {
    await renderSpread({ chapter: 3 });

    await turnPages('Next page', 2);

    expect(screen.getByRole('heading', { name: 'What happened?' })).toBeOnTheScreen();
    expect(getButton('Next page')).toBeDisabled();
  });

  test('marks an illustration as in view only after the turn to its page', async () => {
    const PreloadingPager = ({ index, renderPage }: PagerProps) => renderPage(Math.max(2, index));
    const isInView = () => screen.UNSAFE_getByType(TracedIllustration).props.isInView.get();
    await renderSpread({ chapter: 1, services: { Pager: PreloadingPager } });
    expect(isInView()).toBe(false);

    fireEvent(screen.UNSAFE_getByType(PreloadingPager), 'indexChange', 2);

    expect(isInView()).toBe(true);
  });
});

describe('the position', () => {
  test('is saved as the start of the leading page', async () => {
    const { api } = await renderSpread({ chapter: 1 });

    await turnPages('Next page');
    await waitForProgressWrite();

    expect(getSentPositions(api)).toEqual([[1, THIRD_PAGE_OFFSET]]);
  });

  test('is saved as the end of the case when the verdict is in view', async () => {
    const { api } = await renderSpread({ chapter: 3 });

    await turnPages('Next page', 2);
    await waitForProgressWrite();

    expect(getSentPositions(api).at(-1)).toEqual([3, 1]);
  });

  test('is unchanged and in view after ten resizes', async () => {
    const api = new ApiStandIn();
    const items = [createProgress({ chapterIndex: 1, offset: THIRD_PAGE_OFFSET + 0.1 })];
    api.setHandler('GET /progress', () => ({ items }));
    await renderSpread({ api });
    const sizes = [PHONE_WINDOW, { width: 690, height: 830 }, { width: 820, height: 1180 }];

    for (const size of [...sizes, ...sizes, ...sizes, TABLET_WINDOW]) {
      setWindowSize(size);
      await layOutSpread();
    }
    await waitForProgressWrite();

    expect(getPageNumbers()).toEqual([3, 4]);
    expect(getSentPositions(api)).toEqual([]);
  });
});

test('highlights a passage that continues after a turn', async () => {
  const { api, user } = await renderSpread({ chapter: 1 });
  await user.longPress(screen.getByText('The first paragraph of chapter 2.'));
  await turnPages('Next page');

  await user.press(screen.getByText('file'));
  await user.press(getButton('Mark'));
  await advanceTime(1000);

  expect(api.getRequests('PUT /highlights')).toMatchObject([
    { body: { quote: 'The first paragraph of chapter 2.\nA file' } },
  ]);
});

describe('the case file', () => {
  async function renderWithCaseFile(options?: Parameters<typeof renderSpread>[0]) {
    const app = await renderSpread({ chapter: 1, ...options });
    await app.user.press(getButton('Case file'));
    await layOutSpread();
    return app;
  }

  test('replaces the trailing page', async () => {
    await renderWithCaseFile();

    expect(screen.getByRole('heading', { name: 'Case file' })).toBeOnTheScreen();
    expect(getPageNumbers()).toEqual([1]);
  });

  test('makes a turn advance one page', async () => {
    await renderWithCaseFile();

    await turnPages('Next page');

    expect(getPageNumbers()).toEqual([2]);
  });

  test('closes to the spread of the page in view', async () => {
    const { user } = await renderWithCaseFile();
    await turnPages('Next page', 3);

    await user.press(getButton('Close the case file'));

    expect(getPageNumbers()).toEqual([3, 4]);
  });

  test('opens as a screen when the reader shows one page', async () => {
    const { getPathname } = await renderWithCaseFile({
      windowSize: { ...TABLET_WINDOW, fontScale: 3 },
    });

    expect(getPathname()).toBe('/case/weekly-case/file');
  });
});
