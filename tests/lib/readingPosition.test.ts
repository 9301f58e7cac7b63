import {
  getOpeningPosition,
  isChapterRead,
  parseChapterIndex,
  parseChapterPosition,
} from '@/lib/readingPosition';

const STORED_POSITION = { chapterIndex: 2, offset: 0.4 };

describe('parseChapterIndex', () => {
  test('parses a whole number', () => {
    expect(parseChapterIndex('3')).toBe(3);
  });

  test.each([undefined, '', '-1', '1.5', 'two'])('returns null for %p', (parameter) => {
    expect(parseChapterIndex(parameter)).toBeNull();
  });
});

describe('parseChapterPosition', () => {
  test('parses an index and a fraction', () => {
    expect(parseChapterPosition('2', '0.4')).toEqual({ chapterIndex: 2, offset: 0.4 });
  });

  test.each([
    [undefined, '0.4'],
    ['2', undefined],
    ['2', '-0.1'],
    ['2', '1.1'],
    ['2', 'half'],
  ])('returns null for %p and %p', (chapterParameter, offsetParameter) => {
    expect(parseChapterPosition(chapterParameter, offsetParameter)).toBeNull();
  });
});

describe('getOpeningPosition', () => {
  test('opens an unread case at its start', () => {
    expect(getOpeningPosition(null, null)).toEqual({ chapterIndex: 0, offset: 0 });
  });

  test('opens at the stored position', () => {
    expect(getOpeningPosition(STORED_POSITION, null)).toEqual(STORED_POSITION);
  });

  test('opens a requested chapter at its start', () => {
    expect(getOpeningPosition(STORED_POSITION, 0)).toEqual({ chapterIndex: 0, offset: 0 });
  });

  test('keeps the stored offset inside the requested chapter', () => {
    expect(getOpeningPosition(STORED_POSITION, 2)).toEqual(STORED_POSITION);
  });
});

describe('isChapterRead', () => {
  test.each([
    [{ chapterIndex: 2, offset: 0 }, true],
    [{ chapterIndex: 1, offset: 1 }, true],
    [{ chapterIndex: 1, offset: 0.9 }, false],
  ])('for chapter index 1 and the furthest position %j is %p', (furthestPosition, expected) => {
    expect(isChapterRead(1, furthestPosition)).toBe(expected);
  });
});
