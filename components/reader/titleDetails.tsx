import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import CaseOverline from '@/components/case/caseOverline';
import ActionButton from '@/components/reader/actionButton';
import ReaderNotice from '@/components/reader/readerNotice';
import Text from '@/components/text';
import type { CaseDetail } from '@/types/api';
import type { ReaderAction } from '@/types/reader';

/** A case's title, summary, actions and content note. */
export default function TitleDetails({
  caseDetail,
  actions,
}: {
  caseDetail: CaseDetail;
  actions: ReaderAction[];
}) {
  const { t } = useTranslation();
  const { title, summary, contentNote, language } = caseDetail;
  return (
    <View className="gap-5">
      <View className="gap-1.5">
        <CaseOverline caseSummary={caseDetail} className="text-center" />
        <Text role="heading" variant="display" language={language} className="text-center">
          {title}
        </Text>
        <Text variant="quote" language={language} className="text-center">
          {summary}
        </Text>
      </View>
      <View className="flex-row flex-wrap justify-around border-y border-border">
        {actions.map((action) => (
          <ActionButton key={action.label} {...action} />
        ))}
      </View>
      {!!contentNote && (
        <ReaderNotice
          icon={Info}
          title={t('reader.contentNote')}
          message={contentNote}
          language={language}
        />
      )}
    </View>
  );
}
