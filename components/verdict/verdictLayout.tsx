import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import BackdropFade from '@/components/backdropFade';
import CoverImage from '@/components/case/coverImage';
import CoverColumns from '@/components/coverColumns';
import Header from '@/components/header';
import Text from '@/components/text';
import { useHeaderTint } from '@/hooks/useHeaderTint';
import { useIsLandscapeTablet } from '@/hooks/useIsTablet';
import { useIllustrationHeight } from '@/hooks/verdict/useIllustrationHeight';
import { mergeClassNames } from '@/lib/classNames';
import { CONTENT_COLUMN_STYLE } from '@/lib/layout';
import type { CaseDetail } from '@/types/api';

/**
 * The illustration and the question above `children`, with `actions` at the bottom. On a tablet in
 * landscape, the illustration is beside them.
 */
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
  const illustrationHeight = useIllustrationHeight();
  const insets = useSafeAreaInsets();
  const { isScrolled, scrollProps } = useHeaderTint();
  const isCoverBeside = useIsLandscapeTablet();
  const coverUrl = caseDetail.coverIllustration.imageUrl;

  return (
    <View className="flex-1 bg-background">
      <Header caption={caseDetail.title} title={t('verdict.title')} isScrolled={isScrolled} />
      <CoverColumns coverUrl={isCoverBeside ? coverUrl : undefined}>
        <View className={mergeClassNames('flex-1', isCoverBeside && 'justify-center px-gutter')}>
          <ScrollView focusable style={isCoverBeside && { flexGrow: 0 }} {...scrollProps}>
            <View style={CONTENT_COLUMN_STYLE}>
              {!isCoverBeside && (
                <View testID="verdict-illustration" style={{ height: illustrationHeight }}>
                  <CoverImage url={coverUrl} contentPosition={{ top: '12%', left: '50%' }} />
                  <BackdropFade start={0.45} end={0.98} />
                </View>
              )}
              <View
                className={mergeClassNames('gap-1.5 px-gutter pb-4', !isCoverBeside && '-mt-3')}>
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
      </CoverColumns>
    </View>
  );
}
