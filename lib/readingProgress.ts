/** Returns how much of a case has been read, from 0 to 1, with each chapter weighted equally. */
export function getCaseFraction(
  position: { chapterIndex: number; offset: number },
  chapterCount: number
): number {
  return Math.min(1, (position.chapterIndex + position.offset) / chapterCount);
}
