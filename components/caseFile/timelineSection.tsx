import { View } from 'react-native';
import SectionScrollView from '@/components/caseFile/sectionScrollView';
import Text from '@/components/text';
import type { Language } from '@/lib/languages';
import { formatPartialDate } from '@/lib/partialDate';
import type { TimelineEvent } from '@/types/api';

export default function TimelineSection({
  timeline,
  language,
}: {
  timeline: TimelineEvent[];
  language: Language;
}) {
  return (
    <SectionScrollView language={language}>
      <View className="pt-1">
        {timeline.map(({ date, event }, index) => (
          <View key={index} accessible className="flex-row gap-4">
            <View className="top-[3px] items-center">
              <View className="size-3 rounded-full border-2 border-accent" />
              {index < timeline.length - 1 && <View className="w-px flex-1 bg-borderStrong" />}
            </View>
            <View className="flex-1 gap-1 pb-6">
              <Text variant="overline" language={language}>
                {formatPartialDate(date, language)}
              </Text>
              <Text variant="prose" language={language}>
                {event}
              </Text>
            </View>
          </View>
        ))}
      </View>
    </SectionScrollView>
  );
}
