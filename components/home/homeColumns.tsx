import { ScrollView, View, type ScrollViewProps } from 'react-native';
import FeaturedCase from '@/components/home/featuredCase';
import type { CaseSummary } from '@/types/api';

/** The featured case at full height, beside a scrolling column of `children`. */
export default function HomeColumns({
  featuredCase,
  ...scrollViewProps
}: ScrollViewProps & { featuredCase: CaseSummary }) {
  return (
    <View testID="home-columns" className="flex-1 flex-row">
      <View className="w-1/2 pb-gutter ps-gutter">
        <FeaturedCase caseSummary={featuredCase} minHeight="100%" />
      </View>
      <ScrollView {...scrollViewProps} className="flex-1" />
    </View>
  );
}
