import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import HeaderBar from '@/components/headerBar';
import IconButton from '@/components/iconButton';
import Text from '@/components/text';
import { navigateBack } from '@/lib/navigation';
import { MAX_LABEL_FONT_SCALE } from '@/lib/typography';

export default function PlayerHeader({ title, action }: { title?: string; action?: ReactNode }) {
  const { t } = useTranslation();
  return (
    <HeaderBar>
      <IconButton icon={ChevronDown} label={t('player.minimize')} onPress={navigateBack} />
      <Text
        variant="overline"
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        color="textMuted"
        className="flex-1 text-center">
        {title}
      </Text>
      <View className="w-11">{action}</View>
    </HeaderBar>
  );
}
