import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '@/lib/colors';

/** The background of a screen. It clears the side insets; headers and footers clear the others. */
export default function Screen({
  backgroundColor = colors.background,
  children,
}: {
  backgroundColor?: string;
  children: ReactNode;
}) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1"
      style={{ backgroundColor, paddingHorizontal: Math.max(insets.left, insets.right) }}>
      {children}
    </View>
  );
}
