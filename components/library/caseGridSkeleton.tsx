import { useWindowDimensions, View } from 'react-native';
import Skeleton from '@/components/skeleton';
import { getColumnCount, GRID_GAP, GRID_PADDING } from '@/lib/caseGrid';
import { COVER_ASPECT_RATIO } from '@/lib/layout';

const ROW_COUNT = 2;

export default function CaseGridSkeleton() {
  const columnCount = getColumnCount(useWindowDimensions().width);
  return (
    <Skeleton>
      <View className="flex-row flex-wrap" style={{ paddingHorizontal: GRID_PADDING }}>
        {Array.from({ length: columnCount * ROW_COUNT }, (_, index) => (
          <View key={index} style={{ width: `${100 / columnCount}%`, padding: GRID_GAP / 2 }}>
            <View
              className="rounded-cover bg-surface"
              style={{ aspectRatio: COVER_ASPECT_RATIO }}
            />
          </View>
        ))}
      </View>
    </Skeleton>
  );
}
