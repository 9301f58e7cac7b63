import { View } from 'react-native';
import Skeleton from '@/components/skeleton';
import { useIsTablet } from '@/hooks/useIsTablet';
import { mergeClassNames } from '@/lib/classNames';

export default function HomeSkeleton({ featuredHeight }: { featuredHeight: number }) {
  const isTablet = useIsTablet();
  return (
    <Skeleton className={mergeClassNames('px-gutter', isTablet ? 'flex-row gap-5' : 'gap-3')}>
      <View className="grow rounded-card bg-surface" style={{ height: featuredHeight }} />
      <View className={mergeClassNames('gap-3', isTablet && 'w-1/2')}>
        <View className="h-[76px] rounded-card bg-surface" />
        <View className="mt-3 h-6 w-36 rounded-md bg-surface" />
        <View className="flex-row gap-3">
          <View className="h-[225px] flex-1 rounded-card bg-surface" />
          <View className="h-[225px] flex-1 rounded-card bg-surface" />
        </View>
      </View>
    </Skeleton>
  );
}
