import { Platform, Text as NativeText, type TextProps } from 'react-native';
import { useLanguage } from '@/hooks/useLanguage';
import { mergeClassNames } from '@/lib/classNames';
import { colors, type ColorName } from '@/lib/colors';
import type { Language } from '@/lib/languages';
import { getTextStyle, MAX_FONT_SCALES, TEXT_VARIANTS, type TextVariant } from '@/lib/typography';

// Android aligns text with the start of its layout. iOS does so only for an explicit `left`, which
// React Native mirrors in a right-to-left layout.
const ALIGN_START_CLASS_NAME = Platform.OS === 'ios' && 'text-left';

export default function Text({
  variant = 'body',
  color = TEXT_VARIANTS[variant].color,
  language,
  className,
  style,
  ...textProps
}: TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  /** The language of case content, which can differ from the interface's. */
  language?: Language;
}) {
  const interfaceLanguage = useLanguage();
  const textLanguage = language ?? interfaceLanguage;
  return (
    <NativeText
      accessibilityLanguage={textLanguage}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      className={mergeClassNames(ALIGN_START_CLASS_NAME, className)}
      style={[getTextStyle(variant, textLanguage), { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
