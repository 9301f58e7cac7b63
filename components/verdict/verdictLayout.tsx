import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import BackdropFade from '@/components/backdropFade';
import CoverImage from '@/components/case/coverImage';
import Header from '@/components/header';
import Text from '@/components/text';
import { useHeaderTint } from '@/hooks/useHeaderTint';
import { CONTENT_COLUMN_STYLE } from '@/lib/layout';
import type { CaseDetail } from '@/types/api';

const ILLUSTRATION_HEIGHT_RATIO = 0.25;

/** The illustration and the question above `children`, with `actions` fixed at the bottom. */
export default function VerdictLayout({
  caseDetail,
  actions,
  children,
}: {
  caseDetail: CaseDetail;
  actions: ReactNode;
  children: ReactNode;
}) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { isScrolled, scrollProps } = useHeaderTint();

  return (
    <View className="flex-1 bg-background">
      <Header caption={caseDetail.title} title={t('verdict.title')} isScrolled={isScrolled} />
      <ScrollView focusable {...scrollProps}>
        <View style={CONTENT_COLUMN_STYLE}>
          <View style={{ height: Math.round(height * ILLUSTRATION_HEIGHT_RATIO) }}>
            <CoverImage
              url={caseDetail.coverIllustration.imageUrl}
              contentPosition={{ top: '12%', left: '50%' }}
            />
            <BackdropFade start={0.45} end={0.98} />
          </View>
          <View className="-mt-3 gap-1.5 px-gutter pb-4">
            <Text role="heading" variant="title" language={caseDetail.language}>
              {caseDetail.verdictQuestion}
            </Text>
            {children}
          </View>
        </View>
      </ScrollView>
      <View
        className="flex-row flex-wrap gap-3 px-gutter pt-3"
        style={[CONTENT_COLUMN_STYLE, { paddingBottom: insets.bottom + 16 }]}>
        {actions}
      </View>
    </View>
  );
}
