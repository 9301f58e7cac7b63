import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import Icon from '@/components/icon';
import Text from '@/components/text';

/** A screen's heading, and what the reader gains there. */
export default function BenefitList({
  overline,
  title,
  benefits,
}: {
  overline: string;
  title: string;
  benefits: { icon: LucideIcon; label: string }[];
}) {
  return (
    <View className="items-start pb-6">
      <Text variant="overline">{overline}</Text>
      <Text role="heading" variant="title" className="pb-3">
        {title}
      </Text>
      <View className="gap-2.5 self-stretch">
        {benefits.map(({ icon, label }) => (
          <View key={label} className="flex-row items-center gap-3">
            <Icon icon={icon} size={20} color="accent" />
            <Text className="shrink">{label}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}
