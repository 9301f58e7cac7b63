import { convertToWesternDigits } from '@/lib/numbers';

/** Accents (those of ё too), Arabic vowel marks, the hamza and madda on an alef, and the tatweel. */
const IGNORED_CHARACTER_PATTERN = /[\u0300-\u036f\u0640\u064b-\u065f\u0670]/g;
const KATAKANA_PATTERN = /[ァ-ヶ]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 'あ'.charCodeAt(0) - 'ア'.charCodeAt(0);
/** Characters with no decomposition that people type as another character. */
const REPLACEMENTS: Record<string, string> = { ß: 'ss', ٱ: 'ا', ى: 'ي', ة: 'ه', '’': "'" };
const REPLACED_CHARACTER_PATTERN = new RegExp(Object.keys(REPLACEMENTS).join('|'), 'g');

function convertToHiragana(katakana: string): string {
  return String.fromCharCode(katakana.charCodeAt(0) + KATAKANA_TO_HIRAGANA_OFFSET);
}

/** NFKD also unifies widths. NFC then rejoins kana and their voicing marks, so か differs from が. */
function normalizeSearchText(text: string): string {
  return convertToWesternDigits(text)
    .normalize('NFKD')
    .replace(IGNORED_CHARACTER_PATTERN, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(REPLACED_CHARACTER_PATTERN, (character) => REPLACEMENTS[character] ?? character)
    .replace(KATAKANA_PATTERN, convertToHiragana);
}

/** Keeps the items whose title has every word of `query`, in any variant of its spelling. */
export function filterByTitle<Item extends { title: string }>(
  items: Item[],
  query: string
): Item[] {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return items;
  return items.filter((item) => {
    const title = normalizeSearchText(item.title);
    return words.every((word) => title.includes(word));
  });
}
