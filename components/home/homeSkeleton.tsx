import { View } from 'react-native';
import Skeleton from '@/components/skeleton';
import { useHomeLayout } from '@/hooks/useHomeLayout';
import { COVER_ASPECT_RATIO } from '@/lib/layout';

const PHONE_COVER_COUNT = 2;

/** The countdown, a heading and one row of covers. */
function SectionPlaceholders({ coverCount }: { coverCount: number }) {
  return (
    <>
      <View className="h-[76px] rounded-card bg-surface" />
      <View className="mt-3 h-6 w-36 rounded-md bg-surface" />
      <View className="mt-2 flex-row gap-3.5">
        {Array.from({ length: coverCount }, (_, index) => (
          <View
            key={index}
            className="flex-1 rounded-cover bg-surface"
            style={{ aspectRatio: COVER_ASPECT_RATIO }}
          />
        ))}
      </View>
    </>
  );
}

export default function HomeSkeleton() {
  const { hasTwoColumns, featuredHeight, gridColumnCount } = useHomeLayout();
  const sections = <SectionPlaceholders coverCount={gridColumnCount ?? PHONE_COVER_COUNT} />;

  if (hasTwoColumns) {
    return (
      <Skeleton isFullHeight className="flex-1 flex-row px-gutter pb-gutter">
        <View className="flex-1 rounded-card bg-surface" />
        <View className="w-1/2 gap-3 ps-gutter">{sections}</View>
      </Skeleton>
    );
  }
  return (
    <Skeleton className="gap-3 px-gutter">
      <View className="rounded-card bg-surface" style={{ height: featuredHeight }} />
      {sections}
    </Skeleton>
  );
}
