import { View } from 'react-native';
import PageColumn from '@/components/reader/pageColumn';
import Skeleton from '@/components/skeleton';

/** The shape of `TitleSection`, shown while a case's first chapter loads. */
export default function TitleSkeleton() {
  return (
    <PageColumn className="flex-1 overflow-hidden">
      <Skeleton className="items-center gap-4">
        <View className="mb-2 aspect-[3/4] max-h-[440px] w-full rounded-card bg-white/5" />
        <View className="h-3 w-44 rounded bg-white/10" />
        <View className="h-8 w-56 rounded-md bg-white/10" />
        <View className="h-3.5 w-4/5 rounded bg-white/10" />
        <View className="h-3.5 w-3/5 rounded bg-white/10" />
      </Skeleton>
    </PageColumn>
  );
}
