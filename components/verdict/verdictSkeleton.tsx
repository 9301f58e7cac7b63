import { View } from 'react-native';
import Skeleton from '@/components/skeleton';
import { useIsLandscapeTablet } from '@/hooks/useIsTablet';
import { useIllustrationHeight } from '@/hooks/verdict/useIllustrationHeight';

/** The question overlaps the illustration, but its placeholder has a gap above it. */
const QUESTION_OFFSET = 32;

function BallotSkeleton() {
  return (
    <>
      <View className="mt-3 h-8 w-4/5 rounded-lg bg-surface" />
      <View className="mb-3 h-5 w-1/2 rounded-lg bg-surface" />
      {[0, 1, 2, 3].map((index) => (
        <View key={index} className="h-[64px] rounded-card bg-surface" />
      ))}
    </>
  );
}

export default function VerdictSkeleton() {
  const illustrationHeight = useIllustrationHeight();
  if (useIsLandscapeTablet()) {
    return (
      <Skeleton isFullHeight className="flex-1 flex-row pb-gutter ps-gutter">
        <View className="flex-1 rounded-card bg-surface" />
        <View className="w-1/2 justify-center gap-2.5 px-10">
          <BallotSkeleton />
        </View>
      </Skeleton>
    );
  }
  return (
    <Skeleton className="w-full max-w-[640px] gap-2.5 self-center px-gutter">
      <View
        className="rounded-card bg-surface"
        style={{ height: illustrationHeight - QUESTION_OFFSET }}
      />
      <BallotSkeleton />
    </Skeleton>
  );
}
