import { View } from 'react-native';
import Skeleton from '@/components/skeleton';
import SpreadFrame from '@/components/spread/spreadFrame';
import type { WritingDirection } from '@/lib/languages';
import type { SpreadGeometry } from '@/lib/spread/geometry';

/** The shape of the cover and the title page, shown until a case's first chapter is paginated. */
export default function CoverSkeleton(frameProps: {
  geometry: SpreadGeometry;
  direction: WritingDirection;
  pagesPerSpread: number;
}) {
  return (
    <SpreadFrame
      {...frameProps}
      leadingPage={
        <Skeleton isFullHeight className="flex-1 justify-center">
          <View
            testID="cover-skeleton"
            className="aspect-[4/5] max-h-full w-full self-center rounded-card bg-white/5"
          />
        </Skeleton>
      }
      trailingPage={
        // The leading page announces the loading state for both.
        <View aria-hidden className="flex-1 justify-center">
          <Skeleton className="items-center gap-4">
            <View className="h-3 w-44 rounded bg-white/10" />
            <View className="h-8 w-3/5 rounded-md bg-white/10" />
            <View className="h-3.5 w-full rounded bg-white/10" />
            <View className="h-3.5 w-4/5 rounded bg-white/10" />
            <View className="mt-2 h-[72px] w-full rounded-card bg-white/5" />
            <View className="h-[52px] w-full rounded-card bg-white/10" />
          </Skeleton>
        </View>
      }
    />
  );
}
