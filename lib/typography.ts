import type { TextStyle } from 'react-native';
import type { ColorName } from '@/lib/colors';
import type { FontFamily } from '@/lib/fonts';
import { getWritingDirection, type Language } from '@/lib/languages';

export type Typeface = 'serif' | 'serifBold' | 'serifItalic' | 'sans' | 'sansBold' | 'mono';

const DEFAULT_FAMILIES: Record<Typeface, FontFamily> = {
  serif: 'Literata_400Regular',
  serifBold: 'Literata_600SemiBold',
  serifItalic: 'Literata_400Regular_Italic',
  sans: 'IBMPlexSans_400Regular',
  sansBold: 'IBMPlexSans_600SemiBold',
  mono: 'PTMono_400Regular',
};

const ARABIC_FAMILIES: Record<Typeface, FontFamily> = {
  serif: 'NotoNaskhArabic_400Regular',
  serifBold: 'NotoNaskhArabic_600SemiBold',
  serifItalic: 'NotoNaskhArabic_400Regular',
  sans: 'IBMPlexSansArabic_400Regular',
  sansBold: 'IBMPlexSansArabic_600SemiBold',
  mono: 'IBMPlexSansArabic_400Regular',
};

/** Japanese uses the system font, because a bundled one costs 7.7 MB a weight. */
export function getFontStyle(typeface: Typeface, language: Language): TextStyle {
  if (language === 'ja') {
    return { fontWeight: typeface.endsWith('Bold') ? '600' : '400' };
  }
  return { fontFamily: (language === 'ar' ? ARABIC_FAMILIES : DEFAULT_FAMILIES)[typeface] };
}

type VariantDefinition = {
  typeface: Typeface;
  fontSize: number;
  lineHeight: number;
  color: ColorName;
};

export const TEXT_VARIANTS = {
  display: { typeface: 'serifBold', fontSize: 34, lineHeight: 42, color: 'text' },
  title: { typeface: 'serifBold', fontSize: 28, lineHeight: 38, color: 'text' },
  heading: { typeface: 'serifBold', fontSize: 21, lineHeight: 28, color: 'text' },
  cardTitle: { typeface: 'serifBold', fontSize: 17, lineHeight: 22, color: 'text' },
  prose: { typeface: 'serif', fontSize: 17, lineHeight: 26, color: 'textBody' },
  quote: { typeface: 'serifItalic', fontSize: 17, lineHeight: 26, color: 'textMuted' },
  body: { typeface: 'sans', fontSize: 16, lineHeight: 23, color: 'text' },
  bodyStrong: { typeface: 'sansBold', fontSize: 16, lineHeight: 23, color: 'text' },
  caption: { typeface: 'sans', fontSize: 13, lineHeight: 18, color: 'textMuted' },
  captionStrong: { typeface: 'sansBold', fontSize: 12, lineHeight: 17, color: 'text' },
  overline: { typeface: 'mono', fontSize: 12, lineHeight: 18, color: 'accent' },
  numeral: { typeface: 'mono', fontSize: 26, lineHeight: 32, color: 'text' },
} satisfies Record<string, VariantDefinition>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Large type grows less than body text with the system's text size, so that a word still fits a line. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.4,
  heading: 1.7,
};
/** The limit for a label in a row of controls or on a cover, which has no room to wrap. */
export const MAX_LABEL_FONT_SCALE = 1.4;

const MIN_LINE_HEIGHT_RATIOS: Partial<Record<Language, number>> = { ar: 1.6, ja: 1.45 };
const OVERLINE_STYLE: TextStyle = { letterSpacing: 1.4, textTransform: 'uppercase' };
/** Arabic has no capitals, so an overline needs a larger size to be as legible. */
const ARABIC_OVERLINE_FONT_SIZE = 14;

export function getTextStyle(variant: TextVariant, language: Language): TextStyle {
  const { typeface, fontSize: variantFontSize, lineHeight } = TEXT_VARIANTS[variant];
  const isArabicOverline = variant === 'overline' && language === 'ar';
  const fontSize = isArabicOverline ? ARABIC_OVERLINE_FONT_SIZE : variantFontSize;
  const minLineHeight = Math.round(fontSize * (MIN_LINE_HEIGHT_RATIOS[language] ?? 0));
  const hasLetterCase = language !== 'ar' && language !== 'ja';
  return {
    ...getFontStyle(typeface, language),
    ...(variant === 'overline' && hasLetterCase && OVERLINE_STYLE),
    fontSize,
    lineHeight: Math.max(lineHeight, minLineHeight),
    writingDirection: getWritingDirection(language),
  };
}
