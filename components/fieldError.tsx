import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Icon from '@/components/icon';
import Text from '@/components/text';

/** The error beneath a form field. Screen readers announce it when it appears. */
export default function FieldError({ message }: { message: string | null }) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View accessible role="alert" className="flex-row gap-1.5">
      <View className="pt-px">
        <Icon icon={CircleAlert} size={16} color="accent" />
      </View>
      <Text variant="caption" color="accent" className="shrink">
        {message}
      </Text>
    </View>
  );
}
