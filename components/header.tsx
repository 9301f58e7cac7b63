import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import HeaderBar from '@/components/headerBar';
import IconButton from '@/components/iconButton';
import Text from '@/components/text';
import { navigateBack } from '@/lib/navigation';
import { MAX_BAR_FONT_SCALE } from '@/lib/readerLayout';

/** The header of a pushed screen: a back button, the title under an optional caption, actions. */
export default function Header({
  title,
  caption,
  actions,
  isScrolled,
}: {
  title?: string;
  caption?: string;
  actions?: ReactNode;
  isScrolled?: SharedValue<boolean>;
}) {
  const { t } = useTranslation();
  return (
    <HeaderBar isScrolled={isScrolled}>
      <IconButton icon={ArrowLeft} isDirectional label={t('common.back')} onPress={navigateBack} />
      <View className="flex-1 items-start">
        {!!caption && (
          <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {caption}
          </Text>
        )}
        {!!title && (
          <Text
            role="heading"
            variant="bodyStrong"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {title}
          </Text>
        )}
      </View>
      {actions}
    </HeaderBar>
  );
}
