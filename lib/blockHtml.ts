import type { MixedStyleRecord } from '@native-html/render';
import { colors } from '@/lib/colors';
import type { PageStyle } from '@/lib/pageStyle';
import { getFontStyle, type Typeface } from '@/lib/typography';
import type { Block } from '@/types/api';

const EMPHASIS_TAG_PATTERN = /<(\/?)(?:em|strong)>/g;
const TAG_OR_TEXT_PATTERN = /<[^>]+>|[^<]+/g;
const ENTITY_PATTERN = /&(?:amp|lt|gt);/g;

/** Wraps each run of text between tags in a span that carries its offsets in the block's `text`. */
function wrapTextRuns(html: string): string {
  let offset = 0;
  return html.replace(TAG_OR_TEXT_PATTERN, (token) => {
    // In `text`, a line break and an entity are one character each.
    if (token === '<br>') offset += 1;
    if (token.startsWith('<')) return token;
    const start = offset;
    offset += token.replace(ENTITY_PATTERN, '&').length;
    return `<span data-start="${start}" data-end="${offset}">${token}</span>`;
  });
}

/** Returns the block as an HTML element whose class is its kind. */
export function getBlockHtml({ kind, html }: Pick<Block, 'kind' | 'html'>): string {
  // The typeface of file notes has no italic or bold, so their emphasis is an underline.
  const content = kind === 'file_note' ? html.replace(EMPHASIS_TAG_PATTERN, '<$1u>') : html;
  return `<div class="${kind}">${wrapTextRuns(content)}</div>`;
}

const TEXT_SCALES: Partial<Record<Block['kind'], number>> = { heading: 1.1, file_note: 0.83 };

export function getBlockTextSize(kind: Block['kind'], { fontSize, lineHeight }: PageStyle) {
  const scale = TEXT_SCALES[kind] ?? 1;
  return { fontSize: Math.round(fontSize * scale), lineHeight: Math.round(lineHeight * scale) };
}

/** Returns the render engine's styles for the HTML of `getBlockHtml`. */
export function getBlockStyles(pageStyle: PageStyle) {
  const { language, colors: pageColors } = pageStyle;

  function getTypeStyle(typeface: Typeface) {
    const { fontFamily, fontWeight } = getFontStyle(typeface, language);
    return fontFamily ? { fontFamily } : { fontWeight };
  }

  const tagsStyles: MixedStyleRecord = {
    em: getTypeStyle('serifItalic'),
    strong: getTypeStyle('serifBold'),
    u: { textDecorationLine: 'underline' },
  };
  const classesStyles: MixedStyleRecord = {
    heading: {
      ...getTypeStyle('serifBold'),
      ...getBlockTextSize('heading', pageStyle),
      color: colors.text,
    },
    file_note: { ...getTypeStyle('mono'), ...getBlockTextSize('file_note', pageStyle) },
  };
  const baseStyle = {
    ...getTypeStyle('serif'),
    ...getBlockTextSize('paragraph', pageStyle),
    color: pageColors.text,
  };
  return { baseStyle, tagsStyles, classesStyles };
}
