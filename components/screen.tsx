import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The background of a screen. It clears the side insets; headers and footers clear the others. */
export default function Screen({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingHorizontal: Math.max(insets.left, insets.right) }}>
      {children}
    </View>
  );
}
