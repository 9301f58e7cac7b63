import { View } from 'react-native';
import PageColumn from '@/components/reader/pageColumn';
import Skeleton from '@/components/skeleton';

const PARAGRAPH_LINE_COUNTS = [4, 5, 4];

export default function ChapterSkeleton() {
  return (
    <PageColumn className="flex-1 overflow-hidden">
      <Skeleton className="gap-8 py-6">
        <View className="items-center gap-3">
          <View className="h-3 w-24 rounded bg-white/10" />
          <View className="h-7 w-52 rounded-md bg-white/10" />
        </View>
        {PARAGRAPH_LINE_COUNTS.map((lineCount, paragraphIndex) => (
          <View key={paragraphIndex} className="gap-4">
            {Array.from({ length: lineCount }, (_, lineIndex) => (
              <View key={lineIndex} className="h-3.5 rounded bg-white/10" />
            ))}
            <View className="h-3.5 w-3/5 rounded bg-white/10" />
          </View>
        ))}
      </Skeleton>
    </PageColumn>
  );
}
