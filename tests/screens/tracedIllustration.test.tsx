import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { makeMutable, useReducedMotion } from 'react-native-reanimated';
import TracedIllustration from '@/components/reader/tracedIllustration';
import { STROKE_DATA, WEEKLY_CASE } from '@/dev/standIns/api/caseData';
import { TRACE_DURATION_MS } from '@/hooks/reader/useTraceAnimation';
import { useStrokeData } from '@/hooks/useMedia';
import { advanceTime } from '@/tests/support/device';

// These tests run the real animation, which the library's mock skips.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));
jest.mock('@/hooks/useMedia', () => ({
  useMediaUri: (url: string) => url,
  useStrokeData: jest.fn(),
}));

const FULL_TRACE_MS = TRACE_DURATION_MS + 200;

function renderIllustration({ isMotionReduced = false, hasStrokeError = false } = {}) {
  jest.useFakeTimers();
  jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
  const strokeQuery = hasStrokeError ? { isError: true } : { data: STROKE_DATA };
  (useStrokeData as jest.Mock).mockReturnValue(strokeQuery);
  const isInView = makeMutable(false);
  render(<TracedIllustration illustration={WEEKLY_CASE.coverIllustration} isInView={isInView} />);
  return { setInView: (value: boolean) => act(() => isInView.set(value)) };
}

function getImage() {
  return screen.getByTestId('illustration-image');
}

function emitImageLoad() {
  fireEvent(getImage(), 'load', { nativeEvent: {} });
}

test('does not trace out of view', async () => {
  renderIllustration();
  emitImageLoad();

  await advanceTime(FULL_TRACE_MS);

  expect(getImage()).not.toBeVisible();
});

test('shows the paths while it traces', async () => {
  const { setInView } = renderIllustration();
  emitImageLoad();

  setInView(true);
  await advanceTime(TRACE_DURATION_MS / 2);

  expect(screen.getByTestId('stroke-drawing')).toBeOnTheScreen();
  expect(getImage()).not.toBeVisible();
});

test('replaces the paths with the raster image after the trace', async () => {
  const { setInView } = renderIllustration();
  emitImageLoad();

  setInView(true);
  await advanceTime(FULL_TRACE_MS);

  expect(screen.queryByTestId('stroke-drawing')).toBeNull();
  expect(getImage()).toBeVisible();
});

test('does not restart when it comes into view again', async () => {
  const { setInView } = renderIllustration();
  emitImageLoad();

  for (const isInView of [true, false, true]) {
    setInView(isInView);
    await advanceTime(FULL_TRACE_MS / 3);
  }

  expect(getImage()).toBeVisible();
});

test('keeps the paths until the raster image has loaded', async () => {
  const { setInView } = renderIllustration();

  setInView(true);
  await advanceTime(FULL_TRACE_MS);

  expect(screen.getByTestId('stroke-drawing')).toBeOnTheScreen();
});

test('is complete at once with reduced motion', () => {
  renderIllustration({ isMotionReduced: true });

  emitImageLoad();

  expect(getImage()).toBeVisible();
});

test('shows the raster image when the strokes fail to load', () => {
  renderIllustration({ hasStrokeError: true });

  expect(getImage()).toBeVisible();
});
