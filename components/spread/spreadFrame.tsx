import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useWritingDirection } from '@/hooks/useLanguage';
import { usePageMargins } from '@/hooks/spread/usePageMargins';
import type { WritingDirection } from '@/lib/languages';
import type { SpreadGeometry } from '@/lib/spread/geometry';

/** The margins around one or two pages. A tap in an outer margin turns the page. */
export default function SpreadFrame({
  geometry: { textWidth, outerMargin },
  direction,
  pagesPerSpread,
  leadingPage,
  trailingPage,
  onTap,
  onPrevious,
  onNext,
}: {
  geometry: SpreadGeometry;
  direction: WritingDirection;
  pagesPerSpread: number;
  leadingPage?: ReactNode;
  trailingPage?: ReactNode;
  onTap?: () => void;
  onPrevious?: () => void;
  onNext?: () => void;
}) {
  const { t } = useTranslation();
  const margins = usePageMargins();
  const pageBoxStyle = {
    width: textWidth,
    paddingTop: margins.top,
    paddingBottom: margins.bottom,
    direction: useWritingDirection(),
  };
  const hasTwoPages = pagesPerSpread === 2;

  return (
    <Pressable
      testID="spread"
      accessible={false}
      focusable={false}
      onPress={onTap}
      className="flex-1 flex-row"
      style={{ direction }}>
      <Pressable
        role="button"
        aria-label={t('spread.previousPage')}
        disabled={!onPrevious}
        onPress={onPrevious}
        className="active:bg-white/5"
        style={{ width: outerMargin }}
      />
      <View style={pageBoxStyle}>{leadingPage}</View>
      {hasTwoPages && (
        <>
          <View className="flex-1 items-center" style={{ paddingVertical: margins.top }}>
            <View className="w-px flex-1 bg-border" />
          </View>
          <View style={pageBoxStyle}>{trailingPage}</View>
        </>
      )}
      <Pressable
        role="button"
        aria-label={t('spread.nextPage')}
        disabled={!onNext}
        onPress={onNext}
        className="active:bg-white/5"
        style={hasTwoPages ? { width: outerMargin } : { flex: 1 }}
      />
    </Pressable>
  );
}
