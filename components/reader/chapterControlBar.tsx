import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import IconButton from '@/components/iconButton';
import { MAX_CONTENT_WIDTH } from '@/lib/layout';
import type { ReaderAction } from '@/types/reader';

/** `children` fill the space between the previous and next chapter buttons. */
export default function ChapterControlBar({
  chapterIndex,
  chapterCount,
  actions,
  onOpenChapter,
  children,
}: {
  chapterIndex: number;
  chapterCount: number;
  actions: ReaderAction[];
  onOpenChapter: (chapterIndex: number) => void;
  children: ReactNode;
}) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View className="items-center bg-chrome px-2.5" style={{ paddingBottom: insets.bottom + 4 }}>
      <View className="w-full pt-1" style={{ maxWidth: MAX_CONTENT_WIDTH }}>
        <View className="flex-row items-center">
          <IconButton
            icon={ChevronLeft}
            isDirectional
            label={t('reader.previousChapter')}
            isDisabled={chapterIndex === 0}
            onPress={() => onOpenChapter(chapterIndex - 1)}
          />
          <View className="flex-1">{children}</View>
          <IconButton
            icon={ChevronRight}
            isDirectional
            label={t('reader.nextChapter')}
            isDisabled={chapterIndex === chapterCount - 1}
            onPress={() => onOpenChapter(chapterIndex + 1)}
          />
        </View>
        <View className="flex-row justify-around">
          {actions.map((action) => (
            <IconButton key={action.label} size={24} {...action} />
          ))}
        </View>
      </View>
    </View>
  );
}
