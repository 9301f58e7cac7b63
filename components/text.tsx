import { Text as NativeText, type TextProps } from 'react-native';
import { useLanguage } from '@/hooks/useLanguage';
import { colors, type ColorName } from '@/lib/colors';
import type { Language } from '@/lib/languages';
import { getTextStyle, TEXT_VARIANTS, type TextVariant } from '@/lib/typography';

export default function Text({
  variant = 'body',
  color = TEXT_VARIANTS[variant].color,
  language,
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
      style={[getTextStyle(variant, textLanguage), { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
