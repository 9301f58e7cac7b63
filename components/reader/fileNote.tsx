import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '@/components/icon';
import Text from '@/components/text';

export default function FileNote({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <View role="note" className="flex-row overflow-hidden rounded-md bg-note/10">
      <View className="w-0.5 bg-note" />
      <View className="flex-1 gap-2 px-4 py-3.5">
        <View className="flex-row items-center gap-1.5">
          <Icon icon={Paperclip} size={14} color="note" />
          <Text variant="overline" color="note">
            {t('reader.fileNote')}
          </Text>
        </View>
        {children}
      </View>
    </View>
  );
}
