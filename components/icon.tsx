import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useIsRightToLeft } from '@/hooks/useLanguage';
import { colors, type ColorName } from '@/lib/colors';

export default function Icon({
  icon: Glyph,
  size = 22,
  color = 'text',
  isFilled = false,
  isDirectional = false,
}: {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
  /** Mirrors the icon in a right-to-left layout. */
  isDirectional?: boolean;
}) {
  const isMirrored = useIsRightToLeft() && isDirectional;
  return (
    <View aria-hidden style={isMirrored && { transform: [{ scaleX: -1 }] }}>
      <Glyph
        size={size}
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
        strokeWidth={1.6}
      />
    </View>
  );
}
