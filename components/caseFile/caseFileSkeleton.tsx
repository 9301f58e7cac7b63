import { View } from 'react-native';
import PageColumn from '@/components/reader/pageColumn';
import Skeleton from '@/components/skeleton';
import { CONTENT_COLUMN_STYLE } from '@/lib/layout';

const PLACEHOLDER_KEYS = [0, 1, 2, 3];

export default function CaseFileSkeleton() {
  return (
    <Skeleton>
      <View
        className="h-12 flex-row items-center justify-around border-b border-border"
        style={CONTENT_COLUMN_STYLE}>
        {PLACEHOLDER_KEYS.map((key) => (
          <View key={key} className="h-4 w-16 rounded bg-surface" />
        ))}
      </View>
      <PageColumn className="gap-3 pt-5">
        {PLACEHOLDER_KEYS.map((key) => (
          <View key={key} className="h-28 rounded-card bg-surface" />
        ))}
      </PageColumn>
    </Skeleton>
  );
}
