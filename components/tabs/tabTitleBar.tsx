import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import HeaderBar from '@/components/headerBar';
import Text from '@/components/text';
import type { Language } from '@/lib/languages';
import { MAX_LABEL_FONT_SCALE } from '@/lib/typography';

export default function TabTitleBar({
  title,
  language,
  variant = 'title',
  actions,
  isScrolled,
  maxWidth,
}: {
  title: string;
  language?: Language;
  variant?: 'title' | 'heading';
  actions?: ReactNode;
  isScrolled?: SharedValue<boolean>;
  maxWidth?: number;
}) {
  return (
    <HeaderBar isScrolled={isScrolled} maxWidth={maxWidth}>
      <View className="flex-1 items-start ps-2.5">
        <Text
          role="heading"
          variant={variant}
          language={language}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
          {title}
        </Text>
      </View>
      {actions}
    </HeaderBar>
  );
}
