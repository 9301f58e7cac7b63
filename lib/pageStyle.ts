import { colors } from '@/lib/colors';
import type { Language } from '@/lib/languages';
import type { LineSpacing, PageTheme } from '@/types/api';

type PageColors = { background: string; text: string };

export const PAGE_COLORS: Record<PageTheme, PageColors> = {
  charcoal: { background: colors.background, text: colors.textBody },
  black: { background: '#000000', text: '#C4C0BA' },
  sepia: { background: '#241C13', text: '#E6D2AE' },
};

const LINE_HEIGHT_RATIOS: Record<LineSpacing, number> = {
  compact: 1.45,
  regular: 1.67,
  relaxed: 1.9,
};

/** Arabic and Japanese need a ratio of at least 1.9, at the compact spacing too. */
const EXTRA_LINE_HEIGHT_RATIOS: Partial<Record<Language, number>> = { ar: 0.5, ja: 0.5 };

/** Everything that decides how a chapter's blocks look. All sizes are whole dp. */
export type PageStyle = {
  language: Language;
  colors: PageColors;
  fontSize: number;
  lineHeight: number;
  /** The space below each block. */
  blockSpacing: number;
};

export function getPageStyle(
  preferences: { textSize: number; lineSpacing: LineSpacing; pageTheme: PageTheme },
  language: Language
): PageStyle {
  const { textSize, lineSpacing, pageTheme } = preferences;
  const ratio = LINE_HEIGHT_RATIOS[lineSpacing] + (EXTRA_LINE_HEIGHT_RATIOS[language] ?? 0);
  return {
    language,
    colors: PAGE_COLORS[pageTheme],
    fontSize: textSize,
    lineHeight: Math.round(textSize * ratio),
    blockSpacing: textSize,
  };
}
