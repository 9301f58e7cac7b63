import { fireEvent, screen, within } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { ApiStandIn } from '@/dev/standIns/api/apiStandIn';
import { WEEKLY_CASE } from '@/dev/standIns/api/caseData';
import { throwApiError } from '@/dev/standIns/api/defaultHandlers';
import { advanceTime, QUERY_RETRY_DURATION_MS } from '@/tests/support/device';
import { getButton } from '@/tests/support/queries';
import { renderReader } from '@/tests/support/reader';
import { signInWithEmail } from '@/tests/support/signInSteps';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

/** The element that holds the style of `text`, which its sentence spans inherit. */
function getTextRun(text: string) {
  return screen.getAllByTestId('span').find((run) => within(run).queryByText(text));
}

describe('content', () => {
  test('opens an unread case at its title section', async () => {
    await renderReader();

    expect(screen.getByRole('heading', { name: 'The Dark Light' })).toBeOnTheScreen();
    expect(screen.getByText('This case describes deaths at sea.')).toBeOnTheScreen();
  });

  test('shows the text of a chapter', async () => {
    await renderReader({ chapter: 1 });

    expect(screen.getByText('The first paragraph of chapter 2.')).toBeOnTheScreen();
  });

  test('shows a file note in the monospace font', async () => {
    await renderReader({ chapter: 1 });

    expect(getTextRun('A file note in chapter 2.')).toHaveStyle({
      fontFamily: 'PTMono_400Regular',
    });
  });

  test('labels an illustration with its alternative text', async () => {
    await renderReader({ chapter: 1 });

    expect(screen.getByRole('img', { name: 'A lighthouse on a cliff' })).toBeOnTheScreen();
  });

  test('follows the last chapter with the sources', async () => {
    await renderReader({ chapter: 3, isSignedIn: true });

    expect(screen.getByText('Official report')).toBeOnTheScreen();
  });

  test('disables Next chapter in the last chapter', async () => {
    await renderReader({ chapter: 3, isSignedIn: true });

    expect(getButton('Next chapter')).toBeDisabled();
  });

  test('opens the last chapter for an index past the end', async () => {
    await renderReader({ chapter: 40, isSignedIn: true });

    expect(screen.getByText('The first paragraph of chapter 4.')).toBeOnTheScreen();
  });

  test('says that a case is shown in English when its translation is missing', async () => {
    const api = new ApiStandIn();
    api.setHandler('GET /cases/{case_id}', () => ({ ...WEEKLY_CASE, isFallback: true }));

    await renderReader({ api });

    expect(screen.getByText(/shown in English/)).toBeOnTheScreen();
  });
});

describe('chapter navigation', () => {
  test('opens the next chapter from the footer, without the network', async () => {
    const { user, api } = await renderReader();
    api.isReachable = false;

    await user.press(getButton('Read chapter 2'));

    expect(screen.getByText('The first paragraph of chapter 2.')).toBeOnTheScreen();
  });

  test('opens a chapter from the chapter list', async () => {
    const { user } = await renderReader();
    await user.press(getButton('Chapters'));

    await user.press(getButton(/^Chapter 2: The West Landing/));

    expect(screen.getByText('The first paragraph of chapter 2.')).toBeOnTheScreen();
  });

  test('lists chapters as read, current or locked', async () => {
    const { user } = await renderReader();
    await user.press(getButton('Read chapter 2'));
    await advanceTime(1000);

    await user.press(getButton('Chapters'));

    expect(getButton('Chapter 1: No Answer. 3 min · Read')).toBeOnTheScreen();
    expect(getButton('Chapter 2: The West Landing. 3 min · Reading now')).toBeOnTheScreen();
    expect(getButton('Chapter 3: The Report. 3 min · Free with an account')).toBeOnTheScreen();
  });
});

describe('locked chapter', () => {
  test('shows a guest the gate at chapter 3 of a case with two free chapters', async () => {
    await renderReader({ chapter: 2 });

    expect(getButton('Create free account')).toBeOnTheScreen();
  });

  test('opens after the guest signs in at the gate', async () => {
    const { user } = await renderReader({ chapter: 1 });
    await user.press(getButton('Read chapter 3'));
    await user.press(getButton('Create free account'));

    await signInWithEmail();

    expect(await screen.findByText('The first paragraph of chapter 3.')).toBeOnTheScreen();
  });

  test('is not requested for a guest', async () => {
    const { api, user } = await renderReader({ chapter: 1 });

    await user.press(getButton('Next chapter'));

    const requests = api.getRequests('GET /chapters/{chapter_id}');
    expect(requests.map(({ path }) => path.chapter_id)).toEqual(['weekly-case-chapter-2']);
  });

  test('shows the gate when the server refuses a chapter that was listed as open', async () => {
    const api = new ApiStandIn();
    api.setHandler('GET /cases/{case_id}', () => WEEKLY_CASE);

    await renderReader({ api, chapter: 2 });

    expect(getButton('Create free account')).toBeOnTheScreen();
  });
});

describe('load states', () => {
  test('shows a skeleton while the case loads', async () => {
    const api = new ApiStandIn();
    api.setHandler('GET /cases/{case_id}', () => new Promise(() => {}));

    await renderReader({ api });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('links to the Library from an unknown case', async () => {
    const { user, getPathname } = await renderReader({ url: '/case/unknown' });
    expect(screen.getByText('Case not found')).toBeOnTheScreen();

    await user.press(getButton('Go to the Library'));

    expect(getPathname()).toBe('/library');
  });

  test('loads a failed chapter on retry', async () => {
    const api = new ApiStandIn();
    api.setHandler('GET /chapters/{chapter_id}', () => throwApiError(404, 'case_not_found'));
    const { user } = await renderReader({ api });
    api.resetHandler('GET /chapters/{chapter_id}');

    await user.press(getButton('Try again'));

    expect(await screen.findByText('The first paragraph of chapter 1.')).toBeOnTheScreen();
  });

  test('says that the device is offline when nothing is cached', async () => {
    const api = new ApiStandIn();
    api.isReachable = false;

    await renderReader({ api });
    await advanceTime(QUERY_RETRY_DURATION_MS);

    expect(screen.getByRole('heading', { name: 'You’re offline' })).toBeOnTheScreen();
  });

  test('shows a cached chapter after an offline restart', async () => {
    const { api, restartApp } = await renderReader();
    api.isReachable = false;

    await restartApp('/case/weekly-case');
    await advanceTime(QUERY_RETRY_DURATION_MS);

    expect(screen.getByText('The first paragraph of chapter 1.')).toBeOnTheScreen();
  });
});

describe('reading settings', () => {
  async function openSettings() {
    const app = await renderReader({ chapter: 1 });
    await app.user.press(getButton('Reading settings'));
    return app;
  }

  function getParagraph() {
    return getTextRun('The first paragraph of chapter 2.');
  }

  test('change the text size with a screen reader action', async () => {
    await openSettings();

    fireEvent(screen.getByRole('adjustable', { name: 'Text size' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(getParagraph()).toHaveStyle({ fontSize: 19 });
  });

  test('clamp the text size at 14', async () => {
    const { user } = await openSettings();

    for (let pressCount = 0; pressCount < 5; pressCount++) {
      await user.press(getButton('Smaller text'));
    }

    expect(getParagraph()).toHaveStyle({ fontSize: 14 });
  });

  test('change the line spacing', async () => {
    const { user } = await openSettings();

    await user.press(screen.getByRole('radio', { name: 'Relaxed' }));

    expect(getParagraph()).toHaveStyle({ lineHeight: 34 });
  });

  test('change the page theme', async () => {
    const { user } = await openSettings();

    await user.press(screen.getByRole('radio', { name: 'Sepia' }));

    expect(getParagraph()).toHaveStyle({ color: '#E6D2AE' });
  });
});

test('keeps the screen awake until the reader leaves', async () => {
  const { user } = await renderReader();
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  jest.mocked(deactivateKeepAwake).mockClear();

  await user.press(getButton('Back'));

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
