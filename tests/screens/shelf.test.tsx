import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { ApiStandIn } from '@/dev/standIns/api/apiStandIn';
import { CHAPTERS } from '@/dev/standIns/api/caseData';
import { throwApiError } from '@/dev/standIns/api/defaultHandlers';
import { UNDO_TIMEOUT_MS } from '@/hooks/shelf/useShelfRemoval';
import { advanceTime, emitNetworkChange } from '@/tests/support/device';
import { getButton, getTab } from '@/tests/support/queries';
import {
  BLOCK_HEIGHT,
  getRequestedScrollY,
  HEADER_HEIGHT,
  layOutChapter,
  renderReader,
} from '@/tests/support/reader';
import { renderApp } from '@/tests/support/renderApp';
import { createApiWithHighlights, HIGHLIGHT, setSavedCases } from '@/tests/support/shelf';
import { signInWithEmail } from '@/tests/support/signInSteps';

const EMPTY_TEXT = 'Save cases to find them here.';
const REMOVE_CASE_LABEL = 'Remove The Dark Light from your Shelf';

function renderShelf(api = new ApiStandIn()) {
  return renderApp({ url: '/shelf', isSignedIn: true, api });
}

function renderSavedCase() {
  return renderShelf(setSavedCases(new ApiStandIn(), ['weekly-case']));
}

async function renderHighlights(api: ApiStandIn) {
  const app = await renderShelf(api);
  await app.user.press(getTab('Passages'));
  return app;
}

describe('saved cases', () => {
  test('asks a guest to create an account', async () => {
    await renderApp({ url: '/shelf' });

    expect(getButton('Create free account')).toBeOnTheScreen();
  });

  test('shows the empty state without saved cases', async () => {
    await renderShelf();

    expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
  });

  test('shows the offline state when the shelf cannot be fetched', async () => {
    const api = new ApiStandIn();
    api.isReachable = false;

    await renderShelf(api);

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  });

  test('offers a retry when the server fails to send the shelf', async () => {
    const api = new ApiStandIn();
    api.setHandler('GET /shelf', () => throwApiError(503, 'database_unavailable'));

    await renderShelf(api);

    expect(getButton('Try again')).toBeOnTheScreen();
  });

  test('shows a case from another device after a pull to refresh', async () => {
    const { api } = await renderShelf();
    setSavedCases(api, ['older-case']);

    await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
    await advanceTime(50);

    expect(screen.getByText('The Mary Celeste')).toBeOnTheScreen();
  });

  test('removes a case', async () => {
    const { api, user } = await renderSavedCase();

    await user.press(getButton(REMOVE_CASE_LABEL));
    await advanceTime();

    expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
    expect(api.getRequests('DELETE /shelf/{case_id}')).toHaveLength(1);
  });

  test('restores a removed case with Undo', async () => {
    const { user } = await renderSavedCase();
    await user.press(getButton(REMOVE_CASE_LABEL));

    await user.press(getButton('Undo'));

    expect(screen.getByText('The Dark Light')).toBeOnTheScreen();
  });

  test('hides Undo after its timeout', async () => {
    const { user } = await renderSavedCase();
    await user.press(getButton(REMOVE_CASE_LABEL));

    await advanceTime(UNDO_TIMEOUT_MS);

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});

describe('the Save action', () => {
  test('keeps an offline save on the Shelf across a restart', async () => {
    const { api, user, restartApp } = await renderApp({ isSignedIn: true });
    await user.press(screen.getAllByRole('button', { name: /The Dark Light/ })[0]!);
    await advanceTime(50);
    api.isReachable = false;
    await emitNetworkChange(false);

    await user.press(getButton('Save'));
    await restartApp('/shelf');

    expect(screen.getByText('The Dark Light')).toBeOnTheScreen();
  });

  test('completes for a guest after the sign-in', async () => {
    const { user } = await renderReader({ chapter: 1 });

    await user.press(getButton('Save'));
    await user.press(getButton('Create free account'));
    await signInWithEmail();

    expect(getButton('Saved')).toBeOnTheScreen();
  });
});

describe('highlights', () => {
  test('restores a removed highlight with Undo', async () => {
    const { user } = await renderHighlights(createApiWithHighlights(HIGHLIGHT));
    await user.press(getButton(/Remove this marked passage/));
    expect(screen.queryByText(HIGHLIGHT.quote)).toBeNull();

    await user.press(getButton('Undo'));

    expect(screen.getByText(HIGHLIGHT.quote)).toBeOnTheScreen();
  });

  test('opens one from another language at the same fraction of the chapter', async () => {
    const englishChapter = CHAPTERS[1]!;
    const text = `${'Wort '.repeat(999)}Ende.`;
    const body = [{ ...englishChapter.body[0]!, text, html: text }];
    const germanChapter = { ...englishChapter, id: 'german', body, textLength: text.length };
    const api = createApiWithHighlights({
      ...HIGHLIGHT,
      chapterId: 'german',
      language: 'de',
      quote: 'Ende.',
    });
    api.setHandler('GET /chapters/{chapter_id}', ({ path }) =>
      path.chapter_id === 'german' ? germanChapter : englishChapter
    );
    const { user } = await renderHighlights(api);

    await user.press(getButton(/^Ende\./));
    await advanceTime(50);
    await layOutChapter();

    expect(screen.getByText('The last paragraph of chapter 2.')).toBeOnTheScreen();
    expect(getRequestedScrollY()).toBeGreaterThan(HEADER_HEIGHT + 3 * BLOCK_HEIGHT);
  });
});
