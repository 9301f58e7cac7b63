import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Icon from '@/components/icon';
import Sheet from '@/components/sheet';
import Text from '@/components/text';
import { useFurthestPosition } from '@/hooks/reader/useFurthestPosition';
import { mergeClassNames } from '@/lib/classNames';
import type { Language } from '@/lib/languages';
import { formatTwoDigits } from '@/lib/numbers';
import { isChapterRead } from '@/lib/readingPosition';
import type { CaseDetail, ChapterSummary } from '@/types/api';

const STATUS_ICONS = { locked: Lock, current: BookOpen, read: Check, unread: null };

type ChapterStatus = keyof typeof STATUS_ICONS;

function ChapterRow({
  chapterSummary: { index, title, readingMinutes },
  language,
  status,
  onPress,
}: {
  chapterSummary: ChapterSummary;
  language: Language;
  status: ChapterStatus;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const icon = STATUS_ICONS[status];
  const markColor = status === 'current' ? 'accent' : 'textMuted';
  const details = t(`reader.chapterRow.${status}`, { count: readingMinutes });
  return (
    <Pressable
      role="button"
      aria-label={t('reader.chapterRow.label', { number: index + 1, title, details })}
      onPress={onPress}
      className={mergeClassNames(
        '-mx-2 flex-row items-center gap-4 rounded-card p-3 active:opacity-60',
        status === 'current' && 'bg-white/5'
      )}>
      <Text variant="overline" color={markColor}>
        {formatTwoDigits(index + 1)}
      </Text>
      <View className="flex-1 items-start gap-0.5">
        <Text
          variant="cardTitle"
          language={language}
          color={status === 'read' ? 'textMuted' : 'text'}>
          {title}
        </Text>
        <Text variant="caption">{details}</Text>
      </View>
      {icon && <Icon icon={icon} size={18} color={markColor} />}
    </Pressable>
  );
}

export default function ChapterListSheet({
  isOpen,
  caseDetail,
  currentIndex,
  onSelect,
  onClose,
}: {
  isOpen: boolean;
  caseDetail: CaseDetail;
  currentIndex: number;
  onSelect: (chapterIndex: number) => void;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const furthestPosition = useFurthestPosition(caseDetail.id);

  function getStatus({ index, isLocked }: ChapterSummary): ChapterStatus {
    if (isLocked) return 'locked';
    if (index === currentIndex) return 'current';
    return isChapterRead(index, furthestPosition) ? 'read' : 'unread';
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} label={t('reader.chapters')}>
      <Text role="heading" variant="heading" className="self-start pb-2">
        {t('reader.chapters')}
      </Text>
      {caseDetail.chapters.map((chapterSummary) => (
        <ChapterRow
          key={chapterSummary.id}
          chapterSummary={chapterSummary}
          language={caseDetail.language}
          status={getStatus(chapterSummary)}
          onPress={() => onSelect(chapterSummary.index)}
        />
      ))}
    </Sheet>
  );
}
