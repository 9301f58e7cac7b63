import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ProgressBar from '@/components/progressBar';
import Text from '@/components/text';
import { useFormatSize } from '@/hooks/useDownloads';
import { useServices } from '@/providers/services';

/** Keeps the bar visible when the downloads are a tiny share of the space. */
const MIN_FRACTION = 0.02;

export default function UsageSummary({
  caseCount,
  totalBytes,
}: {
  caseCount: number;
  totalBytes: number;
}) {
  const { t } = useTranslation();
  const formatSize = useFormatSize();
  const availableBytes = useServices().fileStorage.getAvailableBytes();
  return (
    <View className="mb-2 gap-3 border-b border-border px-gutter pb-5 pt-3">
      <Text variant="title" className="self-start">
        {t('downloads.summary', { count: caseCount, size: formatSize(totalBytes) })}
      </Text>
      <View className="gap-2">
        <ProgressBar
          fraction={Math.max(totalBytes / (totalBytes + availableBytes), MIN_FRACTION)}
          className="h-2"
        />
        <Text variant="caption" className="self-end">
          {t('downloads.available', { size: formatSize(availableBytes) })}
        </Text>
      </View>
      <Text color="textMuted" className="self-start">
        {t('downloads.explanation')}
      </Text>
    </View>
  );
}
