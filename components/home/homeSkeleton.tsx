import { View } from 'react-native';
import Skeleton from '@/components/skeleton';
import { COVER_ASPECT_RATIO } from '@/lib/layout';

function ColumnHeader() {
  return (
    <>
      <View className="h-[76px] rounded-card bg-surface" />
      <View className="mt-3 h-6 w-36 rounded-md bg-surface" />
    </>
  );
}

export default function HomeSkeleton({
  featuredHeight,
  gridColumnCount,
}: {
  featuredHeight: number;
  /** With it, the skeleton has the two columns of a tablet. */
  gridColumnCount?: number;
}) {
  if (gridColumnCount) {
    return (
      <Skeleton isFullHeight className="flex-1 flex-row px-gutter pb-gutter">
        <View className="flex-1 rounded-card bg-surface" />
        <View className="w-1/2 gap-3 ps-gutter">
          <ColumnHeader />
          <View className="mt-2 flex-row gap-3.5">
            {Array.from({ length: gridColumnCount }, (_, index) => (
              <View
                key={index}
                className="flex-1 rounded-cover bg-surface"
                style={{ aspectRatio: COVER_ASPECT_RATIO }}
              />
            ))}
          </View>
        </View>
      </Skeleton>
    );
  }
  return (
    <Skeleton className="gap-3 px-gutter">
      <View className="rounded-card bg-surface" style={{ height: featuredHeight }} />
      <ColumnHeader />
      <View className="flex-row gap-3">
        <View className="h-[225px] flex-1 rounded-card bg-surface" />
        <View className="h-[225px] flex-1 rounded-card bg-surface" />
      </View>
    </Skeleton>
  );
}
