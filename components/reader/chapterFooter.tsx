import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '@/components/button';
import Ornament from '@/components/reader/ornament';
import Text from '@/components/text';
import type { Language } from '@/lib/languages';
import type { ChapterSummary } from '@/types/api';

export default function ChapterFooter({
  nextChapter,
  language,
  onContinue,
}: {
  nextChapter: ChapterSummary;
  language: Language;
  onContinue: () => void;
}) {
  const { t } = useTranslation();
  return (
    <View className="gap-6">
      <View>
        <Ornament />
        <Text variant="caption" className="text-center">
          {t('reader.footer.chapterEnd', { number: nextChapter.index })}
        </Text>
      </View>
      <View className="gap-1.5 rounded-card bg-white/5 p-5">
        <Text variant="overline" className="text-center">
          {t('reader.footer.upNext', { count: nextChapter.readingMinutes })}
        </Text>
        <Text variant="heading" language={language} className="text-center">
          {nextChapter.title}
        </Text>
        <Button
          label={t('reader.footer.readChapter', { number: nextChapter.index + 1 })}
          icon={nextChapter.isLocked ? Lock : undefined}
          className="mt-3"
          onPress={onContinue}
        />
      </View>
    </View>
  );
}
