import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import HeaderBar from '@/components/headerBar';
import Text from '@/components/text';

export default function TabHeader({
  title,
  variant = 'title',
  actions,
  isScrolled,
}: {
  title: string;
  variant?: 'title' | 'heading';
  actions?: ReactNode;
  isScrolled?: SharedValue<boolean>;
}) {
  return (
    <HeaderBar isScrolled={isScrolled}>
      <View className="flex-1 items-start ps-2.5">
        <Text role="heading" variant={variant} numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
      </View>
      {actions}
    </HeaderBar>
  );
}
