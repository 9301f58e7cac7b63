import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import Icon from '@/components/icon';
import Text from '@/components/text';

/** A package that expands to its license notice, which stays in English. */
export default function LicenseRow({
  name,
  license,
  notice,
}: {
  name: string;
  license: string;
  notice: string;
}) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View className="border-b border-border">
      <Pressable
        role="button"
        aria-label={`${name}, ${license}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-14 flex-row items-center gap-3 px-gutter py-2.5 active:bg-surface">
        <View className="flex-1 items-start">
          <Text language="en">{name}</Text>
          <Text variant="caption" language="en">
            {license}
          </Text>
        </View>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} color="textMuted" />
      </Pressable>
      {isExpanded && (
        <View className="mx-gutter mb-4 rounded-card bg-surface p-4">
          <Text selectable variant="caption" language="en">
            {notice}
          </Text>
        </View>
      )}
    </View>
  );
}
