import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { SAVE_DELAY_MS } from '@/hooks/reader/useDeferredSave';
import { advanceTime, FRAME_DURATION_MS } from '@/tests/support/device';
import { emitLayout } from '@/tests/support/layout';
import { renderApp, type RenderAppOptions } from '@/tests/support/renderApp';

export const HEADER_HEIGHT = 600;
export const BLOCK_HEIGHT = 1000;
const VIEWPORT_HEIGHT = 800;
const FOOTER_HEIGHT = 400;

let contentHeight = 0;

/** Reports the heights of the viewport, the header, each block and the content. */
export async function layOutChapter(blockHeight = BLOCK_HEIGHT): Promise<void> {
  const scrollView = screen.getByTestId('chapter-scroll');
  const blocks = screen.getAllByTestId('chapter-block');
  contentHeight = HEADER_HEIGHT + blocks.length * blockHeight + FOOTER_HEIGHT;
  emitLayout(scrollView, VIEWPORT_HEIGHT);
  emitLayout(screen.getByTestId('chapter-header'), HEADER_HEIGHT);
  blocks.forEach((block) => emitLayout(block, blockHeight));
  fireEvent(scrollView, 'contentSizeChange', 390, contentHeight);
  await advanceTime(FRAME_DURATION_MS);
}

export async function emitScroll(scrollY: number): Promise<void> {
  fireEvent.scroll(screen.getByTestId('chapter-scroll'), {
    nativeEvent: {
      contentOffset: { y: scrollY },
      contentSize: { height: contentHeight },
      layoutMeasurement: { height: VIEWPORT_HEIGHT },
    },
  });
  await advanceTime(FRAME_DURATION_MS);
}

/** Returns the position to which the app last scrolled the chapter. */
export function getRequestedScrollY(): number | undefined {
  const scrollTo = ScrollView.prototype.scrollTo as jest.Mock;
  return scrollTo.mock.lastCall?.[0].y;
}

/** Waits until a movement is saved and the write queue has sent it. */
export async function waitForProgressWrite(): Promise<void> {
  await advanceTime(SAVE_DELAY_MS);
  await advanceTime(10_000);
}

/** Opens the stand-in's weekly case, with `chapter` as the route parameter if it is given. */
export async function renderReader({
  chapter,
  ...options
}: RenderAppOptions & { chapter?: number } = {}) {
  const query = chapter === undefined ? '' : `?chapter=${chapter}`;
  const app = await renderApp({ url: `/case/weekly-case${query}`, ...options });
  await advanceTime(FRAME_DURATION_MS);
  return app;
}
