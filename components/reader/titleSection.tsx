import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';
import BackdropFade from '@/components/backdropFade';
import CaseOverline from '@/components/case/caseOverline';
import ActionButton from '@/components/reader/actionButton';
import PageColumn from '@/components/reader/pageColumn';
import ReaderNotice from '@/components/reader/readerNotice';
import TracedIllustration from '@/components/reader/tracedIllustration';
import Text from '@/components/text';
import type { CaseDetail } from '@/types/api';
import type { ReaderAction } from '@/types/reader';

/** What opens a case, above its first chapter. The cover traces when `isInView` turns true. */
export default function TitleSection({
  caseDetail,
  actions,
  backgroundColor,
  isInView,
}: {
  caseDetail: CaseDetail;
  actions: ReaderAction[];
  backgroundColor: string;
  isInView: DerivedValue<boolean>;
}) {
  const { t } = useTranslation();
  const { title, summary, contentNote, coverIllustration, language } = caseDetail;
  return (
    <View>
      <View>
        <TracedIllustration illustration={coverIllustration} isInView={isInView} />
        <BackdropFade color={backgroundColor} start={0.8} />
        {/* Darkens the cover behind the top bar's icons. */}
        <View className="absolute h-20 w-full rotate-180">
          <BackdropFade color={backgroundColor} start={0} />
        </View>
      </View>
      <PageColumn className="-mt-5 gap-5">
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
      </PageColumn>
    </View>
  );
}
