import { View } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';
import BackdropFade from '@/components/backdropFade';
import PageColumn from '@/components/reader/pageColumn';
import TitleDetails from '@/components/reader/titleDetails';
import TracedIllustration from '@/components/reader/tracedIllustration';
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
  return (
    <View>
      <View>
        <TracedIllustration illustration={caseDetail.coverIllustration} isInView={isInView} />
        <BackdropFade color={backgroundColor} start={0.8} />
        {/* Darkens the cover behind the top bar's icons. */}
        <View className="absolute h-20 w-full rotate-180">
          <BackdropFade color={backgroundColor} start={0} />
        </View>
      </View>
      <PageColumn className="-mt-5">
        <TitleDetails caseDetail={caseDetail} actions={actions} />
      </PageColumn>
    </View>
  );
}
