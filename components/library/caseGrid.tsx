import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useWindowDimensions, View, type ViewProps, type ViewStyle } from 'react-native';
import CaseCard from '@/components/case/caseCard';
import { getColumnCount, GRID_GAP, GRID_PADDING } from '@/lib/caseGrid';
import { GUTTER } from '@/lib/layout';
import type { CaseSummary } from '@/types/api';

function renderCell({ item }: { item: CaseSummary }) {
  return (
    <View style={{ padding: GRID_GAP / 2 }}>
      <CaseCard caseSummary={item} />
    </View>
  );
}

/** FlashList positions a cell with `left`. With `start`, the columns follow the layout direction. */
function CellContainer({ style, ...viewProps }: ViewProps & { style: ViewStyle }) {
  const { left, ...cellStyle } = style;
  return <View {...viewProps} style={{ ...cellStyle, start: left }} />;
}

export default function CaseGrid({
  cases,
  ...listProps
}: { cases: CaseSummary[] } & Omit<FlashListProps<CaseSummary>, 'data' | 'renderItem'>) {
  const { width } = useWindowDimensions();
  return (
    <FlashList
      data={cases}
      renderItem={renderCell}
      CellRendererComponent={CellContainer}
      keyExtractor={({ id }) => id}
      numColumns={getColumnCount(width)}
      // Search results and a new release must appear at the top, not above the first visible card.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingHorizontal: GRID_PADDING, paddingBottom: GUTTER }}
      {...listProps}
    />
  );
}
