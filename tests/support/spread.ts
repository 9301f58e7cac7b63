import { fireEvent, screen } from '@testing-library/react-native';
import { SAMPLE_LINE_COUNT } from '@/components/spread/chapterMeasurer';
import { TURN_DURATION_MS } from '@/hooks/spread/useSpreadPosition';
import { advanceTime, FRAME_DURATION_MS } from '@/tests/support/device';
import { emitLayout } from '@/tests/support/layout';
import { getButton } from '@/tests/support/queries';

const LINE_HEIGHT = 30;
const SCREEN_HEIGHT = 820;
const HEADER_HEIGHT = 120;
/** Page 1 starts the first paragraph and page 2 ends it; the other three blocks get a page each. */
const BLOCK_HEIGHTS = [900, 600, 600, 600];
const TEXT_HEIGHTS = [900, 540, 600];

function emitLayouts(testID: string, getHeight: (index: number) => number | undefined) {
  screen.queryAllByTestId(testID, { includeHiddenElements: true }).forEach((element, index) => {
    emitLayout(element, getHeight(index));
  });
}

/** Reports the heights that a device would measure. They give a stand-in chapter five pages. */
export async function layOutSpread(): Promise<void> {
  await advanceTime(FRAME_DURATION_MS);
  emitLayouts('spread-reader', () => SCREEN_HEIGHT);
  emitLayouts('measured-header', () => HEADER_HEIGHT);
  emitLayouts('measured-sample', () => SAMPLE_LINE_COUNT * LINE_HEIGHT);
  emitLayouts('measured-block', (index) => BLOCK_HEIGHTS[index]);
  emitLayouts('block-text', (index) => TEXT_HEIGHTS[index]);
  await advanceTime(FRAME_DURATION_MS);
}

/** Taps an edge `count` times, and lays out each chapter that a turn opens. */
export async function turnPages(name: 'Next page' | 'Previous page', count = 1): Promise<void> {
  for (let turnIndex = 0; turnIndex < count; turnIndex++) {
    fireEvent.press(getButton(name));
    await advanceTime(TURN_DURATION_MS);
    await layOutSpread();
  }
}

export function getPageNumbers(): number[] {
  return screen.queryAllByText(/^\d+ \/ \d+$/).map((text) => parseInt(text.props.children));
}
