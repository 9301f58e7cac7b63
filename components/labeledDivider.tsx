import { View } from 'react-native';
import Text from '@/components/text';

export default function LabeledDivider({ label }: { label: string }) {
  return (
    <View className="flex-row items-center gap-3 pt-1">
      <View className="h-px min-w-4 flex-1 bg-border" />
      <Text variant="caption" className="shrink text-center">
        {label}
      </Text>
      <View className="h-px min-w-4 flex-1 bg-border" />
    </View>
  );
}
