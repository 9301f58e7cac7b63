/** `offset` is a fraction, 0 to 1, of the chapter's text. */
export type ChapterPosition = { chapterIndex: number; offset: number };

/** Returns the index in a `chapter` route parameter, or null if it is absent or malformed. */
export function parseChapterIndex(parameter: string | undefined): number | null {
  return parameter !== undefined && /^\d+$/.test(parameter) ? Number(parameter) : null;
}

/** Returns the position in two route parameters, or null if either is absent or malformed. */
export function parseChapterPosition(
  chapterParameter: string | undefined,
  offsetParameter: string | undefined
): ChapterPosition | null {
  const chapterIndex = parseChapterIndex(chapterParameter);
  const offset = Number(offsetParameter);
  return chapterIndex !== null && offset >= 0 && offset <= 1 ? { chapterIndex, offset } : null;
}

/** A requested chapter opens at its start, unless the stored position is inside it. */
export function getOpeningPosition(
  storedPosition: ChapterPosition | null | undefined,
  requestedChapterIndex: number | null
): ChapterPosition {
  const chapterIndex = requestedChapterIndex ?? storedPosition?.chapterIndex ?? 0;
  const offset = storedPosition?.chapterIndex === chapterIndex ? storedPosition.offset : 0;
  return { chapterIndex, offset };
}

export function isChapterRead(chapterIndex: number, furthestPosition: ChapterPosition): boolean {
  return furthestPosition.chapterIndex + furthestPosition.offset >= chapterIndex + 1;
}

/** Returns how much of a case has been read, in whole percent. Each chapter is weighted equally. */
export function getPercentRead(position: ChapterPosition, chapterCount: number): number {
  return Math.round(Math.min(1, (position.chapterIndex + position.offset) / chapterCount) * 100);
}

export function isCaseFinished(position: ChapterPosition, chapterCount: number): boolean {
  return getPercentRead(position, chapterCount) === 100;
}
