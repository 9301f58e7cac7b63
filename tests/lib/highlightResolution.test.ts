import fc from 'fast-check';
import { groupRangesByBlock } from '@/lib/highlights/chapterText';
import { resolveQuote } from '@/lib/highlights/resolution';
import { mergeRanges, type TextRange } from '@/lib/highlights/textRange';
import { splitWords } from '@/lib/highlights/words';
import { PROPERTY_OPTIONS, textArbitrary } from '@/tests/support/textArbitraries';
import type { Block } from '@/types/api';

const passageArbitrary = fc.tuple(textArbitrary, fc.nat(), fc.nat()).map(([text, ...seeds]) => {
  const words = splitWords(text);
  const [first, last] = seeds.map((seed) => seed % words.length).sort((a, b) => a - b);
  const range = { start: words[first!]!.start, end: words[last!]!.end };
  return { text, range, highlight: { ...range, quote: text.slice(range.start, range.end) } };
});

const rangesArbitrary = fc.array(
  fc
    .tuple(fc.nat(30), fc.integer({ min: 1, max: 15 }))
    .map(([start, length]) => ({ start, end: start + length }))
);

function getCoveredOffsets(ranges: TextRange[]) {
  return new Set(
    ranges.flatMap(({ start, end }) =>
      Array.from({ length: end - start }, (_, index) => start + index)
    )
  );
}

describe('resolveQuote', () => {
  test('keeps any selection of words in an unchanged text', () => {
    fc.assert(
      fc.property(passageArbitrary, ({ text, range, highlight }) => {
        expect(resolveQuote(text, highlight)).toEqual(range);
      }),
      PROPERTY_OPTIONS
    );
  });

  test('finds the quote, no further than it moved, after an insertion before it', () => {
    fc.assert(
      fc.property(passageArbitrary, textArbitrary, ({ text, highlight }, insertion) => {
        const correctedText = `${insertion}\n${text}`;

        const { start, end } = resolveQuote(correctedText, highlight)!;

        expect(correctedText.slice(start, end)).toBe(highlight.quote);
        expect(Math.abs(start - highlight.start)).toBeLessThanOrEqual(insertion.length + 1);
      }),
      PROPERTY_OPTIONS
    );
  });

  test('chooses the nearest of several occurrences', () => {
    expect(
      resolveQuote('door, then a door and one more door', { quote: 'door', start: 16 })
    ).toEqual({ start: 13, end: 17 });
  });

  test('skips an occurrence inside another word', () => {
    expect(resolveQuote('then the man, he', { quote: 'he', start: 1 })).toEqual({
      start: 14,
      end: 16,
    });
  });

  test('returns null when the text lacks the quote', () => {
    expect(resolveQuote('The gate was open.', { quote: 'was shut', start: 9 })).toBeNull();
  });
});

describe('mergeRanges', () => {
  test('covers the same text with ascending ranges that do not touch', () => {
    fc.assert(
      fc.property(rangesArbitrary, (ranges) => {
        const merged = mergeRanges(ranges);

        expect(getCoveredOffsets(merged)).toEqual(getCoveredOffsets(ranges));
        expect(merged.slice(1).every(({ start }, index) => start > merged[index]!.end)).toBe(true);
      }),
      PROPERTY_OPTIONS
    );
  });
});

describe('groupRangesByBlock', () => {
  test('gives each block the parts of the ranges that it holds', () => {
    const blockRanges = [
      { start: 0, end: 9 },
      { start: 10, end: 10 },
      { start: 11, end: 31 },
    ];
    const blocks = blockRanges.map(
      ({ start, end }) => ({ textStart: start, text: 'x'.repeat(end - start) }) as Block
    );
    fc.assert(
      fc.property(rangesArbitrary, (ranges) => {
        const rangesByBlock = groupRangesByBlock(blocks, mergeRanges(ranges));

        for (const { start, end } of blockRanges) {
          const expected = [...getCoveredOffsets(ranges)].filter(
            (offset) => start <= offset && offset < end
          );
          expect(getCoveredOffsets(rangesByBlock.get(start) ?? [])).toEqual(new Set(expected));
        }
      }),
      PROPERTY_OPTIONS
    );
  });
});
