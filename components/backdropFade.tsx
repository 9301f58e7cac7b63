import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { applyOpacity, colors } from '@/lib/colors';

/** Covers its parent with a gradient that turns opaque between two fractions of its height. */
export default function BackdropFade({
  color = colors.background,
  start = 0.55,
  end = 1,
}: {
  color?: string;
  start?: number;
  end?: number;
}) {
  return (
    <LinearGradient
      colors={[applyOpacity(color, 0), applyOpacity(color, 0.75), color]}
      locations={[start, (start + end) / 2, end]}
      style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}
    />
  );
}
