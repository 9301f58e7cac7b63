import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import Icon from '@/components/icon';
import Text from '@/components/text';
import type { ColorName } from '@/lib/colors';

/** The centered icon, title and message that open a gate or a sheet. */
export default function IconHeading({
  icon,
  iconColor = 'accent',
  title,
  message,
}: {
  icon: LucideIcon;
  iconColor?: ColorName;
  title: string;
  message?: string;
}) {
  return (
    <View className="items-center gap-2">
      <Icon icon={icon} size={34} color={iconColor} />
      <Text role="heading" variant="heading" className="text-center">
        {title}
      </Text>
      <Text color="textMuted" className="text-center">
        {message}
      </Text>
    </View>
  );
}
