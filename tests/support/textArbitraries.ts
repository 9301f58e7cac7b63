import fc from 'fast-check';

export const PROPERTY_OPTIONS = { seed: 1900, numRuns: 100 };

/** Words of the five languages, with combining marks, surrogate pairs and joined emoji. */
const WORDS = [
  ...['the', 'he', 'Gate', 'don’t', '1900', 'Mo\u0300r', 'Größe', 'Всё', 'маи\u0306'],
  ...['كَانَ', 'مغلقًا', '灯台', 'か\u3099', 'ランプ', '𠮷田', '👩‍👩‍👧', '🇯🇵', '👍🏽'],
];
const SEPARATORS = [' ', ' ', '', ', ', '. ', '؟ ', '。', '、「', '」', '—', '\n', '\u00A0'];

export const textArbitrary = fc
  .array(fc.tuple(fc.constantFrom(...WORDS), fc.constantFrom(...SEPARATORS)), {
    minLength: 1,
    maxLength: 25,
  })
  .map((parts) => parts.flat().join('').trim());
