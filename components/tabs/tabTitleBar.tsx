import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import HeaderBar from '@/components/headerBar';
import Text from '@/components/text';

export default function TabTitleBar({
  title,
  variant = 'title',
  actions,
  isScrolled,
  maxWidth,
}: {
  title: string;
  variant?: 'title' | 'heading';
  actions?: ReactNode;
  isScrolled?: SharedValue<boolean>;
  maxWidth?: number;
}) {
  return (
    <HeaderBar isScrolled={isScrolled} maxWidth={maxWidth}>
      <View className="flex-1 items-start ps-2.5">
        <Text role="heading" variant={variant} numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
      </View>
      {actions}
    </HeaderBar>
  );
}
