import type * as SegmenterModule from '@formatjs/intl-segmenter';
import { splitSentences } from '@/lib/highlights/sentences';
import type { TextRange } from '@/lib/highlights/textRange';
import type { Language } from '@/lib/languages';

const OPENING_BRACKET_PATTERN = /^[「『（]/;
const KANJI_PATTERN = /^(?:[々\u3400-\u9FFF\uF900-\uFAFF]|[\uD840-\uD8BF])/;
const HIRAGANA_PATTERN = /^[\u3041-\u309Fー]/;

let wordSegmenter: SegmenterModule.Segmenter | undefined;

/** Hermes has no `Intl.Segmenter`. The word rules are the same for all of the app's languages. */
function getWordSegmenter(): SegmenterModule.Segmenter {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Its tables load at the first selection, not at start.
  const { Segmenter }: typeof SegmenterModule = require('@formatjs/intl-segmenter');
  // The default matcher needs `Intl.Locale`, which Hermes lacks too.
  wordSegmenter ??= new Segmenter('en', { granularity: 'word', localeMatcher: 'lookup' });
  return wordSegmenter;
}

type Segment = { segment: string; isWordLike?: boolean };

/**
 * The polyfill has no dictionary and returns each kanji and hiragana alone. A run of kanji is
 * therefore joined, and hiragana stay with the word that they inflect or mark.
 */
function continuesJapaneseWord(previous: Segment, { segment }: Segment): boolean {
  if (!previous.isWordLike) return false;
  return (
    HIRAGANA_PATTERN.test(segment) ||
    (KANJI_PATTERN.test(segment) && KANJI_PATTERN.test(previous.segment))
  );
}

function splitSentenceWords(text: string, sentence: TextRange): TextRange[] {
  const words: TextRange[] = [];
  let previous: Segment | undefined;
  let hasLetters = false;
  for (const current of getWordSegmenter().segment(text.slice(sentence.start, sentence.end))) {
    if (current.segment.trim() === '') continue;
    const start = sentence.start + current.index;
    const end = start + current.segment.length;
    const word = words.at(-1);
    const startsWord = current.isWordLike || OPENING_BRACKET_PATTERN.test(current.segment);
    const isNextWord =
      hasLetters && startsWord && !(previous && continuesJapaneseWord(previous, current));
    if (word?.end === start && !isNextWord) {
      word.end = end;
    } else {
      words.push({ start, end });
      hasLetters = false;
    }
    hasLetters ||= !!current.isWordLike;
    previous = current;
  }
  return words;
}

/** Returns the words of a block's text in order, each with the punctuation that adjoins it. */
export function splitWords(text: string, language: Language): TextRange[] {
  // The polyfill's time grows with the square of its input, so it gets one sentence at a time.
  return splitSentences(text, language).flatMap((sentence) => splitSentenceWords(text, sentence));
}
