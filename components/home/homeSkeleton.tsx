import { View } from 'react-native';
import Skeleton from '@/components/skeleton';

export default function HomeSkeleton({ featuredHeight }: { featuredHeight: number }) {
  return (
    <Skeleton className="gap-3 px-gutter">
      <View className="rounded-card bg-surface" style={{ height: featuredHeight }} />
      <View className="h-[76px] rounded-card bg-surface" />
      <View className="mt-3 h-6 w-36 rounded-md bg-surface" />
    </Skeleton>
  );
}
