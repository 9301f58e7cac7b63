import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ReaderNotice from '@/components/reader/readerNotice';
import Text from '@/components/text';
import type { Chapter } from '@/types/api';

export default function ChapterHeading({
  chapter,
  isTranslationMissing,
}: {
  chapter: Pick<Chapter, 'index' | 'title' | 'language'>;
  isTranslationMissing: boolean;
}) {
  const { t } = useTranslation();
  return (
    <View className="gap-6 py-6">
      {isTranslationMissing && (
        <ReaderNotice icon={Languages} message={t('reader.missingTranslation')} />
      )}
      <View className="gap-1.5">
        <Text variant="overline" color="textMuted" className="text-center">
          {t('common.chapterNumber', { number: chapter.index + 1 })}
        </Text>
        <Text role="heading" variant="title" language={chapter.language} className="text-center">
          {chapter.title}
        </Text>
      </View>
    </View>
  );
}
