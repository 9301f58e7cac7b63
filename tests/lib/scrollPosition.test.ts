import fc from 'fast-check';
import {
  getOffsetAtScrollY,
  getScrollAnchors,
  getScrollYAtOffset,
  getVisibleBlockRange,
} from '@/lib/scrollPosition';
import { PROPERTY_OPTIONS } from '@/tests/support/textArbitraries';

const TOP_INSET = 100;
const FOOTER_HEIGHT = 300;
const CHAPTER = { textLength: 1000, body: [0, 200, 201, 600].map((textStart) => ({ textStart })) };

function createLayout(blockHeights: number[], viewportHeight = 800) {
  const headerHeight = 500;
  const textHeight = blockHeights.reduce((sum, height) => sum + height);
  const contentHeight = headerHeight + textHeight + FOOTER_HEIGHT;
  return { viewportHeight, contentHeight, headerHeight, blockHeights };
}

function createAnchors(blockHeights: number[], viewportHeight?: number) {
  return getScrollAnchors(CHAPTER, createLayout(blockHeights, viewportHeight), TOP_INSET);
}

describe('scroll anchors', () => {
  const anchors = createAnchors([400, 300, 800, 1600]);

  test('gives offset 0 while the header is in view', () => {
    expect(getOffsetAtScrollY(anchors, 250)).toBe(0);
  });

  test('restores offset 0 to the top of the header', () => {
    expect(getScrollYAtOffset(anchors, 0)).toBe(0);
  });

  test('interpolates the offset inside a block', () => {
    expect(getOffsetAtScrollY(anchors, 600)).toBeCloseTo(0.1);
  });

  test('counts an illustration as one character, whatever its height', () => {
    expect(getOffsetAtScrollY(anchors, 1100)).toBeCloseTo(0.201);
  });

  test('gives offset 1 at the largest scroll position', () => {
    expect(getOffsetAtScrollY(anchors, 3100)).toBe(1);
  });

  test('clamps the offset during overscroll', () => {
    expect([getOffsetAtScrollY(anchors, -40), getOffsetAtScrollY(anchors, 9000)]).toEqual([0, 1]);
  });

  test('restores an offset to the same block after the text grows', () => {
    const offset = getOffsetAtScrollY(anchors, 1500);

    const scrollY = getScrollYAtOffset(createAnchors([800, 300, 1600, 3200]), offset);

    expect(scrollY).toBeCloseTo(500 + 800 + 300 + 1600 / 2 - TOP_INSET);
  });

  test('does not scroll a chapter that fits the viewport', () => {
    expect(getScrollYAtOffset(createAnchors([30, 30, 30, 30], 2000), 0.7)).toBe(0);
  });

  test('round-trips any offset in any scrollable layout', () => {
    const heights = fc.array(fc.integer({ min: 100, max: 3000 }), { minLength: 4, maxLength: 4 });
    const viewportHeights = fc.integer({ min: 300, max: 1100 });
    const percents = fc.integer({ min: 0, max: 100 });

    fc.assert(
      fc.property(heights, viewportHeights, percents, (blockHeights, viewportHeight, percent) => {
        const randomAnchors = createAnchors(blockHeights, viewportHeight);
        const scrollY = getScrollYAtOffset(randomAnchors, percent / 100);
        expect(getOffsetAtScrollY(randomAnchors, scrollY)).toBeCloseTo(percent / 100, 6);
      }),
      PROPERTY_OPTIONS
    );
  });
});

describe('getVisibleBlockRange', () => {
  const layout = createLayout([400, 300, 800, 1600]);

  test('excludes a block that only touches the edge of the viewport', () => {
    expect(getVisibleBlockRange(layout, 150)).toEqual({ firstIndex: 0, lastIndex: 0 });
  });

  test('excludes the blocks above the viewport', () => {
    expect(getVisibleBlockRange(layout, 1500)).toEqual({ firstIndex: 2, lastIndex: 3 });
  });
});
