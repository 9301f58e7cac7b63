import Languages from 'lucide-react-native/icons/languages';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import SectionScrollView from '@/components/caseFile/sectionScrollView';
import Icon from '@/components/icon';
import ReaderNotice from '@/components/reader/readerNotice';
import SourceList from '@/components/reader/sourceList';
import Text from '@/components/text';
import type { CaseDetail, CaseFile } from '@/types/api';

/** The part of the file that every account can read: the evidence, then the sources. */
export default function EvidenceSection({
  caseFile,
  sources,
}: {
  caseFile: CaseFile;
  sources: CaseDetail['sources'];
}) {
  const { t } = useTranslation();
  const { evidence, language, isFallback } = caseFile;
  return (
    <SectionScrollView language={language}>
      {isFallback && <ReaderNotice icon={Languages} message={t('reader.missingTranslation')} />}
      {evidence.map(({ id, title, description }, index) => (
        <View key={id} className="gap-1.5 rounded-card bg-surface p-4">
          <View className="flex-row items-center gap-1.5">
            <Icon icon={Paperclip} size={13} color="note" />
            <Text variant="overline" color="note">
              {t('caseFile.exhibit', { number: index + 1 })}
            </Text>
          </View>
          <Text role="heading" variant="cardTitle" language={language}>
            {title}
          </Text>
          <Text color="textBody" language={language}>
            {description}
          </Text>
        </View>
      ))}
      {sources.length > 0 && (
        <View className="mt-5">
          <SourceList sources={sources} />
        </View>
      )}
    </SectionScrollView>
  );
}
