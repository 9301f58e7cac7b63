import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Icon from '@/components/icon';
import Text from '@/components/text';
import { openExternalUrl } from '@/lib/externalLinks';
import type { CaseDetail } from '@/types/api';

const ROW_CLASS_NAME = 'flex-row items-center gap-3 border-b border-border py-3';

function SourceRow({ title, publisher, url }: CaseDetail['sources'][number]) {
  const citation = (
    <View className="flex-1 items-start">
      <Text color="textBody">{title}</Text>
      <Text variant="caption">{publisher}</Text>
    </View>
  );
  if (!url) return <View className={ROW_CLASS_NAME}>{citation}</View>;

  return (
    <Pressable
      role="link"
      onPress={() => openExternalUrl(url)}
      className={`${ROW_CLASS_NAME} active:opacity-60`}>
      {citation}
      <Icon icon={ArrowUpRight} size={18} color="textMuted" isDirectional />
    </Pressable>
  );
}

export default function SourceList({ sources }: { sources: CaseDetail['sources'] }) {
  const { t } = useTranslation();
  return (
    <View>
      <Text role="heading" variant="overline" color="textMuted" className="self-start">
        {t('reader.closing.sources')}
      </Text>
      {sources.map((source, index) => (
        <SourceRow key={index} {...source} />
      ))}
    </View>
  );
}
