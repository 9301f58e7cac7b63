import type { TextRange } from '@/lib/highlights/textRange';
import type { Language } from '@/lib/languages';

/**
 * A terminator with its closing marks, then the gap before the next sentence. Hermes has no
 * `Intl.Segmenter`, and its polyfill is too slow to split every block when a chapter opens.
 */
const SENTENCE_END_PATTERN = /([.!?…؟]["'”“’‘»«)\]]*)\s+|([。！？]+[」』）]*)\s*/g;
const ABBREVIATION_PATTERN =
  /(?:^|[\s.(“„«])(?:[A-ZÄÖÜА-ЯЁ]|Mrs?|Ms|Dr|St|Mt|Capt|Lt|Sgt|Col|Rev|Prof|Nr|ул|им)\.$/;
/** One letter, except the م that follows a year and often ends a sentence. */
const ARABIC_INITIAL_PATTERN = /(?:^|[\s.(«])(?!م)[ء-ي]\.$/;
const GERMAN_ORDINAL_PATTERN = /(?:^|\s)\d{1,2}\.$/;

function continuesSentence(sentence: string, nextCharacter: string, language: Language): boolean {
  const isNextLowercase = nextCharacter !== nextCharacter.toUpperCase();
  return (
    isNextLowercase ||
    ABBREVIATION_PATTERN.test(sentence) ||
    ARABIC_INITIAL_PATTERN.test(sentence) ||
    (language === 'de' && GERMAN_ORDINAL_PATTERN.test(sentence))
  );
}

/** Returns the sentences of a block's text in order, without the spaces between them. */
export function splitSentences(text: string, language: Language): TextRange[] {
  const sentences: TextRange[] = [];
  let start = 0;
  for (const match of text.matchAll(SENTENCE_END_PATTERN)) {
    const end = match.index + (match[1] ?? match[2] ?? '').length;
    const nextStart = match.index + match[0].length;
    if (continuesSentence(text.slice(start, end), text.charAt(nextStart), language)) continue;
    sentences.push({ start, end });
    start = nextStart;
  }
  if (start < text.length) sentences.push({ start, end: text.length });
  return sentences;
}
