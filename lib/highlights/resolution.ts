import type { TextRange } from '@/lib/highlights/textRange';

/** Digits, combining marks, and Latin, Cyrillic and Arabic letters. Japanese has no word spaces. */
const LETTER_PAIR_PATTERN = /^[\dA-Za-zÀ-ÖØ-öø-ɏ\u0300-\u036FЀ-ҁ\u0620-\u0669]{2}$/;

function isInsideWord(text: string, offset: number): boolean {
  return LETTER_PAIR_PATTERN.test(text.charAt(offset - 1) + text.charAt(offset));
}

/**
 * Returns the whole-word occurrence of `quote` nearest to `start`, or null if the text has none.
 * A correction can move a passage, so the stored offset alone could name other words.
 */
export function resolveQuote(
  text: string,
  { quote, start }: { quote: string; start: number }
): TextRange | null {
  function isWholeWords(index: number): boolean {
    return !isInsideWord(text, index) && !isInsideWord(text, index + quote.length);
  }

  let nextIndex = text.indexOf(quote, start);
  while (nextIndex !== -1 && !isWholeWords(nextIndex)) {
    nextIndex = text.indexOf(quote, nextIndex + 1);
  }
  let previousIndex = text.lastIndexOf(quote, start);
  while (previousIndex !== -1 && !isWholeWords(previousIndex)) {
    previousIndex = previousIndex === 0 ? -1 : text.lastIndexOf(quote, previousIndex - 1);
  }

  const [nearestIndex] = [previousIndex, nextIndex]
    .filter((index) => index !== -1)
    .sort((first, second) => Math.abs(first - start) - Math.abs(second - start));
  return nearestIndex === undefined
    ? null
    : { start: nearestIndex, end: nearestIndex + quote.length };
}
