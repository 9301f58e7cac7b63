import { screen, within } from '@testing-library/react-native';
import { ApiStandIn } from '@/dev/standIns/api/apiStandIn';
import { WEEKLY_CASE } from '@/dev/standIns/api/caseData';
import { throwApiError } from '@/dev/standIns/api/defaultHandlers';
import { MAX_BAR_FONT_SCALE } from '@/lib/readerLayout';
import { TABLET_WINDOW } from '@/tests/support/device';
import { pressButton } from '@/tests/support/interactions';
import { createProgress } from '@/tests/support/progress';
import { getButton } from '@/tests/support/queries';
import { renderReader } from '@/tests/support/reader';
import { getPageNumbers, layOutSpread } from '@/tests/support/spread';

function renderOnTablet(api = new ApiStandIn()) {
  return renderReader({ api, windowSize: TABLET_WINDOW, isSignedIn: true });
}

describe('the offer to continue', () => {
  const OFFER_LABEL = 'Continue from chapter 4';

  async function renderWithOffer(api = new ApiStandIn()) {
    const items = [createProgress({ chapterIndex: 1, furthestChapterIndex: 3 })];
    api.setHandler('GET /progress', () => ({ items }));
    await renderOnTablet(api);
    await layOutSpread();
  }

  test.each(['en', 'ar'] as const)('is in the top bar of a case in %s', async (language) => {
    const api = new ApiStandIn();
    api.setHandler('GET /cases/{case_id}', () => ({ ...WEEKLY_CASE, language }));

    await renderWithOffer(api);

    expect(screen.getByTestId('reader-top-bar')).toContainElement(getButton(OFFER_LABEL));
  });

  test("has the top bar's font scale limit", async () => {
    await renderWithOffer();

    expect(screen.getByText(OFFER_LABEL)).toHaveProp('maxFontSizeMultiplier', MAX_BAR_FONT_SCALE);
  });

  test('opens the furthest chapter', async () => {
    await renderWithOffer();

    await pressButton(OFFER_LABEL);
    await layOutSpread();

    expect(screen.getByText('The first paragraph of chapter 4.')).toBeOnTheScreen();
  });

  test('is declined without a new pagination', async () => {
    await renderWithOffer();

    await pressButton('Not now');

    expect(screen.queryByText(OFFER_LABEL)).toBeNull();
    expect(getPageNumbers()).toEqual([1, 2]);
  });
});

describe('the cover skeleton', () => {
  test.each(['GET /cases/{case_id}', 'GET /chapters/{chapter_id}'] as const)(
    'is the loading state while %s is pending',
    async (route) => {
      const api = new ApiStandIn();
      api.setHandler(route, () => new Promise<never>(() => {}));

      await renderOnTablet(api);

      expect(
        within(screen.getByRole('progressbar')).getByTestId('cover-skeleton')
      ).toBeOnTheScreen();
      expect(screen.queryByRole('heading')).toBeNull();
    }
  );

  test('stays until the chapter is paginated', async () => {
    await renderOnTablet();
    expect(screen.getByTestId('cover-skeleton')).toBeOnTheScreen();

    await layOutSpread();

    expect(screen.queryByTestId('cover-skeleton')).toBeNull();
  });

  test('is not shown for a position after the cover', async () => {
    const api = new ApiStandIn();
    api.setHandler('GET /progress', () => ({ items: [createProgress({ offset: 0.5 })] }));
    api.setHandler('GET /chapters/{chapter_id}', () => new Promise(() => {}));

    await renderOnTablet(api);

    expect(within(screen.getByRole('progressbar')).queryByTestId('cover-skeleton')).toBeNull();
  });

  test('is replaced by the error if the chapter fails to load', async () => {
    const api = new ApiStandIn();
    api.setHandler('GET /chapters/{chapter_id}', () => throwApiError(404, 'chapter_not_found'));

    await renderOnTablet(api);

    expect(getButton('Try again')).toBeOnTheScreen();
  });
});
