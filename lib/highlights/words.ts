import type { TextRange } from '@/lib/highlights/textRange';

/** The first match decides. A joiner, as in "don’t" and "3.30", takes the kind before it. */
const CHARACTER_KINDS = [
  ['joiner', /[\p{Mark}'’.,ー]/u],
  ['kanji', /\p{Script=Han}/u],
  ['hiragana', /\p{Script=Hiragana}/u],
  ['katakana', /\p{Script=Katakana}/u],
  ['alphanumeric', /[\p{Letter}\p{Number}]/u],
  ['openingBracket', /[「『（]/u],
] as const;

type CharacterKind = (typeof CHARACTER_KINDS)[number][0] | 'punctuation';

function getCharacterKind(character: string): CharacterKind {
  return CHARACTER_KINDS.find(([, pattern]) => pattern.test(character))?.[0] ?? 'punctuation';
}

/**
 * Japanese has no spaces, so a change of script starts a word, except that hiragana stay with the
 * word that they inflect or mark.
 */
function startsWord(kind: CharacterKind, previousKind: CharacterKind): boolean {
  if (kind === 'joiner' || kind === 'punctuation') return false;
  return kind === 'hiragana' ? previousKind === 'punctuation' : kind !== previousKind;
}

/**
 * Returns the words of a block's text in order, each with the punctuation that adjoins it. Hermes
 * has no `Intl.Segmenter`, and its polyfill has no rules for Japanese words.
 */
export function splitWords(text: string): TextRange[] {
  const words: TextRange[] = [];
  let previousKind: CharacterKind = 'punctuation';
  let hasLetters = false;
  for (const { 0: character, index: start } of text.matchAll(/\S/gu)) {
    const kind = getCharacterKind(character);
    const end = start + character.length;
    const word = words.at(-1);
    if (word?.end === start && !(hasLetters && startsWord(kind, previousKind))) {
      word.end = end;
    } else {
      words.push({ start, end });
      hasLetters = false;
    }
    if (kind === 'joiner') continue;
    hasLetters ||= kind !== 'punctuation' && kind !== 'openingBracket';
    previousKind = kind;
  }
  return words;
}
