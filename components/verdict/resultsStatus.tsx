import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '@/components/button';
import Icon from '@/components/icon';
import Text from '@/components/text';

/** The line under the question: the total, or the reason why there is none. */
export default function ResultsStatus({
  totalCount,
  isSyncDelayed,
  hasFailed,
  onRetry,
}: {
  totalCount: number | undefined;
  isSyncDelayed: boolean;
  hasFailed: boolean;
  onRetry: () => void;
}) {
  const { t } = useTranslation();

  if (isSyncDelayed) {
    return (
      <View className="items-start gap-0.5">
        <View className="flex-row items-center gap-2">
          <Icon icon={CloudUpload} size={18} color="note" />
          <Text variant="bodyStrong" color="note">
            {t('verdict.willSync.title')}
          </Text>
        </View>
        <Text color="textMuted">{t('verdict.willSync.message')}</Text>
      </View>
    );
  }
  if (totalCount !== undefined) {
    return <Text color="textMuted">{t('verdict.voteCount', { count: totalCount })}</Text>;
  }
  if (hasFailed) {
    return (
      <View className="items-start">
        <Text color="textMuted">{t('verdict.resultsFailed')}</Text>
        <Button label={t('common.retry')} variant="link" className="px-0" onPress={onRetry} />
      </View>
    );
  }
  return <Text color="textMuted">{t('verdict.counting')}</Text>;
}
