import fc from 'fast-check';
import { paginateBlocks, type BlockMetrics, type Fragment } from '@/lib/spread/pagination';
import { PROPERTY_OPTIONS } from '@/tests/support/textArbitraries';

const TOLERANCE = 1e-6;
const DIMENSIONS = { pageHeight: 300, headerHeight: 0, blockSpacing: 0 };

function createTextBlock(kind: BlockMetrics['kind'], lineCount: number, lineHeight = 30) {
  const [textTop, bottomPadding] = kind === 'file_note' ? [40, 14] : [0, 0];
  const height = textTop + lineCount * lineHeight + bottomPadding;
  return { kind, height, textTop, lineHeight, lineCount };
}

function createIllustration(height: number): BlockMetrics {
  return { kind: 'illustration', height, textTop: 0, lineHeight: 0, lineCount: 0 };
}

const textBlockArbitrary = fc
  .tuple(
    fc.constantFrom('paragraph', 'heading', 'quote', 'list_item', 'file_note'),
    fc.integer({ min: 1, max: 40 }),
    // From the smallest text to the largest at a system scale of 200%, in thirds of a dp.
    fc.integer({ min: 51, max: 402 }).map((pixelCount) => pixelCount / 3)
  )
  .map((fields) => createTextBlock(...fields));
const blocksArbitrary = fc.array(
  fc.oneof(
    { arbitrary: textBlockArbitrary, weight: 5 },
    { arbitrary: fc.integer({ min: 20, max: 900 }).map(createIllustration), weight: 1 }
  ),
  { minLength: 1, maxLength: 30 }
);
const dimensionsArbitrary = fc.record({
  pageHeight: fc.integer({ min: 200, max: 1200 }),
  headerHeight: fc.integer({ min: 0, max: 400 }),
  blockSpacing: fc.integer({ min: 14, max: 28 }),
});

function assertProperty(
  check: (blocks: BlockMetrics[], pages: Fragment[][], dimensions: typeof DIMENSIONS) => void
) {
  fc.assert(
    fc.property(blocksArbitrary, dimensionsArbitrary, (blocks, dimensions) =>
      check(blocks, paginateBlocks(blocks, dimensions), dimensions)
    ),
    PROPERTY_OPTIONS
  );
}

/** Returns the top and bottom of each line. A block without text counts as one line. */
function getLines({ height, textTop, lineHeight, lineCount }: BlockMetrics, blockIndex: number) {
  if (lineCount === 0) return [{ blockIndex, top: 0, bottom: height }];
  return Array.from({ length: lineCount }, (_, index) => ({
    blockIndex,
    top: textTop + index * lineHeight,
    bottom: textTop + (index + 1) * lineHeight,
  }));
}

function getFragmentHeights(blocks: BlockMetrics[]) {
  return paginateBlocks(blocks, DIMENSIONS).map((page) => page.map(({ height }) => height));
}

describe('for any chapter and page size', () => {
  test('shows every line and illustration whole, once and in order', () => {
    assertProperty((blocks, pages) => {
      const shownLines = pages
        .flat()
        .flatMap(({ blockIndex, clipTop, height }) =>
          getLines(blocks[blockIndex]!, blockIndex).filter(
            ({ top, bottom }) => top > clipTop - TOLERANCE && bottom < clipTop + height + TOLERANCE
          )
        );

      expect(shownLines).toEqual(blocks.flatMap(getLines));
    });
  });

  test('keeps fragments inside the page, below the heading and each other', () => {
    assertProperty((_, pages, { pageHeight, headerHeight }) => {
      pages.forEach((fragments, pageIndex) => {
        let previousBottom = pageIndex === 0 ? headerHeight : 0;
        for (const { pageTop, height, scale } of fragments) {
          expect(pageTop).toBeGreaterThanOrEqual(previousBottom);
          previousBottom = pageTop + height * scale;
          expect(previousBottom).toBeLessThan(pageHeight + TOLERANCE);
        }
      });
    });
  });

  test('does not split a file note that fits a page', () => {
    assertProperty((blocks, pages, { pageHeight }) => {
      const splitBlocks = pages
        .flat()
        .filter(({ clipTop }) => clipTop > 0)
        .map(({ blockIndex }) => blocks[blockIndex]!);

      expect(
        splitBlocks.filter(({ kind, height }) => kind === 'file_note' && height <= pageHeight)
      ).toEqual([]);
    });
  });

  test('leaves no page after the first empty', () => {
    assertProperty((_, pages) => expect(pages.slice(1)).not.toContainEqual([]));
  });
});

test('fills a page before it continues a paragraph on the next', () => {
  expect(getFragmentHeights([createTextBlock('paragraph', 25)])).toEqual([[300], [300], [150]]);
});

test('avoids a widow: the last line of a paragraph alone on a page', () => {
  expect(getFragmentHeights([createTextBlock('paragraph', 11)])).toEqual([[270], [60]]);
});

test('avoids an orphan: the first line of a paragraph alone on a page', () => {
  const blocks = [createTextBlock('paragraph', 9), createTextBlock('paragraph', 5)];

  expect(getFragmentHeights(blocks)).toEqual([[270], [150]]);
});

test('moves a heading to the page of the text that follows it', () => {
  const blocks = [
    createTextBlock('paragraph', 8),
    createTextBlock('heading', 1),
    createTextBlock('paragraph', 5),
  ];

  expect(getFragmentHeights(blocks)).toEqual([[240], [30, 150]]);
});

test('scales down an illustration that is taller than a page', () => {
  expect(paginateBlocks([createIllustration(400)], DIMENSIONS)).toMatchObject([[{ scale: 0.75 }]]);
});
